import { startServices } from '@test/createTestServices';
import { createErrorReply } from '@test/mockApi';
import { createDownloadApp } from '@test/offline/createDownloadApp';
import { MAIN_SQUARE } from '@test/records';
import { movePoint } from '@/shared/geo';
import { restartProcess } from '../../../../dev/standIns/restartProcess';
import { flushPromises } from '../../../../dev/standIns/simulatedClock';

let app;

beforeEach(async () => {
  app = await createDownloadApp();
});

async function reportPosition(distanceNorthM) {
  await app.downloadService.loadAhead(movePoint(MAIN_SQUARE, distanceNorthM, 0));
  await flushPromises();
}

test('caches the clips of places before the rider reaches them', async () => {
  await reportPosition(0);
  await reportPosition(12_500);

  expect(app.getCachedPaths()).toEqual(expect.arrayContaining(['far.m4a', 'outside.m4a']));
});

test('does no work for a fix within 3 km of the last load', async () => {
  await reportPosition(0);
  const restoreCells = jest.spyOn(app.services.placeService, 'restoreCells');

  await reportPosition(2900);

  expect(restoreCells).not.toHaveBeenCalled();
});

test('does not wait for the network', async () => {
  app.api.setReply('GET /places', () => new Promise(() => undefined));

  await expect(app.downloadService.loadAhead(MAIN_SQUARE)).resolves.toBeUndefined();
});

test('loads stored places into memory while offline', async () => {
  await reportPosition(0);
  app.adapters.networkMonitor.setOnline(false);
  const { downloadService, placeService } = await startServices(restartProcess(app.adapters));

  await downloadService.loadAhead(MAIN_SQUARE);

  expect(placeService.findPlacesWithin(MAIN_SQUARE, 6000)).toHaveLength(3);
});

test('caches on the first fix after the connection returns', async () => {
  app.adapters.networkMonitor.setOnline(false);
  await reportPosition(0);
  app.adapters.networkMonitor.setOnline(true);

  await reportPosition(10);

  expect(app.getCachedPaths()).toContain('near.m4a');
});

test('repeats a failed load after two minutes', async () => {
  app.interceptFile(
    'near.m4a',
    jest.fn().mockReturnValueOnce(createErrorReply(503, 'service_unavailable')),
  );
  await reportPosition(0);
  await app.adapters.clock.advanceTime(120_000);

  await reportPosition(600);

  expect(app.getCachedPaths()).toContain('near.m4a');
});
