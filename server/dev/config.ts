import { existsSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { z } from 'zod';
import {
  createUrlSchema,
  databaseConfigSchema,
  logLevelSchema,
  parseConfig,
  portSchema,
} from '../src/config.ts';

const SERVER_DIRECTORY = join(import.meta.dirname, '..');
const REPOSITORY_DIRECTORY = join(SERVER_DIRECTORY, '..');

/** Holds what the dev entry generates: media files and the sample routing graph. */
export const DATA_DIRECTORY = join(SERVER_DIRECTORY, '.data');

const devConfigSchema = databaseConfigSchema.partial().extend({
  HOST: z.string().default('127.0.0.1'),
  PORT: portSchema.default(4000),
  PUBLIC_BASE_URL: createUrlSchema(/^https?$/, 'http://192.168.1.10:4000').optional(),
  PREVIEW_URL: createUrlSchema(/^https?$/, 'http://localhost:8082').optional(),
  MEDIA_DIR: z.string().optional(),
  SAMPLE_DATA_DIR: z
    .string()
    .default('../shared/sample-data')
    .transform((path) => resolve(REPOSITORY_DIRECTORY, path)),
  LOG_LEVEL: logLevelSchema.default('warn'),
});

export type DevConfig = z.infer<typeof devConfigSchema>;

/** The environment wins over server/.env, which wins over the repository's .env. */
export function loadDevConfig(): DevConfig {
  for (const directory of [SERVER_DIRECTORY, REPOSITORY_DIRECTORY]) {
    const envFilePath = join(directory, '.env');
    if (existsSync(envFilePath)) process.loadEnvFile(envFilePath);
  }
  return parseConfig(devConfigSchema);
}
