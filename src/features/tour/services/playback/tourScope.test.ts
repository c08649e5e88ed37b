import { createRoute } from '@test/records';
import { createPlaceAt, getPoint, MINUTE_MS, startTour } from '@test/tour/tourDriver';

describe('triggering', () => {
  test.each([
    { mode: 'bike', distanceM: 79, accuracyM: 10, triggerRadiusM: null, isPlayed: true },
    { mode: 'bike', distanceM: 81, accuracyM: 10, triggerRadiusM: null, isPlayed: false },
    { mode: 'walk', distanceM: 39, accuracyM: 10, triggerRadiusM: null, isPlayed: true },
    { mode: 'walk', distanceM: 41, accuracyM: 10, triggerRadiusM: null, isPlayed: false },
    { mode: 'walk', distanceM: 199, accuracyM: 10, triggerRadiusM: 200, isPlayed: true },
    { mode: 'bike', distanceM: 0, accuracyM: 100, triggerRadiusM: null, isPlayed: true },
    { mode: 'bike', distanceM: 0, accuracyM: 101, triggerRadiusM: null, isPlayed: false },
    { mode: 'walk', distanceM: 0, accuracyM: 50, triggerRadiusM: null, isPlayed: true },
    { mode: 'walk', distanceM: 0, accuracyM: 51, triggerRadiusM: null, isPlayed: false },
  ])(
    '$mode at $distanceM m, accuracyM=$accuracyM, triggerRadiusM=$triggerRadiusM: isPlayed=$isPlayed',
    async ({ mode, distanceM, accuracyM, triggerRadiusM, isPlayed }) => {
      const app = await startTour({
        mode,
        places: [createPlaceAt('Gate', distanceM)],
        settings: { triggerRadiusM },
      });
      await app.emitFix({ ...getPoint(0), accuracyM });
      expect(app.getTour().isClipActive).toBe(isPlayed);
    },
  );

  test.each([15, 25, 40])(
    'at %d km/h the clip starts before the closest approach',
    async (speedKmh) => {
      const app = await startTour({ places: [createPlaceAt('Gate', 200, 50)] });
      await app.travelTo(200, 0, { speedKmh });
      expect(app.getPlayedNames()).toEqual(['Gate']);
    },
  );

  test('a batch does not play a place that its newest fix has left behind', async () => {
    const app = await startTour({
      places: [createPlaceAt('Gate', 20), createPlaceAt('Tower', 150)],
    });
    app.locationProvider.setDeliveryFaults({ batchSize: 50 });
    await app.travelTo(250);
    await app.clock.advanceTime(MINUTE_MS);
    expect(app.getPlayedNames()).toEqual(['Tower']);
  });

  test('a stale fix triggers nothing', async () => {
    const app = await startTour({ places: [createPlaceAt('Gate', 0)] });
    await app.emitFix({ ...getPoint(0), timeMs: app.clock.getTimeMs() }, 5 * MINUTE_MS);
    await app.clock.advanceTime(10_000);
    expect(app.getPlayedNames()).toEqual([]);
  });
});

describe('a place without audio', () => {
  const places = [createPlaceAt('Mill', 0, 0, { audioPath: null }), createPlaceAt('Gate', 800)];

  test.each([
    ['in Free Ride', {}, ['Mill']],
    [
      'with descriptions switched on',
      { settings: { shouldReadDescriptions: true } },
      ['Mill', 'About Mill.'],
    ],
    ['as a route stop', { route: createRoute({ places }) }, ['Mill', 'About Mill.']],
  ])('is spoken after a chime %s', async (_, options, expectedTexts) => {
    const app = await startTour({ places, ...options });
    await app.standStill(10_000);
    expect(app.audioPlayer.playbacks[0].source).toEqual({ kind: 'chime' });
    expect(app.getSpokenTexts()).toEqual(expectedTexts);
  });
});

describe('on a route', () => {
  const stops = [createPlaceAt('First', 0), createPlaceAt('Last', 1000)];
  const route = createRoute({ places: stops });
  const places = [...stops, createPlaceAt('Between', 500), createPlaceAt('NearLast', 850)];

  test('other places play unless an unplayed stop is within 300 m', async () => {
    const app = await startTour({ route, places });
    await app.travelTo(1000);
    expect(app.getPlayedNames()).toEqual(['First', 'Between', 'Last']);
  });

  test('the stops-only switch silences other places', async () => {
    const app = await startTour({ route, places, isStopsOnly: true });
    await app.travelTo(1000);
    expect(app.getPlayedNames()).toEqual(['First', 'Last']);
  });

  test('a stop among ten other places plays first', async () => {
    const otherPlaces = Array.from({ length: 10 }, (_, index) =>
      createPlaceAt(`Other${index}`, 900 + index * 10),
    );
    const app = await startTour({ route, places: [...stops, ...otherPlaces] });
    await app.travelTo(1000);
    expect(app.getPlayedNames()).toEqual(['First', 'Last']);
  });

  test('an unavailable stop does not play, even from the cache', async () => {
    const unavailableStop = { ...route.stops[0], isAvailable: false };
    const app = await startTour({
      route: { ...route, stops: [unavailableStop, route.stops[1]] },
      places: stops,
    });
    await app.travelTo(1000);
    expect(app.getPlayedNames()).toEqual(['Last']);
  });

  test('a stop whose place is not cached is still named', async () => {
    const app = await startTour({ route, places: [] });
    await app.standStill(3000);
    expect(app.getSpokenTexts()).toEqual(['First']);
  });
});
