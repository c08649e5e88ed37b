import { once } from 'node:events';
import { Agent, request as requestHttps } from 'node:https';
import { createSecureContext } from 'node:tls';
import supertest from 'supertest';
import { afterAll, beforeAll, expect, it, vi } from 'vitest';
import { systemClock } from '../../src/clock.ts';
import { connectDatabase } from '../../src/database/database.ts';
import { createSessionService } from '../../src/features/accounts/sessions.service.ts';
import { DEFAULT_RATE_LIMITS } from '../../src/http/rateLimiter.ts';
import { createLogger } from '../../src/logger.ts';
import { createPostgresRepositories } from '../../src/repositories.ts';
import { createEmail, insertProfile } from '../support/repositoryContract.ts';
import { createProductionEnvironment, startProductionServer } from '../support/serverProcess.ts';
import { runSql } from '../support/testDatabase.ts';
import { startPostgresCluster } from './postgresCluster.ts';
import { createRider } from './simulatedRider.ts';

const RIDER_COUNT = 200;
const CONTRIBUTORS_PER_FAULT = 10;
const PLACES_PER_CONTRIBUTOR = 12;

const instances = [];
const acknowledgedRides = [];
const placeResponses = [];
let acknowledgedWriteCount = 0;
let cluster, environment, httpsAgent, riders;

async function createRiders() {
  const { database } = await connectDatabase(cluster.url, createLogger('silent'));
  const repositories = createPostgresRepositories(database);
  const sessionService = createSessionService(repositories.sessions, systemClock);
  const sessions = await Promise.all(
    Array.from({ length: RIDER_COUNT }, async () =>
      sessionService.createSession(await insertProfile(repositories)),
    ),
  );
  await database.destroy();
  const serverUrls = instances.map(({ url }) => url);
  const onAcknowledgement = () => (acknowledgedWriteCount += 1);
  return sessions.map((session, index) =>
    createRider({ index, session, serverUrls, httpsAgent, onAcknowledgement }),
  );
}

/** Sends the first part of an upload, so that at least one is unfinished when the kill comes. */
async function startUnfinishedUpload(instance) {
  const request = requestHttps(`${instance.url}/media`, {
    method: 'POST',
    agent: httpsAgent,
    headers: {
      Authorization: `Bearer ${riders[0].session.sessionToken}`,
      'Content-Type': 'multipart/form-data; boundary=part',
      Expect: '100-continue',
    },
  });
  await once(request, 'continue');
  request.write('--part\r\nContent-Disposition: form-data; name="file"; filename="t"\r\n\r\n{"t":');
  return request;
}

const waitUntil = (isDone) => vi.waitUntil(isDone, { timeout: 120_000 });
const listRetriedOutcomes = () => riders.flatMap((rider) => rider.retriedOutcomes);

async function killAndRestartInstance() {
  const upload = await startUnfinishedUpload(instances[0]);
  await Promise.all([once(upload, 'error'), instances[0].stop('SIGKILL')]);
  instances[0] = await startProductionServer({ ...environment.variables, PORT: instances[0].port });
}

async function crashAndRestartDatabase() {
  const countUnavailable = () => listRetriedOutcomes().filter((outcome) => outcome === 503).length;
  await cluster.crash();
  const countAtCrash = countUnavailable();
  await waitUntil(() => countUnavailable() > countAtCrash).finally(cluster.start);
}

const FAULTS = [killAndRestartInstance, crashAndRestartDatabase];

/** Every rider syncs a ride at the same time, and the fault comes with most writes still open. */
async function syncDuringFault(injectFault, contributors) {
  acknowledgedWriteCount = 0;
  await Promise.all([
    waitUntil(() => acknowledgedWriteCount >= RIDER_COUNT).then(injectFault),
    ...riders.map(async (rider) => acknowledgedRides.push({ rider, ...(await rider.syncRide()) })),
    ...contributors.map(async (rider) => {
      await waitUntil(() => acknowledgedWriteCount >= RIDER_COUNT / 2);
      placeResponses.push(...(await rider.submitPlaces(PLACES_PER_CONTRIBUTOR)));
    }),
  ]);
}

