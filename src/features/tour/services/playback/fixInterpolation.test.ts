import { createPlaceAt, getPoint, startTour } from '@test/tour/tourDriver';

/** Both fixes are more than 80 m from the place. */
async function passBetweenFixes({ offsetM = 60, intervalMs = 30_000, accuracyM = 10 } = {}) {
  const app = await startTour({ places: [createPlaceAt('Gate', 80, offsetM)] });
  await app.emitFix(getPoint(0));
  await app.emitFix({ ...getPoint(160), accuracyM }, intervalMs);
  await app.clock.advanceTime(20_000);
  return app.getPlayedNames();
}

test('a place that is in range only between two fixes plays', async () => {
  expect(await passBetweenFixes()).toEqual(['Gate']);
});

test.each([
  ['outside the radius of the whole step', { offsetM: 85 }],
  ['passed during a loss of signal', { intervalMs: 90_000 }],
  ['beside a jump', { intervalMs: 1000 }],
  ['beside the step to an inaccurate fix', { accuracyM: 90 }],
])('a place %s does not play', async (_, options) => {
  expect(await passBetweenFixes(options)).toEqual([]);
});
