import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { readdirSync } from 'node:fs';
import { getAdapter } from 'axios';
import { measureDistanceM, measureBearingDeg, measureLineLengthM, movePoint } from '@/shared/geo';
import { createLineIndex } from '@/shared/geo/lineIndex';
import { mapConsecutivePairs } from '@/shared/utils/arrays';
import { startServices } from '@test/createTestServices';
import { startDevServer } from '@test/devServer';
import { getSampleDataPath, readSampleData } from '@test/sampleData';
import { createStandInAdapters } from '../../../../dev/standIns/createStandInAdapters';
import { restartProcess } from '../../../../dev/standIns/restartProcess';
import { createPickedFile } from '../../../../dev/standIns/standInDialogs';
import { parseGpx } from './gpx/parseGpx';
import { findPlacesAlongLine, listCorridorCellIds } from './placesAlongLine';
import { createImportedRoute, readGpxLines, selectStops } from './routeImport';

const STAGE_FILE_NAMES = readdirSync(getSampleDataPath('eurovelo')).filter((name) =>
  name.endsWith('.gpx'),
);
const SPEED_M_PER_S = 5;
const FIX_SPACING_M = 25;

let server;
let services;

beforeAll(async () => {
  server = await startDevServer();
  const [{ name }] = await server.queryDatabase('SELECT current_database() AS name');
  const databaseUrl = Object.assign(new URL(process.env.DATABASE_URL), { pathname: name }).href;
  execFileSync(
    process.execPath,
    ['server/src/cli/importPlaces.ts', getSampleDataPath('places/places.geojson')],
    {
      env: { ...process.env, DATABASE_URL: databaseUrl },
      stdio: 'ignore',
    },
  );
  services = await startServices(
    createStandInAdapters({ apiUrl: server.apiUrl, httpAdapter: getAdapter('http') }),
  );
  services.sessionStore.setState(await server.signIn());
});
afterAll(() => server.stopServer());

function readStagePoints(fileName) {
  return parseGpx(readSampleData(`eurovelo/${fileName}`)).tracks[0].segments.flat();
}

async function openStage(fileName) {
  const { placeService } = services;
  const [line] = await readGpxLines(
    createPickedFile(fileName, readSampleData(`eurovelo/${fileName}`)),
  );
  const cellIds = listCorridorCellIds(line.points, placeService);
  await placeService.refreshCells(cellIds);
  return {
    line,
    places: findPlacesAlongLine(
      createLineIndex(line.points),
      placeService.listCellPlaces(cellIds),
      80,
    ),
  };
}

async function saveStage(line, selectedPlaces) {
  const fields = { id: randomUUID(), name: line.name, mode: 'bike', language: 'en' };
  const { routeId, attempt } = await services.routeService.saveRoute(
    createImportedRoute(fields, line, selectedPlaces),
  );
  expect(attempt).toEqual({ status: 'synced' });
  return services.routeService.findRoute(routeId);
}

async function rideLine({ clock, locationProvider }, points) {
  for (const [start, end] of mapConsecutivePairs(points, (...pair) => pair)) {
    const lengthM = measureDistanceM(start, end);
    for (let distanceM = 0; distanceM < lengthM; distanceM += FIX_SPACING_M) {
      await locationProvider.emitFix(movePoint(start, distanceM, measureBearingDeg(start, end)));
      await clock.advanceTime(
        (1000 * Math.min(FIX_SPACING_M, lengthM - distanceM)) / SPEED_M_PER_S,
      );
    }
  }
}

test.each(STAGE_FILE_NAMES)('%s keeps its length within 1%', async (fileName) => {
  const { line, places } = await openStage(fileName);
  // A stage with fewer than two places becomes the line of a Free Ride.
  const distanceM =
    places.length < 2 ? line.lengthM : (await saveStage(line, places.slice(0, 50))).distanceM;

  expect(Math.abs(distanceM / measureLineLengthM(readStagePoints(fileName)) - 1)).toBeLessThan(
    0.01,
  );
});

test('an imported stage downloads, then plays every stop after a restart in airplane mode', async () => {
  const fileName = 'ev10-055-gdansk-poland-gdynia.gpx';
  const { line, places } = await openStage(fileName);
  const route = await saveStage(line, selectStops(places));
  await services.downloadService.startDownload({ kind: 'route', route });
  const adapters = restartProcess(services.adapters);
  adapters.networkMonitor.setOnline(false);
  const { tourController } = await startServices(adapters);

  await tourController.startTour({ kind: 'route', route });
  await rideLine(adapters, readStagePoints(fileName));

  expect(tourController.store.getState().tour.stopStatuses).toEqual(
    route.stops.map(() => 'played'),
  );
});
