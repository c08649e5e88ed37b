import { z } from 'zod';
import { CommandError } from './runCommand.ts';

const SETTING_GROUPS = [
  ['TLS_CERT_PATH', 'TLS_KEY_PATH'],
  ['APPLE_TEAM_ID', 'APPLE_BUNDLE_ID', 'APPLE_KEY_ID', 'APPLE_PRIVATE_KEY_PATH'],
  ['ANDROID_PACKAGE_NAME', 'ANDROID_CERT_FINGERPRINTS'],
] as const;

const requiredSchema = z.string('is required');
const listSchema = z.string().transform((text) => text.split(',').map((item) => item.trim()));
const proxySchema = z.union(
  [z.enum(['loopback', 'uniquelocal']), z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
  'must be an IP address, a subnet, loopback or uniquelocal',
);

export function createUrlSchema(protocol: RegExp, example: string): z.ZodType<string> {
  return z
    .url({ protocol, error: `must be a URL such as ${example}` })
    .transform((url) => url.replace(/\/$/, ''));
}

export const portSchema = z.coerce.number('must be a port number').int().min(0).max(65_535);
export const logLevelSchema = z.enum(['debug', 'info', 'warn', 'error', 'silent']);

export const databaseConfigSchema = z.object({
  DATABASE_URL: requiredSchema.regex(
    /^postgres(ql)?:\/\//,
    'must be a URL such as postgres://user:password@host/database',
  ),
});

export const productionConfigSchema = databaseConfigSchema
  .extend({
    HOST: z.string().default('0.0.0.0'),
    PORT: portSchema.default(4000),
    PUBLIC_BASE_URL: createUrlSchema(/^https$/, 'https://api.example.com'),
    TLS_CERT_PATH: z.string().optional(),
    TLS_KEY_PATH: z.string().optional(),
    TRUSTED_PROXIES: listSchema.pipe(z.array(proxySchema)).optional(),
    SMTP_URL: createUrlSchema(/^smtps?$/, 'smtps://user:password@host'),
    MAIL_FROM: requiredSchema.includes('@', 'must contain an e-mail address'),
    MEDIA_DIR: requiredSchema,
    MAP_ARCHIVE_PATH: requiredSchema,
    ROUTING_GRAPH_DIR: z.string().optional(),
    APPLE_TEAM_ID: z.string().optional(),
    APPLE_BUNDLE_ID: z.string().optional(),
    APPLE_KEY_ID: z.string().optional(),
    APPLE_PRIVATE_KEY_PATH: z.string().optional(),
    ANDROID_PACKAGE_NAME: z.string().optional(),
    ANDROID_CERT_FINGERPRINTS: listSchema.optional(),
    LOG_LEVEL: logLevelSchema.default('info'),
  })
  .superRefine((config, context) => {
    if (!config.TLS_CERT_PATH && !config.TRUSTED_PROXIES) {
      context.addIssue(
        'HTTPS is required: set TLS_CERT_PATH and TLS_KEY_PATH, or TRUSTED_PROXIES behind a TLS proxy',
      );
    }
    for (const names of SETTING_GROUPS) {
      if (names.some((name) => config[name]) && !names.every((name) => config[name])) {
        context.addIssue(`${names.join(', ')} must be set together`);
      }
    }
  });

export type ProductionConfig = z.infer<typeof productionConfigSchema>;

/** Validates environment variables. An empty variable counts as unset. */
export function parseConfig<Config>(
  schema: z.ZodType<Config>,
  environment: NodeJS.ProcessEnv = process.env,
): Config {
  const result = schema.safeParse(
    Object.fromEntries(Object.entries(environment).filter(([, value]) => value !== '')),
  );
  if (result.success) return result.data;
  const problems = result.error.issues.map(({ path, message }) =>
    [...path.slice(0, 1), message].join(' '),
  );
  throw new CommandError(`Invalid configuration: ${problems.join('; ')}`);
}
