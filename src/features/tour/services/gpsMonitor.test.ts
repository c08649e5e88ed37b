import { getPoint, HOUR_MS, MINUTE_MS, startTour } from '@test/tour/tourDriver';

async function recordTrack(prepareApp) {
  const app = await startTour();
  await prepareApp(app);
  await app.travelTo(998);
  return app.tripService.loadTrack((await app.endTour()).id);
}

test('batched, reversed and duplicate fixes give the same track as clean ones', async () => {
  const track = await recordTrack(({ locationProvider }) =>
    locationProvider.setDeliveryFaults({ batchSize: 10, isReversed: true, hasDuplicates: true }),
  );
  expect(track).toEqual(await recordTrack(() => undefined));
});

test.each([
  ['at 0,0', { lat: 0, lon: 0 }, 0],
  ['without coordinates', { lat: NaN, lon: NaN }, 0],
  ['from before the start', getPoint(-3000), -HOUR_MS],
  ['from the future', getPoint(-3000), HOUR_MS],
])('a first fix %s is ignored', async (_, point, offsetMs) => {
  const track = await recordTrack(({ locationProvider, clock }) =>
    locationProvider.emitFix({ ...point, timeMs: clock.getTimeMs() + offsetMs }),
  );
  expect(track).toEqual(await recordTrack(() => undefined));
});

test('warns after 60 s without a usable fix', async () => {
  const app = await startTour();
  await app.emitFix(getPoint(0));
  await app.clock.advanceTime(55_000);
  expect(app.getTour().warnings).toEqual([]);
  await app.clock.advanceTime(10_000);
  expect(app.getTour().warnings).toEqual(['gpsLost']);
});

test('the loss and the return of the signal are each spoken once, with frozen timers', async () => {
  const app = await startTour();
  app.clock.setTimersFrozen(true);
  await app.travelTo(1000, 0, { accuracyM: 500 });
  await app.travelTo(1200);
  expect(app.getSpokenTexts()).toEqual(['GPS signal lost.', 'GPS signal is back.']);
});

test('a missing signal is not spoken during a pause', async () => {
  const app = await startTour();
  app.tourController.pauseTour();
  await app.clock.advanceTime(5 * MINUTE_MS);
  expect(app.getSpokenTexts()).toEqual([]);
});
