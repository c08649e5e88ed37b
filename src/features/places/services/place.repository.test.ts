import * as fc from 'fast-check';
import storedFiles from '@test/fixtures/places/files.v1.json';
import storedSubmission from '@test/fixtures/places/submission.v1.json';
import { setUpPlaceService } from '@test/places/placeServiceSetup';
import { createProfile } from '@test/records';

const profile = createProfile({ id: 'contributor' });

/** Resolves to the number of records that each file yields, in the fixture's order. */
async function countRestoredRecords(replacedTexts = {}) {
  const { adapters, restartApp } = await setUpPlaceService({ profile });
  for (const [path, content] of Object.entries(storedFiles)) {
    await adapters.fileStore.writeText(path, replacedTexts[path] ?? JSON.stringify(content));
  }
  const { placeService } = await restartApp();
  await placeService.restoreAllCells();
  return [
    placeService.listCellPlaces(['79_400']),
    placeService.listCellPlaces(['84_417']),
    (await placeService.restoreClusters([])) ?? [],
    placeService.store.getState().ownPlaces,
  ].map((records) => records.length);
}

afterEach(() => jest.restoreAllMocks());

test('files of format version 1 are readable', async () => {
  expect(await countRestoredRecords()).toEqual([1, 1, 1, 1]);
});

test('a queued submission of format version 1 is readable', async () => {
  const { adapters, placeService, syncQueue } = await setUpPlaceService({ profile });
  adapters.networkMonitor.setOnline(false);
  await syncQueue.enqueueItem(storedSubmission);
  expect(placeService.findPlace(storedSubmission.recordId).name).toBe('Kapliczka pod lipą');
});

test('one corrupt file does not affect the others', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  const paths = Object.keys(storedFiles);
  const corruptTextArbitrary = fc.oneof(
    fc.string(),
    fc.json(),
    fc.constant('{"formatVersion":1,"data":[{}]}'),
  );
  await fc.assert(
    fc.asyncProperty(fc.constantFrom(...paths), corruptTextArbitrary, async (corruptPath, text) => {
      const expectedCounts = paths.map((path) => (path === corruptPath ? 0 : 1));
      expect(await countRestoredRecords({ [corruptPath]: text })).toEqual(expectedCounts);
    }),
    { seed: 11, numRuns: 40 },
  );
});
