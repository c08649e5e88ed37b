import { execFile } from 'node:child_process';
import { resolve } from 'node:path';
import { promisify } from 'node:util';
import { gunzipSync } from 'node:zlib';
import axios from 'axios';
import { createBounds, POLAND_BOUNDS } from '@/shared/geo';
import { createTestServices } from '@test/createTestServices';
import { startDevServer } from '@test/devServer';
import { MAIN_SQUARE } from '@test/records';
import { getSampleDataPath } from '@test/sampleData';
import { loadViewport } from './viewport.service';

const MAX_VIEW_SIZE_BYTES = 300_000;
const LARGE_PHONE = { widthDp: 440, heightDp: 956 };
const ZOOMS = [4.5, 7.99, 8, 9, 9.99, 10, 12, 17];

let server;

beforeAll(async () => {
  server = await startDevServer();
  const [{ name }] = await server.queryDatabase('SELECT current_database() AS name');
  const databaseUrl = Object.assign(new URL(process.env.DATABASE_URL), { pathname: name });
  await promisify(execFile)(
    process.execPath,
    [resolve('server/src/cli/importPlaces.ts'), getSampleDataPath('places/places.geojson')],
    { env: { ...process.env, DATABASE_URL: databaseUrl.href } },
  );
});

afterAll(() => server?.stopServer());

function getViewBounds({ lat, lon }, zoom) {
  const degreesPerDp = 360 / 512 / 2 ** zoom;
  const lonMargin = (LARGE_PHONE.widthDp / 2) * degreesPerDp;
  const latMargin = (LARGE_PHONE.heightDp / 2) * degreesPerDp * Math.cos((lat * Math.PI) / 180);
  return [lon - lonMargin, lat - latMargin, lon + lonMargin, lat + latMargin];
}

/** Loads a view, and the Nearby list at its centre, into an empty cache. */
async function measureView(center, zoom, bounds = getViewBounds(center, zoom)) {
  let sizeBytes = 0;
  let content;
  async function httpAdapter(config) {
    const response = await axios.getAdapter('http')({
      ...config,
      decompress: false,
      responseType: 'arraybuffer',
    });
    sizeBytes += response.data.byteLength;
    return { ...response, data: gunzipSync(response.data).toString() };
  }
  const { services } = await createTestServices({
    adapterOverrides: { apiUrl: server.apiUrl, httpAdapter },
  });
  const { placeService } = services;
  const publishContent = (nextContent) => (content = nextContent);
  const isComplete = await loadViewport(
    placeService,
    { bounds, zoom, categories: [] },
    { publishContent },
  );
  await placeService.refreshCells(placeService.getCellIds(createBounds([center], 5000)));
  const placeCount =
    content.clusters?.reduce((sum, cluster) => sum + cluster.placeCount, 0) ??
    placeService.listCellPlaces(content.cellIds).length;
  return { isComplete, sizeBytes, placeCount };
}

test('the view of all Poland counts every published place', async () => {
  const [{ count }] = await server.queryDatabase(
    "SELECT count(*)::int FROM places WHERE status = 'published'",
  );
  expect(count).toBeGreaterThan(10_000);
  expect((await measureView(MAIN_SQUARE, 4.5, POLAND_BOUNDS)).placeCount).toBe(count);
});

describe.each([
  ['Kraków', MAIN_SQUARE],
  ['Warsaw', { lat: 52.25, lon: 21 }],
])('a view of %s', (_cityName, center) => {
  test.each(ZOOMS)('downloads at most 300 kB at zoom %d', async (zoom) => {
    const { isComplete, sizeBytes, placeCount } = await measureView(center, zoom);
    expect(isComplete).toBe(true);
    expect(placeCount).toBeGreaterThan(100);
    expect(sizeBytes).toBeLessThanOrEqual(MAX_VIEW_SIZE_BYTES);
  });
});
