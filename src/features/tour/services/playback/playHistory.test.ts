import { createRoute } from '@test/records';
import { createPlaceAt, getPoint, HOUR_MS, MINUTE_MS, startTour } from '@test/tour/tourDriver';
import { createBounds } from '@/shared/geo';

const places = [createPlaceAt('Gate', 0, 70), createPlaceAt('Tower', 5000)];

async function leaveAndReturn(app, absenceMs) {
  await app.travelTo(400);
  await app.standStill(absenceMs);
  await app.travelTo(0);
}

test('a place 70 m away plays once on a locked phone, and not on a return within 2 h', async () => {
  const app = await startTour({ places });
  app.appStateMonitor.setForeground(false);
  app.clock.setTimersFrozen(true);
  await leaveAndReturn(app, 110 * MINUTE_MS);
  expect(app.getPlayedNames()).toEqual(['Gate']);
});

test('in Free Ride a place plays again on a return after 2 h', async () => {
  const app = await startTour({ places });
  await leaveAndReturn(app, 2 * HOUR_MS);
  expect(app.getPlayedNames()).toEqual(['Gate', 'Gate']);
});

test('a place does not play again for a user who has stayed within twice the radius', async () => {
  const app = await startTour({ places });
  await app.standStill(2.5 * HOUR_MS);
  await app.travelAlong([getPoint(120), getPoint(0)]);
  expect(app.getTour().session.status).toBe('running');
  expect(app.getPlayedNames()).toEqual(['Gate']);
});

test('on a route a place plays once, however long the tour', async () => {
  const app = await startTour({ places, route: createRoute({ places }) });
  await leaveAndReturn(app, 2 * HOUR_MS);
  expect(app.getPlayedNames()).toEqual(['Gate']);
});

test('ten minutes of jitter across the radius give one play', async () => {
  const app = await startTour({ places });
  for (let index = 0; index < 120; index += 1)
    await app.emitFix(getPoint(0, index % 2 ? -20 : 0), 5000);
  expect(app.getPlayedNames()).toEqual(['Gate']);
});

test.each([
  ['carries over to the next Free Ride', { kind: 'freeRide', mode: 'bike' }, []],
  ['does not apply to a route', { kind: 'route', route: createRoute({ places }) }, ['Gate']],
])('the cooldown %s', async (_, options, expectedNames) => {
  const firstApp = await startTour({ places });
  await firstApp.standStill(MINUTE_MS);
  await firstApp.endTour();
  const app = await firstApp.restartApp({ downtimeMs: HOUR_MS });
  await app.tourController.startTour(options);
  await app.standStill(MINUTE_MS);
  expect(app.getPlayedNames()).toEqual(expectedNames);
});

test('the cooldown outlasts a discarded Free Ride', async () => {
  const app = await startTour({ places });
  await app.standStill(MINUTE_MS);
  await app.tourController.discardTour();
  await app.tourController.startTour({ kind: 'freeRide', mode: 'bike' });
  await app.standStill(MINUTE_MS);
  expect(app.getPlayedNames()).toEqual(['Gate']);
});

test('the history survives a detour, a catalog refresh and a restart', async () => {
  const killedApp = await startTour({ places, route: createRoute({ places }) });
  await killedApp.travelTo(0, -400);
  const app = await killedApp.restartApp();
  await app.placeService.refreshCells(app.placeService.getCellIds(createBounds(places)), {
    maxAgeMs: 0,
  });
  app.tourController.resumeTour();
  await app.travelTo(0, 70);
  expect(app.getPlayedNames()).toEqual([]);
  expect(app.getTour().stopStatuses).toEqual(['played', 'unplayed']);
});
