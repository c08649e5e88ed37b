import { hash, randomUUID } from 'node:crypto';
import { getAdapter } from 'axios';
import sharp from 'sharp';
import { movePoint } from '@/shared/geo';
import { createStandInAdapters } from '../../dev/standIns/createStandInAdapters';
import { restartProcess } from '../../dev/standIns/restartProcess';
import { createPickedFile } from '../../dev/standIns/standInDialogs';
import { startServices } from '../createTestServices';
import { startDevServer } from '../devServer';
import { createRoute, MAIN_SQUARE } from '../records';
import { recordTrip } from './tracks';

const SEED = Number(process.env.FAULT_SEED ?? 1);
const WRITE_COUNT = 200;
const MAX_PENDING_PLACE_COUNT = 10;
const EMAIL = 'rider@example.test';
const FAULT_RULES = ['/trips', '/routes', '/places', '/feedback', '/media'].flatMap((path) => [
  { path, kind: 'error', status: 503, probability: 0.12 },
  { path, kind: 'lost_response', probability: 0.12 },
  { path, kind: 'slow', delayMs: 30, probability: 0.2 },
]);

function createRandomSource(name) {
  let drawCount = 0;
  return () =>
    hash('sha256', `${SEED}:${name}:${(drawCount += 1)}`, 'buffer').readUInt32BE() / 2 ** 32;
}

const drawFraction = createRandomSource('writes');
const drawRequestFraction = createRandomSource('requests');
const observedFaults = new Set();
/** The label of each record that the server should end up with, by id. */
const expected = { trips: new Map(), routes: new Map(), places: new Map(), feedback: new Map() };
let server, services, stopPlaces, photoUri;

function pickItem(items) {
  return items[Math.floor(drawFraction() * items.length)];
}

/** Gives some requests a timeout so short that the server is still working when it expires. */
async function sendOverHttp(config) {
  const isTimeoutShort = !config.url.startsWith('/auth') && drawRequestFraction() < 0.15;
  try {
    return await getAdapter('http')({ ...config, timeout: isTimeoutShort ? 5 : config.timeout });
  } catch (error) {
    observedFaults.add(error.response?.status ?? error.code);
    throw error;
  }
}

async function signIn() {
  services.adapters.networkMonitor.setOnline(true);
  await services.accountService.verifySignIn({
    email: EMAIL,
    code: await server.requestSignInCode(EMAIL),
  });
}

/** Each resolves to false when it has no record to act on. */
const writers = [
  async function saveTrip(label) {
    expected.trips.set((await recordTrip(services, { routeName: label })).id, label);
  },
  async function deleteTrip() {
    if (expected.trips.size < 10) return false;
    const id = pickItem([...expected.trips.keys()]);
    const { store, deleteTrip: deleteLocalTrip } = services.tripService;
    await deleteLocalTrip(store.getState().trips.find((trip) => trip.id === id));
    expected.trips.delete(id);
  },
  async function createOwnRoute(name) {
    const route = createRoute({ places: stopPlaces, name, isCurated: false });
    await services.routeService.saveRoute(route);
    expected.routes.set(route.id, name);
  },
  async function renameRoute(name) {
    const route = services.routeService.findRoute(pickItem([...expected.routes.keys()]));
    if (!route) return false;
    await services.routeService.saveRoute({ ...route, name }, route);
    expected.routes.set(route.id, name);
  },
  async function deleteRoute() {
    if (expected.routes.size < 10) return false;
    const id = pickItem([...expected.routes.keys()]);
    await services.routeService.deleteRoute(id);
    expected.routes.delete(id);
  },
  async function submitPlace(name) {
    if (expected.places.size === MAX_PENDING_PLACE_COUNT) return false;
    const id = randomUUID();
    await services.placeService.submitPlace({
      id,
      name,
      description: '',
      address: '',
      category: 'nature',
      language: 'en',
      ...movePoint(MAIN_SQUARE, 30_000 + 1000 * expected.places.size, 0),
      photo: { id: randomUUID(), uri: photoUri },
      isDuplicateConfirmed: false,
    });
    expected.places.set(id, name);
  },
  async function sendFeedback(text) {
    const id = randomUUID();
    await services.feedbackService.sendFeedback({ id, text });
    expected.feedback.set(id, text);
  },
];

async function disturbApp(writeIndex) {
  if (writeIndex === 80) await server.queryDatabase('DELETE FROM sessions');
  if (writeIndex === 110) await signIn();
  if (writeIndex % 10 === 0) services.adapters.networkMonitor.setOnline(writeIndex % 50 !== 20);
  if (drawFraction() < 0.1) services = await startServices(restartProcess(services.adapters));
  await services.adapters.clock.advanceTime(1000);
}

async function drainQueue() {
  const { store, awaitAttempt } = services.syncQueue;
  const findUnsentItem = () => store.getState().items.find(({ status }) => status !== 'failed');
  while (findUnsentItem()) await awaitAttempt(findUnsentItem().recordId);
}

beforeAll(async () => {
  server = await startDevServer();
  const response = await fetch(`${server.apiUrl}/places?bbox=19.9,50,20,50.1`);
  stopPlaces = (await response.json()).items.slice(0, 3);
  const image = sharp({ create: { width: 8, height: 8, channels: 3, background: 'green' } });
  photoUri = createPickedFile('photo.jpg', await image.jpeg().toBuffer(), 'image/jpeg').uri;
  services = await startServices(
    createStandInAdapters({ apiUrl: server.apiUrl, httpAdapter: sendOverHttp }),
  );
  await signIn();
  await server.setFaults({ rules: FAULT_RULES, seed: SEED });

  for (let writeIndex = 0; writeIndex < WRITE_COUNT; writeIndex += 1) {
    while ((await pickItem(writers)(`Write ${writeIndex}`)) === false);
    await disturbApp(writeIndex);
  }
  await drainQueue();
}, 240_000);

afterAll(() => server?.stopServer());

test('the writes met timeouts, server errors, lost responses and an expired token', () => {
  expect([...observedFaults]).toEqual(
    expect.arrayContaining(['ETIMEDOUT', 503, 'HPE_INVALID_CONTENT_LENGTH', 401]),
  );
});

test('no write is refused', () => {
  expect(services.syncQueue.store.getState().items).toEqual([]);
});

test.each([
  ['trips', 'SELECT id, route_name AS label FROM trips'],
  ['routes', 'SELECT id, name AS label FROM routes WHERE owner_id IS NOT NULL'],
  [
    'places',
    "SELECT id, name AS label FROM places WHERE status = 'pending' AND photo_path IS NOT NULL",
  ],
  ['feedback', 'SELECT id, text AS label FROM feedback'],
])('each write to %s arrives exactly once', async (tableName, sql) => {
  const rows = await server.queryDatabase(sql);

  expect(new Map(rows.map(({ id, label }) => [id, label]))).toEqual(expected[tableName]);
});

test('a second device reads every trip with its track', async () => {
  await server.setFaults({});
  services = await startServices(
    createStandInAdapters({ apiUrl: server.apiUrl, httpAdapter: getAdapter('http') }),
  );
  await signIn();

  await services.tripService.refreshTrips();

  const tracks = await Promise.all([...expected.trips.keys()].map(services.tripService.loadTrack));
  expect(new Set(tracks.map(({ length }) => length))).toEqual(new Set([20]));
});
