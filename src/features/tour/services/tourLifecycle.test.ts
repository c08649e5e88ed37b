import * as fc from 'fast-check';
import {
  createPlaceAt,
  getPoint,
  HOUR_MS,
  launchApp,
  MINUTE_MS,
  startTour,
} from '@test/tour/tourDriver';
import { createAppServices } from '@/createAppServices';
import { restartProcess } from '../../../../dev/standIns/restartProcess';

const places = [createPlaceAt('Gate', 200), createPlaceAt('Tower', 1500)];

async function rideAndRestart(restartOptions) {
  const app = await startTour({ places });
  await app.travelTo(1000);
  return app.restartApp(restartOptions);
}

afterEach(() => jest.restoreAllMocks());

test('the next launch offers the tour with its distance', async () => {
  const app = await rideAndRestart();
  expect(app.getTour()).toMatchObject({
    isAwaitingRecovery: true,
    distanceM: expect.closeTo(1000, -2),
  });
});

test('"Continue tour" carries on the same trip', async () => {
  const app = await rideAndRestart();
  app.tourController.resumeTour();
  await app.travelTo(2000);
  await app.endTour();
  expect(app.listTrips()).toMatchObject([
    { distanceM: expect.closeTo(2000, -2), playedPlaceIds: ['Gate', 'Tower'] },
  ]);
});

test('"End and save" excludes the downtime and the place where the app was opened', async () => {
  const app = await rideAndRestart({ downtimeMs: 3 * HOUR_MS });
  await app.emitFix(getPoint(20_000));
  await app.standStill(20_000);
  const trip = await app.endTour();
  expect(trip.durationS).toBeCloseTo(206, -1);
  expect((await app.tripService.loadTrack(trip.id)).at(-1).t).toBe(trip.endedAt);
});

test.each([
  { isHeadless: true, downtimeMs: 0 },
  { isHeadless: false, downtimeMs: 0 },
  { isHeadless: false, downtimeMs: 10 * MINUTE_MS },
])('before the user answers, the tour records and plays nothing (%j)', async (restartOptions) => {
  const app = await rideAndRestart(restartOptions);
  await app.travelTo(2000);
  expect(app.audioPlayer.playbacks).toEqual([]);
  expect((await app.endTour()).distanceM).toBeCloseTo(2000, -2);
});

test('a headless runtime that restarts for every fix records the ride', async () => {
  let app = await rideAndRestart({ isHeadless: true, downtimeMs: 10 * MINUTE_MS });
  for (let eastM = 3000; eastM <= 3500; eastM += 25) {
    await app.emitFix(getPoint(eastM), 5000);
    app = await app.restartApp({ isHeadless: true });
  }
  expect((await app.endTour()).distanceM).toBeCloseTo(1500, -2);
});

test('a fix that arrives before the stored session has loaded is recorded', async () => {
  const killedApp = await startTour();
  const adapters = restartProcess(killedApp.adapters, { isHeadless: true });
  const { tripService } = createAppServices(adapters);
  await adapters.locationProvider.emitFix(getPoint(0));
  expect(await tripService.loadTrack(killedApp.getTour().session.tripId)).toHaveLength(1);
});

test('the duration excludes a pause that spans a restart', async () => {
  const killedApp = await startTour();
  await killedApp.travelTo(1000);
  killedApp.tourController.pauseTour();
  await killedApp.standStill(MINUTE_MS);
  const app = await killedApp.restartApp({ downtimeMs: HOUR_MS });
  app.tourController.resumeTour();
  await app.travelTo(2000);
  expect((await app.endTour()).durationS).toBeCloseTo(406, -1);
});

test('a launch more than 6 h after the kill saves the trip', async () => {
  const app = await rideAndRestart({ downtimeMs: 7 * HOUR_MS });
  expect(app.getTour()).toBeNull();
  expect(app.listTrips()).toMatchObject([{ playedPlaceIds: ['Gate'] }]);
});

test('a launch registers for fixes again', async () => {
  const killedApp = await startTour();
  await killedApp.locationProvider.stopTracking();
  const app = await killedApp.restartApp();
  expect(app.locationProvider.getTrackingOptions()).toMatchObject({ isBackgroundAllowed: true });
});

test('a launch without a tour removes a leftover registration', async () => {
  const killedApp = await launchApp();
  await killedApp.locationProvider.startTracking({ isBackgroundAllowed: true });
  const app = await killedApp.restartApp();
  expect(app.locationProvider.getTrackingOptions()).toBeNull();
});

/** Rides and ends a tour, and copies the storage before each write, as a kill would leave it. */
async function captureKillStates() {
  const app = await startTour({ places });
  const { fileStore, keyValueStore } = app;
  const appendTrackPoints = jest.spyOn(app.tripService, 'appendTrackPoints');
  const states = [];

  function captureBefore(store, methodName) {
    const write = store[methodName];
    store[methodName] = (...parameters) => {
      const pointCount = appendTrackPoints.mock.calls.length;
      states.push(
        JSON.stringify({
          files: [...fileStore.files].filter(([, content]) => Array.isArray(content)),
          items: [...keyValueStore.items],
          pointCount,
        }),
      );
      return write(...parameters);
    };
  }

  ['appendText', 'writeText', 'deletePath'].forEach((name) => captureBefore(fileStore, name));
  ['setItem', 'removeItem'].forEach((name) => captureBefore(keyValueStore, name));
  await app.travelTo(300);
  await app.endTour();
  return states.map((text) => JSON.parse(text));
}

async function expectOneTrip(killedApp, minPointCount) {
  const app = await killedApp.restartApp();
  await app.endTour();
  expect(app.listTrips()).toHaveLength(1);
  const points = await app.tripService.loadTrack(app.listTrips()[0].id);
  expect(points.length).toBeGreaterThanOrEqual(minPointCount);
}

test('a kill at any write, End included, loses at most one point and yields one trip', async () => {
  const states = await captureKillStates();
  expect(states.length).toBeGreaterThan(25);
  for (const { files, items, pointCount } of states) {
    const killedApp = await launchApp();
    files.forEach(([path, content]) => killedApp.fileStore.files.set(path, content));
    items.forEach(([key, value]) => killedApp.keyValueStore.items.set(key, value));
    await expectOneTrip(killedApp, pointCount - 1);
  }
});

test('a truncated last line loses at most one point and yields one trip', async () => {
  const property = fc.asyncProperty(
    fc.integer({ min: 20, max: 400 }),
    fc.integer({ min: 1, max: 80 }),
    async (distanceM, lostCharacterCount) => {
      const app = await startTour({ places });
      await app.travelTo(distanceM);
      const { tripId } = app.getTour().session;
      const pointCount = (await app.tripService.loadTrack(tripId)).length;
      const path = `tracks/${tripId}.jsonl`;
      await app.fileStore.writeText(
        path,
        (await app.fileStore.readText(path)).slice(0, -lostCharacterCount),
      );
      await expectOneTrip(app, pointCount - 1);
    },
  );
  await fc.assert(property, { seed: 11, numRuns: 20 });
});
