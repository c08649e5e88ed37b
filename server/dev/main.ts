import { createServer, type RequestListener } from 'node:http';
import { systemClock } from '../src/clock.ts';
import { createApp } from '../src/createApp.ts';
import { createServices } from '../src/createServices.ts';
import { createRateLimiter } from '../src/http/rateLimiter.ts';
import { startListening, waitForShutdownSignal } from '../src/http/serverLifecycle.ts';
import { createLogger } from '../src/logger.ts';
import { startMaintenance } from '../src/maintenance.ts';
import { runCommand } from '../src/runCommand.ts';
import { openDevCatalogResources } from './catalogResources.ts';
import { loadDevConfig } from './config.ts';
import { createDevApp } from './createDevApp.ts';
import { createMailLog } from './mailLog.ts';
import { seedStarterCatalog } from './seed/seedStarterCatalog.ts';
import { openStorage } from './storage.ts';
import {
  CURATOR_EMAIL,
  DEV_RATE_LIMITS,
  exemptCuratorFromMailLimit,
  seedCurator,
} from './testLogins.ts';

// process.exit runs the 'exit' listeners that remove temporary files; the default handler does not.
void waitForShutdownSignal().then(() => process.exit(0));

await runCommand(async () => {
  const config = loadDevConfig();
  const logger = createLogger(config.LOG_LEVEL);
  const storage = await openStorage(config, logger);

  // The port is taken first, so that a busy one fails at once. Requests wait for the seed.
  const readyApp = Promise.withResolvers<RequestListener>();
  const server = createServer((request, response) => {
    void readyApp.promise.then((handleRequest) => handleRequest(request, response));
  });
  const port = await startListening(server, config.HOST, config.PORT);
  const publicBaseUrl = config.PUBLIC_BASE_URL ?? `http://${config.HOST}:${port}`;
  console.log(`Storage: ${storage.description}`);

  const mailLog = createMailLog((mail) => console.log(`\nMail to ${mail.to}\n${mail.text}\n`));
  const services = createServices({
    ...(await openDevCatalogResources(config.SAMPLE_DATA_DIR, storage.mediaDirectory)),
    repositories: exemptCuratorFromMailLimit(storage.repositories),
    mailer: mailLog,
    appleClient: null,
    clock: systemClock,
    logger,
    publicBaseUrl,
  });
  await seedCurator(services, storage.repositories);
  await seedStarterCatalog({
    services,
    repositories: storage.repositories,
    mediaDirectory: storage.mediaDirectory,
    sampleDataDirectory: config.SAMPLE_DATA_DIR,
  });

  const rateLimiter = createRateLimiter(storage.pool, DEV_RATE_LIMITS);
  const app = createApp({ services, rateLimiter, logger });
  readyApp.resolve(createDevApp(app, mailLog, config.PREVIEW_URL));
  startMaintenance(services, logger);
  console.log(`API: ${publicBaseUrl}`);
  console.log(`Sign-in mail appears here and at /dev/mail. The curator is ${CURATOR_EMAIL}.`);
});
