import * as fc from 'fast-check';
import { signIn } from '@test/createTestServices';
import { createDownloadApp, FILE_SIZE_BYTES } from '@test/offline/createDownloadApp';
import {
  createCorruptTextArbitrary,
  launchWithFiles,
  readFixtureFiles,
} from '@test/offline/storedFiles';
import { createProfile, MAIN_SQUARE } from '@test/records';
import { movePoint } from '@/shared/geo';
import { flushPromises } from '../../../../dev/standIns/simulatedClock';

const AREA = { kind: 'area', center: MAIN_SQUARE };
const PACK_SIZE_BYTES = 500_000;
const profile = createProfile();
let app, downloadService;

beforeEach(async () => {
  app = await createDownloadApp({ profile });
  ({ downloadService } = app);
  await downloadService.startDownload(app.target);
});

afterEach(() => jest.restoreAllMocks());

function getDownloads(service = downloadService) {
  return Object.values(service.store.getState().downloads);
}

describe('a day after the download', () => {
  async function reopenAppNextDay() {
    app.adapters.appStateMonitor.setForeground(false);
    await app.adapters.clock.advanceTime(24 * 3_600_000);
    app.adapters.appStateMonitor.setForeground(true);
    await flushPromises();
  }

  function replaceClip() {
    const place = app.catalog.find(({ name }) => name === 'near');
    Object.assign(place, { audioPath: 'new.m4a', updatedAt: '2027-01-02T10:00:00.000Z' });
  }

  test("replaces a clip with the curator's new recording", async () => {
    replaceClip();

    await reopenAppNextDay();

    expect(app.getCachedPaths()).toContain('new.m4a');
    expect(app.getCachedPaths()).not.toContain('near.m4a');
  });

  test('removes a withdrawn place and its clip', async () => {
    const place = app.catalog.pop();

    await reopenAppNextDay();

    expect(app.services.placeService.findPlace(place.id)).toBeUndefined();
    expect(app.getCachedPaths()).not.toContain(place.audioPath);
  });

  test('does not refresh on mobile data', async () => {
    app.adapters.networkMonitor.setMetered(true);
    replaceClip();

    await reopenAppNextDay();

    expect(app.getRequestedPaths()).not.toContain('new.m4a');
  });
});

describe('removal', () => {
  test('deletes the files, the map packs and the record', async () => {
    await downloadService.removeDownload(app.getDownload().id);

    expect(await app.adapters.fileStore.listFiles('media')).toEqual([]);
    expect(await app.adapters.fileStore.listFiles('downloads')).toEqual([]);
    expect(app.adapters.offlineMapStore.packs.size).toBe(0);
  });

  test('keeps the files that another download uses', async () => {
    await downloadService.startDownload(AREA);

    await downloadService.removeDownload(app.getDownload().id);

    expect(app.getCachedPaths()).toEqual(['first-stop.m4a', 'second-stop.m4a', 'near.m4a']);
  });

  test("hides an account's areas from another account", async () => {
    await downloadService.startDownload(AREA);

    await signIn(app, createProfile());

    expect(getDownloads()).toEqual([app.getDownload()]);
  });

  test("deletes a deleted account's areas and keeps curated routes", async () => {
    await downloadService.startDownload(AREA);

    await downloadService.deleteAccountData(profile.id);

    expect(getDownloads()).toEqual([app.getDownload()]);
  });
});

describe('storage', () => {
  async function downloadAreas(areaCount) {
    for (let index = 0; index < areaCount; index += 1) {
      await app.adapters.clock.advanceTime(1000);
      await downloadService.startDownload({
        kind: 'area',
        center: movePoint(MAIN_SQUARE, index * 5000, 0),
      });
    }
  }

  test('counts a shared file once', async () => {
    await downloadService.startDownload(AREA);

    expect(downloadService.measureSizeBytes(getDownloads())).toBe(
      6 * FILE_SIZE_BYTES + 2 * PACK_SIZE_BYTES,
    );
  });

  test('requests a file once when two downloads need it at the same time', async () => {
    const otherApp = await createDownloadApp();

    await Promise.all(
      [otherApp.target, AREA].map((target) => otherApp.downloadService.startDownload(target)),
    );

    expect(otherApp.getRequestedPaths()).toHaveLength(6);
  });

  test('evicts the oldest of 41 areas, and no route', async () => {
    await downloadAreas(41);

    expect(app.getDownload(AREA)).toBeUndefined();
    expect(app.getDownload().status).toBe('complete');
    expect(getDownloads()).toHaveLength(41);
  });

  test('evicts the oldest area when the areas exceed 200 MB', async () => {
    jest.spyOn(app.adapters.offlineMapStore, 'downloadPack').mockResolvedValue(80_000_000);

    await downloadAreas(3);

    expect(app.getDownload(AREA)).toBeUndefined();
    expect(getDownloads()).toHaveLength(3);
  });
});

describe('stored files', () => {
  const fixtures = readFixtureFiles('offline');
  const areaPath = 'downloads/area-50.06-19.94.json';

  test('opens downloads of format version 1', async () => {
    const services = await launchWithFiles(fixtures);

    expect(getDownloads(services.downloadService)).toMatchObject([
      { source: { name: 'Droga Królewska' }, status: 'complete' },
      { source: { kind: 'area' }, status: 'interrupted' },
    ]);
  });

  test('restores the other downloads when one is corrupt', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    await fc.assert(
      fc.asyncProperty(createCorruptTextArbitrary(fixtures[areaPath]), async (text) => {
        const services = await launchWithFiles({ ...fixtures, [areaPath]: text });

        expect(getDownloads(services.downloadService)).toMatchObject([{ status: 'complete' }]);
      }),
      { seed: 1, numRuns: 50 },
    );
  });
});
