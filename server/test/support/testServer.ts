import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import supertest from 'supertest';
import { beforeAll } from 'vitest';
import { createMailLog } from '../../dev/mailLog.ts';
import { createApp } from '../../src/createApp.ts';
import { createServices } from '../../src/createServices.ts';
import { createDiskMediaStore } from '../../src/features/media/mediaStore.ts';
import { createRateLimiter } from '../../src/http/rateLimiter.ts';
import { closeServer, startListening } from '../../src/http/serverLifecycle.ts';
import { createLogger } from '../../src/logger.ts';
import { runMaintenance } from '../../src/maintenance.ts';
import { createPostgresRepositories } from '../../src/repositories.ts';
import { createEmail } from './repositoryContract.ts';
import { createTestDatabase } from './testDatabase.ts';

export const PUBLIC_BASE_URL = 'https://api.example.test';

/** Follows the system clock, plus whatever a test has added with advance(). */
function createTestClock() {
  let offsetMs = 0;
  return {
    now: () => new Date(Date.now() + offsetMs),
    advance(durationMs) {
      offsetMs += durationMs;
    },
  };
}

/**
 * Serves the real app on loopback, with its own database and media directory. `overrides`
 * replaces any dependency of createServices or createApp, `rateLimits` or `testDatabase`.
 */
async function startTestServer(overrides = {}) {
  const { database, pool, drop } = overrides.testDatabase ?? (await createTestDatabase());
  const mediaDirectory = await mkdtemp(join(tmpdir(), 'podrodze-test-'));
  const logLines = [];
  const logger = createLogger('info', { write: (line) => logLines.push(line) });
  const mailLog = createMailLog();
  const dependencies = {
    repositories: createPostgresRepositories(database),
    rateLimiter: createRateLimiter(pool, overrides.rateLimits),
    mediaStore: createDiskMediaStore(mediaDirectory),
    tileSource: { attribution: '', minZoom: 0, maxZoom: 15, getTile: async () => null },
    legRouter: null,
    mailer: mailLog,
    appleClient: null,
    clock: createTestClock(),
    logger,
    publicBaseUrl: PUBLIC_BASE_URL,
    ...overrides,
  };
  const services = createServices(dependencies);
  const app = createApp({ ...dependencies, services });
  const httpServer = createServer(app);
  const url = `http://127.0.0.1:${await startListening(httpServer, '127.0.0.1', 0)}`;

  /** Returns a supertest agent that sends the session's token, with its profile attached. */
  function createClient(session) {
    const agent = supertest.agent(url).auth(session.sessionToken, { type: 'bearer' });
    return Object.assign(agent, session);
  }

  async function createUser(role = 'user') {
    const profile = await services.profiles.setRole(createEmail(), role);
    return createClient(await services.sessions.createSession(profile));
  }

  return {
    ...dependencies,
    app,
    url,
    services,
    database,
    pool,
    mediaDirectory,
    logLines,
    mails: mailLog.mails,
    guest: supertest(url),
    createClient,
    createUser,
    createCurator: () => createUser('curator'),
    runMaintenance: () => runMaintenance(services, logger),
    async stop() {
      await closeServer(httpServer, 0);
      await drop();
      await rm(mediaDirectory, { recursive: true, force: true });
    },
  };
}

/** Shares one server among the tests of a file or suite. `getOverrides` may be asynchronous. */
export function useTestServer(getOverrides = () => ({})) {
  const server = {} as Awaited<ReturnType<typeof startTestServer>>;
  beforeAll(async () => {
    Object.assign(server, await startTestServer(await getOverrides()));
    return server.stop;
  });
  return server;
}
