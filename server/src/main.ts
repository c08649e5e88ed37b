import { readFile } from 'node:fs/promises';
import { createServer as createHttpServer, type Server } from 'node:http';
import { createServer as createHttpsServer } from 'node:https';
import { openCatalogResources } from './catalog/catalogResources.ts';
import { systemClock } from './clock.ts';
import { parseConfig, productionConfigSchema, type ProductionConfig } from './config.ts';
import { createApp } from './createApp.ts';
import { createServices } from './createServices.ts';
import { connectDatabase } from './database/database.ts';
import { migrateDatabase } from './database/migrateDatabase.ts';
import { createAppleClient, type AppleClient } from './features/accounts/appleClient.ts';
import { createRateLimiter } from './http/rateLimiter.ts';
import { closeServer, startListening, waitForShutdownSignal } from './http/serverLifecycle.ts';
import { createLogger } from './logger.ts';
import { createSmtpMailer } from './mail/smtpMailer.ts';
import { startMaintenance } from './maintenance.ts';
import { createPostgresRepositories } from './repositories.ts';
import { explainFailure, runCommand } from './runCommand.ts';

const SHUTDOWN_TIMEOUT_MS = 20_000;

async function createServer({ TLS_CERT_PATH, TLS_KEY_PATH }: ProductionConfig): Promise<Server> {
  // The configuration is valid without a certificate only if it declares a TLS proxy.
  if (!TLS_CERT_PATH || !TLS_KEY_PATH) return createHttpServer();
  return explainFailure('Cannot load TLS_CERT_PATH and TLS_KEY_PATH', async () =>
    createHttpsServer({ cert: await readFile(TLS_CERT_PATH), key: await readFile(TLS_KEY_PATH) }),
  );
}

async function loadAppleClient(config: ProductionConfig): Promise<AppleClient | null> {
  const { APPLE_TEAM_ID: teamId, APPLE_BUNDLE_ID: bundleId } = config;
  const { APPLE_KEY_ID: keyId, APPLE_PRIVATE_KEY_PATH: keyPath } = config;
  if (!teamId || !bundleId || !keyId || !keyPath) return null;
  return explainFailure('Cannot load APPLE_PRIVATE_KEY_PATH', async () =>
    createAppleClient({ teamId, bundleId, keyId, privateKeyPem: await readFile(keyPath, 'utf8') }),
  );
}

await runCommand(async () => {
  const config = parseConfig(productionConfigSchema);
  const logger = createLogger(config.LOG_LEVEL);
  const server = await createServer(config);
  const { database, pool } = await connectDatabase(config.DATABASE_URL, logger);
  const appliedMigrations = await migrateDatabase(database);

  const services = createServices({
    ...(await openCatalogResources(config)),
    repositories: createPostgresRepositories(database),
    mailer: createSmtpMailer(config.SMTP_URL, config.MAIL_FROM),
    appleClient: await loadAppleClient(config),
    clock: systemClock,
    logger,
    publicBaseUrl: config.PUBLIC_BASE_URL,
  });
  const app = createApp({
    services,
    rateLimiter: createRateLimiter(pool),
    logger,
    trustedProxies: config.TRUSTED_PROXIES,
    appIdentifiers: {
      appleTeamId: config.APPLE_TEAM_ID,
      appleBundleId: config.APPLE_BUNDLE_ID,
      androidPackageName: config.ANDROID_PACKAGE_NAME,
      androidCertFingerprints: config.ANDROID_CERT_FINGERPRINTS,
    },
  });

  const port = await startListening(server.on('request', app), config.HOST, config.PORT);
  const stopMaintenance = startMaintenance(services, logger);
  const shutdownSignal = waitForShutdownSignal();
  logger.info({ host: config.HOST, port, appliedMigrations }, 'Listening');

  logger.info({ signal: await shutdownSignal }, 'Shutting down');
  await Promise.all([closeServer(server, SHUTDOWN_TIMEOUT_MS), stopMaintenance()]);
  await database.destroy();
});
