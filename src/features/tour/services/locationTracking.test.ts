import { createPlaceAt, launchApp, MINUTE_MS, startTour } from '@test/tour/tourDriver';

test.each([{ foreground: 'denied' }, { isServiceEnabled: false }])(
  'a tour does not start with access=%j',
  async (access) => {
    const app = await launchApp({ access });
    expect(await app.tourController.startTour({ kind: 'freeRide', mode: 'bike' })).toBe(
      'locationUnavailable',
    );
    expect(app.getTour()).toBeNull();
  },
);

test.each([
  [{ background: 'denied' }, 'screenOnOnly'],
  [{ notifications: 'denied' }, 'notificationsOff'],
  [{ isPrecise: false }, 'approximateLocation'],
])('a tour starts with access=%j and warns with %s', async (access, expectedWarning) => {
  const app = await startTour({ access });
  expect(app.getTour().warnings).toEqual([expectedWarning]);
});

test('a start that fails leaves no location registration', async () => {
  const app = await launchApp();
  jest.spyOn(app.keyValueStore, 'getItem').mockRejectedValue(new Error('Read failed'));
  await expect(app.tourController.startTour({ kind: 'freeRide', mode: 'bike' })).rejects.toThrow(
    'Read failed',
  );
  expect(app.locationProvider.getTrackingOptions()).toBeNull();
});

test('without background permission, the tour runs only while the screen is on', async () => {
  const places = [createPlaceAt('PassedLocked', 500), createPlaceAt('PassedUnlocked', 1300)];
  const app = await startTour({ places, access: { background: 'denied' } });
  app.appStateMonitor.setForeground(false);
  await app.travelTo(1000);
  app.appStateMonitor.setForeground(true);
  await app.travelTo(1500);
  expect(await app.endTour()).toMatchObject({
    playedPlaceIds: ['PassedUnlocked'],
    distanceM: expect.closeTo(500, -2),
  });
});

test('unlocking the screen does not end a manual pause', async () => {
  const app = await startTour({ access: { background: 'denied' } });
  app.tourController.pauseTour();
  for (const isForeground of [false, true]) {
    app.appStateMonitor.setForeground(isForeground);
    await app.standStill(1000);
  }
  expect(app.getTour().session.pauseReason).toBe('manual');
});

test.each([
  [{ foreground: 'denied' }, 'locationDenied'],
  [{ isServiceEnabled: false }, 'locationServiceOff'],
])('access=%j in the middle of a locked tour is noticed', async (access, expectedWarning) => {
  const app = await startTour();
  app.appStateMonitor.setForeground(false);
  app.locationProvider.setAccess(access);
  await app.standStill(2 * MINUTE_MS);
  expect(app.getSpokenTexts()).toEqual(['GPS signal lost.']);
  expect(app.getTour().warnings[0]).toBe(expectedWarning);
});

test('background permission that is granted during the tour takes effect', async () => {
  const app = await startTour({ access: { background: 'undetermined' } });
  await app.locationService.requestPermission('background');
  await app.standStill(1000);
  expect(app.locationProvider.getTrackingOptions().isBackgroundAllowed).toBe(true);
  expect(app.getTour().warnings).toEqual([]);
});
