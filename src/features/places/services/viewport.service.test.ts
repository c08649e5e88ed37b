import { createBounds, POLAND_BOUNDS } from '@/shared/geo';
import { createPage } from '@test/mockApi';
import { setUpPlaceService } from '@test/places/placeServiceSetup';
import { createPlace, MAIN_SQUARE } from '@test/records';
import { loadViewport } from './viewport.service';

const CLUSTER = { ...MAIN_SQUARE, placeCount: 40, bbox: [19.9, 50, 20, 50.1] };
const COUNTRY_VIEW = { bounds: POLAND_BOUNDS, zoom: 5, categories: [] };
const STREET_VIEW = { bounds: createBounds([MAIN_SQUARE], 300), zoom: 16, categories: [] };

async function setUpMap() {
  const setup = await setUpPlaceService({ places: [createPlace()] });
  setup.api.setReply('GET /places/clusters', createPage([CLUSTER]));
  return setup;
}

async function loadView(placeService, view) {
  const publishContent = jest.fn();
  const isComplete = await loadViewport(placeService, view, { publishContent });
  return { isComplete, ...publishContent.mock.lastCall?.[0] };
}

async function restartOffline({ restartApp }) {
  const { adapters, placeService } = await restartApp();
  adapters.networkMonitor.setOnline(false);
  return placeService;
}

test('a wide view shows clusters and requests no cell', async () => {
  const { api, placeService } = await setUpMap();
  expect((await loadView(placeService, COUNTRY_VIEW)).clusters).toEqual([CLUSTER]);
  expect(api.getRequests('GET /places')).toEqual([]);
});

test('a close view shows the places of its cells', async () => {
  const { placeService } = await setUpMap();
  const { cellIds } = await loadView(placeService, STREET_VIEW);
  expect(placeService.listCellPlaces(cellIds)).toMatchObject([{ name: 'Cloth Hall' }]);
});

test('wide views share one request', async () => {
  const { api, placeService } = await setUpMap();
  await loadView(placeService, COUNTRY_VIEW);
  await loadView(placeService, { ...COUNTRY_VIEW, bounds: [19, 49.5, 21, 51], zoom: 7.5 });
  expect(api.getRequests('GET /places/clusters')).toHaveLength(1);
});

test('the category filter applies to clusters', async () => {
  const { api, placeService } = await setUpMap();
  await loadView(placeService, { ...COUNTRY_VIEW, categories: ['nature', 'city'] });
  expect(api.getRequests('GET /places/clusters')[0].query.categories).toBe('nature,city');
});

test.each([5, 9])('stored clusters serve zoom %d offline', async (zoom) => {
  const setup = await setUpMap();
  await loadView(setup.placeService, COUNTRY_VIEW);
  const view = await loadView(await restartOffline(setup), { ...COUNTRY_VIEW, zoom });
  expect(view).toMatchObject({ isComplete: true, clusters: [CLUSTER] });
});

test('without stored clusters, a wide view shows the stored cells offline', async () => {
  const setup = await setUpMap();
  const { cellIds } = await loadView(setup.placeService, STREET_VIEW);
  expect(await loadView(await restartOffline(setup), COUNTRY_VIEW)).toEqual({
    isComplete: false,
    cellIds,
  });
});

test('a view outside Poland requests nothing', async () => {
  const { api, placeService } = await setUpMap();
  await loadView(placeService, { ...STREET_VIEW, bounds: [2.3, 48.8, 2.4, 48.9] });
  expect(api.getRequests('GET /places')).toEqual([]);
});