beforeAll(async () => {
  cluster = await startPostgresCluster();
  environment = await createProductionEnvironment(cluster.url);
  httpsAgent = new Agent({
    secureContext: createSecureContext({ ca: environment.certificate }),
    keepAlive: true,
  });
  await Promise.all(
    [0, 1].map(async () => instances.push(await startProductionServer(environment.variables))),
  );
  riders = await createRiders();

  const remainingRiders = [...riders];
  for (const injectFault of FAULTS) {
    await syncDuringFault(injectFault, remainingRiders.splice(0, CONTRIBUTORS_PER_FAULT));
  }
});

afterAll(async () => {
  httpsAgent?.destroy();
  await Promise.all(instances.map((instance) => instance.stop()));
  await environment?.remove();
  await cluster?.remove();
});

async function listStoredIds(table) {
  const rows = await runSql(cluster.url, `SELECT id FROM ${table}`);
  return rows.map((row) => row.id).sort();
}

/** Sends requestCount requests, alternating between the instances, and counts the 429s. */
async function countRateLimited(requestCount, createRequest) {
  const responses = await Promise.all(
    Array.from({ length: requestCount }, (_value, index) =>
      createRequest(supertest(instances[index % 2].url)).agent(httpsAgent),
    ),
  );
  return responses.filter(({ status }) => status === 429).length;
}

it('shows riders the faults only as network errors and 503', () => {
  expect(new Set(listRetriedOutcomes())).toEqual(new Set(['network error', 503]));
});

it.each([
  ['trips', (ride) => ride.trip.id],
  ['feedback', (ride) => ride.feedback.id],
])('holds each acknowledged write exactly once in %s', async (table, getId) => {
  expect(acknowledgedRides).toHaveLength(RIDER_COUNT * FAULTS.length);
  expect(await listStoredIds(table)).toEqual(acknowledgedRides.map(getId).sort());
});

// An interrupted attempt leaves a row under a random id, which cleanup removes.
it("holds each acknowledged upload under the client's id", async () => {
  const rows = await runSql(cluster.url, 'SELECT id, path FROM media');

  expect(rows).toEqual(
    expect.arrayContaining(
      acknowledgedRides.map(({ uploadId, trip }) => ({ id: uploadId, path: trip.trackPath })),
    ),
  );
});

it('serves every acknowledged track intact', async () => {
  await Promise.all(
    acknowledgedRides.map(async ({ rider, trip, track }) => {
      const response = await rider.sendWithRetry((client) =>
        client.get(`/media/${trip.trackPath}`),
      );

      expect(response.text).toBe(track.toString());
    }),
  );
});

it('holds the limit of 10 pending places across both instances', async () => {
  const acceptedIds = placeResponses.filter(({ ok }) => ok).map(({ body }) => body.id);

  expect(acceptedIds).toHaveLength(FAULTS.length * CONTRIBUTORS_PER_FAULT * 10);
  expect(await listStoredIds('places')).toEqual(acceptedIds.sort());
});

it('holds the limit of 5 sign-in mails across both instances', async () => {
  const email = createEmail();

  expect(await countRateLimited(8, (client) => client.post('/auth/magic').send({ email }))).toBe(3);
});

it('holds the write rate limit across both instances', async () => {
  const batchSize = DEFAULT_RATE_LIMITS.write.maxRequestCount / 10;
  const sendBatch = () =>
    countRateLimited(batchSize, (client) => client.post('/feedback').send({}));
  for (let batchIndex = 0; batchIndex < 10; batchIndex += 1) expect(await sendBatch()).toBe(0);

  expect(await sendBatch()).toBe(batchSize);
});

it.each([0, 1])('has instance %i healthy again after the database outage', async (index) => {
  await supertest(instances[index].url).get('/health').agent(httpsAgent).expect(200);
});
