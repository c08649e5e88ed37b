import * as fc from 'fast-check';
import fixture from '@test/fixtures/tour/storage.v1.json';
import { createPlaceAt, launchApp, MINUTE_MS } from '@test/tour/tourDriver';

async function launchWithStorage(replacedTexts = {}) {
  const app = await launchApp({ places: [createPlaceAt('Tower', 0)] });
  for (const [key, text] of Object.entries(fixture.items))
    await app.keyValueStore.setItem(key, replacedTexts[key] ?? text);
  for (const [path, text] of Object.entries(fixture.files))
    await app.fileStore.writeText(path, replacedTexts[path] ?? text);
  return app.restartApp();
}

afterEach(() => jest.restoreAllMocks());

test('opens a tour of format version 1', async () => {
  const app = await launchWithStorage();
  expect(app.getTour().plan.guideLine.name).toBe('To Tyniec');
  expect(await app.endTour()).toMatchObject({
    distanceM: 1001,
    durationS: 200,
    playedPlaceIds: ['Gate'],
    playbackLog: [{ placeId: 'Gate', outcome: 'completed' }],
    unplayedPlaces: [{ placeId: 'Mill', reason: 'announced' }],
  });
});

test('opens cooldowns of format version 1', async () => {
  const app = await launchWithStorage();
  app.tourController.resumeTour();
  await app.standStill(MINUTE_MS);
  expect(app.getPlayedNames()).toEqual([]);
});

test('one corrupt item never loses the track', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const texts = { ...fixture.items, ...fixture.files };
  const itemName = fc.constantFrom(
    'tourSession',
    'freeRideCooldowns',
    'tour/plan.json',
    'tour/events.jsonl',
  );
  const property = fc.asyncProperty(
    itemName,
    fc.nat(300),
    fc.string(),
    async (name, keptLength, suffix) => {
      const app = await launchWithStorage({ [name]: texts[name].slice(0, keptLength) + suffix });
      expect((await app.endTour()).distanceM).toBe(1001);
    },
  );
  await fc.assert(property, { seed: 7, numRuns: 30 });
});
