import * as fc from 'fast-check';
import { createRoute } from '@test/records';
import { createPlaceAt, getPoint, listOutcomes, MINUTE_MS, startTour } from '@test/tour/tourDriver';

const fivePlaces = ['A', 'B', 'C', 'D', 'E'].map((name, index) =>
  createPlaceAt(name, 0, 10 * (index + 1)),
);

test('between two stops 20 m apart, the first clip plays fully and then the second', async () => {
  const places = [createPlaceAt('First', -9), createPlaceAt('Second', 11)];
  const app = await startTour({ places, route: createRoute({ places, mode: 'walk' }) });
  await app.standStill(70_000);
  const [first, second] = app.audioPlayer.playbacks.filter(({ source }) => source.kind === 'uri');
  expect(app.getPlayedNames()).toEqual(['First', 'Second']);
  expect([first.state, second.state]).toEqual(['finished', 'finished']);
  expect(second.startedAtMs).toBeGreaterThanOrEqual(first.releasedAtMs);
});

test('the three nearest places wait behind the one that plays', async () => {
  const app = await startTour({ places: fivePlaces.toReversed() });
  await app.standStill(3000);
  expect(app.getTour()).toMatchObject({ clipPlace: { id: 'A' }, waitingPlaceIds: ['B', 'C', 'D'] });
});

test('a place that did not fit in the queue plays later, and is logged once', async () => {
  const app = await startTour({ places: fivePlaces });
  await app.standStill(3 * MINUTE_MS);
  expect(listOutcomes(await app.endTour()).sort()).toEqual(
    fivePlaces.map(({ id }) => `${id} completed`),
  );
});

test('a waiting place beyond twice the radius is dropped, and can trigger again', async () => {
  const app = await startTour({ places: fivePlaces.slice(0, 2) });
  await app.travelAlong([getPoint(400), getPoint(0)], { speedKmh: 30 });
  await app.standStill(MINUTE_MS);
  expect(listOutcomes(await app.endTour())).toEqual(['A completed', 'B dropped', 'B completed']);
});

test('one clip plays at a time, at most 3 wait, and none repeats inside the cooldown', async () => {
  const offsetM = fc.integer({ min: -200, max: 200 });
  const point = fc.tuple(offsetM, offsetM);
  const step = fc.record({
    target: point,
    speedKmh: fc.integer({ min: 10, max: 40 }),
    command: fc.constantFrom('skipAudio', 'pauseTour', 'resumeTour', 'resumeTour'),
    fault: fc.constantFrom(null, null, 'stalls', 'missingFinish', 'failsToLoad', 'neverStarts'),
    batchSize: fc.integer({ min: 1, max: 8 }),
  });
  const property = fc.asyncProperty(
    fc.array(point, { minLength: 10, maxLength: 30 }),
    fc.array(step, { minLength: 4, maxLength: 10 }),
    async (placePoints, steps) => {
      const places = placePoints.map((offsets, index) => createPlaceAt(`P${index}`, ...offsets));
      const app = await startTour({ places });
      let maxWaitingCount = 0;
      let maxSoundCount = 0;
      app.tourController.store.subscribe(({ tour }) => {
        maxWaitingCount = Math.max(maxWaitingCount, tour.waitingPlaceIds.length);
      });
      app.clock.nativeClock.startInterval(() => {
        const soundCount =
          app.audioPlayer.getPlayingCount() + Number(app.speechSynthesizer.isSpeaking());
        maxSoundCount = Math.max(maxSoundCount, soundCount);
      }, 300);
      app.clock.setTimersFrozen(true);
      for (const { target, speedKmh, command, fault, batchSize } of steps) {
        app.audioPlayer.setFault(fault);
        app.locationProvider.setDeliveryFaults({
          batchSize,
          isReversed: true,
          hasDuplicates: true,
        });
        await app.travelTo(...target, { speedKmh });
        app.tourController[command]();
      }
      expect(maxSoundCount).toBeLessThanOrEqual(1);
      expect(maxWaitingCount).toBeLessThanOrEqual(3);
      expect(app.getPlayedNames()).toEqual([...new Set(app.getPlayedNames())]);
    },
  );
  await fc.assert(property, { seed: 4, numRuns: 40 });
});
