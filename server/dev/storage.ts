import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Pool } from 'pg';
import { connectDatabase } from '../src/database/database.ts';
import { migrateDatabase } from '../src/database/migrateDatabase.ts';
import type { Logger } from '../src/logger.ts';
import { createPostgresRepositories, type Repositories } from '../src/repositories.ts';
import { DATA_DIRECTORY, type DevConfig } from './config.ts';
import { createInMemoryRepositories } from './repositories/createInMemoryRepositories.ts';

interface Storage {
  description: string;
  repositories: Repositories;
  pool: Pool | null;
  mediaDirectory: string;
}

/** Without a database, media files last as long as their records: until the process exits. */
function createTemporaryDirectory(): string {
  const directory = mkdtempSync(join(tmpdir(), 'podrodze-media-'));
  process.once('exit', () => rmSync(directory, { recursive: true, force: true }));
  return directory;
}

export async function openStorage(config: DevConfig, logger: Logger): Promise<Storage> {
  if (!config.DATABASE_URL) {
    return {
      description: 'in-memory, lost on exit (set DATABASE_URL to use PostgreSQL)',
      repositories: createInMemoryRepositories(),
      pool: null,
      mediaDirectory: config.MEDIA_DIR ?? createTemporaryDirectory(),
    };
  }
  const { database, pool } = await connectDatabase(config.DATABASE_URL, logger);
  await migrateDatabase(database);
  return {
    description: 'PostgreSQL at DATABASE_URL',
    repositories: createPostgresRepositories(database),
    pool,
    mediaDirectory: config.MEDIA_DIR ?? join(DATA_DIRECTORY, 'media'),
  };
}
