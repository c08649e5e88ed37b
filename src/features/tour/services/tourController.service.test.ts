import { createProfile, createRoute } from '@test/records';
import { createPlaceAt, getPoint, launchApp, startTour } from '@test/tour/tourDriver';
import { StorageFullError } from '@/platform';
import { decodePolyline, measureLineLengthM } from '@/shared/geo';
import { createLineIndex } from '@/shared/geo/lineIndex';

const FREE_RIDE = { kind: 'freeRide', mode: 'bike' };

afterEach(() => jest.restoreAllMocks());

test('the start is spoken after a chime', async () => {
  const app = await launchApp();
  await app.tourController.startTour(FREE_RIDE);
  await app.standStill(10_000);
  expect(app.audioPlayer.playbacks[0].source).toEqual({ kind: 'chime' });
  expect(app.getSpokenTexts()).toEqual(['The tour has started. You can put your phone away.']);
});

test('a double tap on Start starts one tour', async () => {
  const { tourController } = await launchApp();
  const results = await Promise.all([
    tourController.startTour(FREE_RIDE),
    tourController.startTour(FREE_RIDE),
  ]);
  expect(results).toEqual(['started', 'alreadyActive']);
});

test('a 2 km tour is saved as a trip with the same line', async () => {
  const line = [getPoint(0), getPoint(1200), getPoint(1200, 800)];
  const app = await startTour();
  await app.travelAlong(line);
  const trip = await app.endTour();
  expect(trip).toMatchObject({ routeId: null, mode: 'bike', distanceM: expect.closeTo(2000, -2) });
  const savedLine = decodePolyline(trip.previewPolylines[0]);
  expect(savedLine.filter((point) => !createLineIndex(line).findClosestPass(point, 2))).toEqual([]);
  expect(measureLineLengthM(savedLine)).toBeCloseTo(2000, -2);
});

test('the trip tells which places played and why the others did not', async () => {
  const stops = [createPlaceAt('First', 0), createPlaceAt('Last', 5000)];
  const route = createRoute({ places: stops });
  const app = await startTour({ route, places: [...stops, createPlaceAt('Mill', 1000, 300)] });
  await app.travelTo(1500);
  expect(await app.endTour()).toMatchObject({
    routeId: route.id,
    routeName: route.name,
    playedPlaceIds: ['First'],
    playbackLog: [{ placeId: 'First', outcome: 'completed', distanceToPlaceM: 5 }],
    unplayedPlaces: [
      { placeId: 'Last', reason: 'not_reached' },
      { placeId: 'Mill', reason: 'announced' },
    ],
  });
});

test.each([
  [90, 3, true],
  [300, 36, true],
  [130, 5, false],
])('after %d m at %d km/h, isTripShort is %s', async (distanceM, speedKmh, isShort) => {
  const app = await startTour();
  await app.travelTo(distanceM, 0, { speedKmh });
  expect(app.tourController.isTripShort()).toBe(isShort);
});

test('a discarded tour leaves nothing behind', async () => {
  const app = await startTour();
  await app.travelTo(50);
  await app.tourController.discardTour();
  expect(
    [...app.fileStore.files.keys()].filter((path) => /^(tour|tracks|trips)\//.test(path)),
  ).toEqual([]);
  expect(app.locationProvider.getTrackingOptions()).toBeNull();
});

test('a fix causes one store update, which keeps the unchanged fields', async () => {
  const app = await startTour();
  await app.travelTo(100);
  const { session, warnings, stopStatuses } = app.getTour();
  const listener = jest.fn();
  app.tourController.store.subscribe(listener);
  await app.standStill(10_000);
  expect(listener).toHaveBeenCalledTimes(10);
  expect(app.getTour().session).toBe(session);
  expect(app.getTour().warnings).toBe(warnings);
  expect(app.getTour().stopStatuses).toBe(stopStatuses);
});

test('a fix only appends to the track', async () => {
  const app = await startTour();
  await app.travelTo(100);
  const setItem = jest.spyOn(app.keyValueStore, 'setItem');
  const writeText = jest.spyOn(app.fileStore, 'writeText');
  await app.travelTo(1000);
  expect(setItem).not.toHaveBeenCalled();
  expect(writeText).not.toHaveBeenCalled();
});

describe('accounts', () => {
  const profile = createProfile();

  async function startSignedIn() {
    const app = await launchApp();
    app.sessionStore.setState({ profile, sessionToken: 'token' });
    await app.tourController.startTour(FREE_RIDE);
    await app.travelTo(500);
    return app;
  }

  test('signing out ends the tour and saves it for the account that started it', async () => {
    const app = await startSignedIn();
    app.sessionStore.setState({ profile: null, sessionToken: null });
    await app.clock.advanceTime(0);
    expect(app.getTour()).toBeNull();
    expect(app.listTrips()).toEqual([]);
    app.sessionStore.setState({ profile });
    expect(app.listTrips()).toMatchObject([{ ownerId: profile.id }]);
  });

  test("signing in leaves a guest's tour running", async () => {
    const app = await startTour();
    app.sessionStore.setState({ profile, sessionToken: 'token' });
    await app.travelTo(50);
    expect(app.getTour().session).toMatchObject({ status: 'running', ownerId: null });
  });

  test.each([
    ["discards that account's tour", profile.id, false],
    ["keeps another account's tour", 'other-account', true],
  ])('deleteAccountData %s', async (_, accountId, isKept) => {
    const app = await startSignedIn();
    await app.tourController.deleteAccountData(accountId);
    expect(app.getTour() !== null).toBe(isKept);
  });
});

describe('a full disk', () => {
  async function rideWithFullDisk() {
    jest.spyOn(console, 'warn').mockImplementation();
    const app = await startTour({ places: [createPlaceAt('Gate', 700)] });
    await app.travelTo(500);
    app.fileStore.setDiskFull(true);
    await app.travelTo(1000);
    return app;
  }

  test('is shown and spoken once, and places still play', async () => {
    const app = await rideWithFullDisk();
    expect(app.getTour().warnings).toEqual(['storageFull']);
    expect(app.getSpokenTexts().filter((text) => text.includes('out of space'))).toHaveLength(1);
    expect(app.getPlayedNames()).toEqual(['Gate']);
  });

  test('loses no point once there is space again', async () => {
    const app = await rideWithFullDisk();
    app.fileStore.setDiskFull(false);
    await app.travelTo(1100);
    const { session, track, warnings } = app.getTour();
    expect(await app.tripService.loadTrack(session.tripId)).toMatchObject(track.recentPoints);
    expect(warnings).toEqual([]);
  });

  test('makes End fail and keeps the tour for a second attempt', async () => {
    const app = await rideWithFullDisk();
    await expect(app.endTour()).rejects.toThrow(StorageFullError);
    app.fileStore.setDiskFull(false);
    expect((await app.endTour()).distanceM).toBeCloseTo(1000, -2);
  });
});
