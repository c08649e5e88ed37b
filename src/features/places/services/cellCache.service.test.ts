import { StorageFullError } from '@/platform';
import { createBounds } from '@/shared/geo';
import { createErrorReply, createPage } from '@test/mockApi';
import { setUpPlaceService } from '@test/places/placeServiceSetup';
import { createPlace, MAIN_SQUARE } from '@test/records';

const MAX_AGE_MS = 15 * 60_000;
const LATER_TIMESTAMP = '2027-02-01T10:00:00.000Z';
const REGION_BOUNDS = createBounds([MAIN_SQUARE], 50_000);

async function setUpLoadedCell() {
  const places = [createPlace()];
  const setup = await setUpPlaceService({ places });
  await setup.refreshCellsAt(MAIN_SQUARE);
  return { ...setup, places };
}

test('a stored cell is available offline after a restart', async () => {
  const { adapters, refreshCellsAt, listNamesNear } = await (await setUpLoadedCell()).restartApp();
  adapters.networkMonitor.setOnline(false);
  expect(await refreshCellsAt(MAIN_SQUARE)).toEqual({ missingCellIds: [] });
  expect(listNamesNear()).toEqual(['Cloth Hall']);
});

test('hasCachedPlaces survives a restart', async () => {
  const { placeService } = await (await setUpLoadedCell()).restartApp();
  expect(placeService.store.getState().hasCachedPlaces).toBe(true);
});

test('a cell that was never fetched is reported as missing while offline', async () => {
  const { adapters, refreshCellsAt, getCellIdsAt } = await setUpPlaceService();
  adapters.networkMonitor.setOnline(false);
  expect(await refreshCellsAt(MAIN_SQUARE)).toEqual({ missingCellIds: getCellIdsAt(MAIN_SQUARE) });
});

test('a fresh cell is not requested again', async () => {
  const { adapters, api, refreshCellsAt } = await setUpLoadedCell();
  await adapters.clock.advanceTime(MAX_AGE_MS - 1);
  await refreshCellsAt(MAIN_SQUARE);
  expect(api.getRequests('GET /places')).toHaveLength(1);
});

test('an edit reaches a stale cell', async () => {
  const { adapters, places, refreshCellsAt, listNamesNear } = await setUpLoadedCell();
  places[0] = { ...places[0], name: 'Sukiennice', updatedAt: LATER_TIMESTAMP };
  await adapters.clock.advanceTime(MAX_AGE_MS);
  await refreshCellsAt(MAIN_SQUARE);
  expect(listNamesNear()).toEqual(['Sukiennice']);
});

test('a withdrawal reaches the cache on the next launch', async () => {
  const { adapters, places, restartApp } = await setUpLoadedCell();
  places.pop();
  await adapters.clock.advanceTime(1000);
  const { refreshCellsAt, listNamesNear } = await restartApp();
  await refreshCellsAt(MAIN_SQUARE);
  expect(listNamesNear()).toEqual([]);
});

test('an unchanged response leaves the revision as it is', async () => {
  const { placeService, getCellIdsAt } = await setUpLoadedCell();
  const { revision } = placeService.store.getState();
  await placeService.refreshCells(getCellIdsAt(MAIN_SQUARE), { maxAgeMs: 0 });
  expect(placeService.store.getState().revision).toBe(revision);
});

test('a server error keeps the stale places', async () => {
  const { adapters, api, refreshCellsAt, listNamesNear } = await setUpLoadedCell();
  api.setReply('GET /places', createErrorReply(503, 'service_unavailable'));
  await adapters.clock.advanceTime(MAX_AGE_MS);
  await refreshCellsAt(MAIN_SQUARE);
  expect(listNamesNear()).toEqual(['Cloth Hall']);
});

test('a place that moved to another cell is no longer found in its stale cell', async () => {
  const { places, refreshCellsAt, listNamesNear } = await setUpLoadedCell();
  places[0] = { ...places[0], lon: 20.1, updatedAt: LATER_TIMESTAMP };
  await refreshCellsAt(places[0]);
  expect([listNamesNear(), listNamesNear(places[0])]).toEqual([[], ['Cloth Hall']]);
});

test('concurrent refreshes of one cell share a request', async () => {
  const { api, refreshCellsAt } = await setUpPlaceService();
  await Promise.all([refreshCellsAt(MAIN_SQUARE), refreshCellsAt(MAIN_SQUARE)]);
  expect(api.getRequests('GET /places')).toHaveLength(1);
});

test('one refresh keeps at most 4 requests open', async () => {
  const { adapters, api, placeService } = await setUpPlaceService();
  api.setReply('GET /places', () => new Promise(() => undefined));
  void placeService.refreshCells(placeService.getCellIds(REGION_BOUNDS));
  await adapters.clock.advanceTime(1);
  expect(api.getRequests('GET /places')).toHaveLength(4);
});

test('a failed request skips the remaining cells', async () => {
  const { api, placeService } = await setUpPlaceService();
  api.setReply('GET /places', createErrorReply(503, 'service_unavailable'));
  await placeService.refreshCells(placeService.getCellIds(REGION_BOUNDS));
  expect(api.getRequests('GET /places')).toHaveLength(4);
});

test('an aborted refresh skips the remaining cells', async () => {
  const { api, placeService } = await setUpPlaceService();
  const abortController = new AbortController();
  api.setReply('GET /places', () => {
    abortController.abort();
    return createPage([]);
  });
  await placeService.refreshCells(placeService.getCellIds(REGION_BOUNDS), {
    signal: abortController.signal,
  });
  expect(api.getRequests('GET /places')).toHaveLength(4);
});

test('a full disk is reported, and the places are still loaded', async () => {
  const { adapters, refreshCellsAt, listNamesNear } = await setUpPlaceService({
    places: [createPlace()],
  });
  adapters.fileStore.setDiskFull(true);
  await expect(refreshCellsAt(MAIN_SQUARE)).rejects.toThrow(StorageFullError);
  expect(listNamesNear()).toEqual(['Cloth Hall']);
});

test('a cell that could not be stored is stored by the next refresh', async () => {
  const { adapters, refreshCellsAt } = await setUpPlaceService();
  adapters.fileStore.setDiskFull(true);
  await refreshCellsAt(MAIN_SQUARE).catch(() => undefined);
  adapters.fileStore.setDiskFull(false);
  await refreshCellsAt(MAIN_SQUARE);
  expect(await adapters.fileStore.listFiles('places/cells')).toHaveLength(1);
});
