import { startServices } from '@test/createTestServices';
import { createErrorReply } from '@test/mockApi';
import { createDownloadApp, createNarratedPlace } from '@test/offline/createDownloadApp';
import { recordTrip } from '@test/offline/tracks';
import { MAIN_SQUARE } from '@test/records';
import { encodePolyline, isWithinBounds, movePoint } from '@/shared/geo';
import { restartProcess } from '../../../../dev/standIns/restartProcess';
import { flushPromises } from '../../../../dev/standIns/simulatedClock';

let app;

beforeEach(async () => {
  app = await createDownloadApp();
});

function downloadRoute(options) {
  return app.downloadService.startDownload(app.target, options);
}

/** Starts the route's download and holds back one file. The returned function releases it. */
async function startStalledDownload(fileName) {
  const response = Promise.withResolvers();
  app.interceptFile(fileName, () => response.promise);
  const completion = downloadRoute();
  await flushPromises();
  return () => {
    response.resolve();
    return completion;
  };
}

describe('content', () => {
  test('downloads the stops first, then clips within 20 km by distance', async () => {
    await downloadRoute();

    expect(app.getRequestedPaths()).toEqual([
      'first-stop.m4a',
      'second-stop.m4a',
      'first-stop.jpg',
      'cover.jpg',
      'near.m4a',
      'far.m4a',
    ]);
    expect(app.getDownload()).toMatchObject({ status: 'complete', cachedClipCount: 4 });
  });

  test("downloads the clip in the user's language", async () => {
    const translation = {
      name: 'Kopiec',
      description: 'Opis.',
      audioPath: 'polish.m4a',
      audioDurationS: 30,
    };
    app.catalog.push(
      createNarratedPlace('english', 1000, 0, { translations: { pl: translation } }),
    );
    await app.services.settingsService.updateSettings({ language: 'pl' });

    await downloadRoute();

    expect(app.getCachedPaths().filter((path) => path.endsWith('.m4a'))).toEqual(['polish.m4a']);
  });

  test('covers the corridor of a long diagonal line with map packs, not its bounding box', async () => {
    const end = { lat: 51, lon: 21.4 };
    const line = { name: 'Stage', mode: 'bike', polyline: encodePolyline([MAIN_SQUARE, end]) };
    const middle = { lat: (MAIN_SQUARE.lat + end.lat) / 2, lon: (MAIN_SQUARE.lon + end.lon) / 2 };

    await app.downloadService.startDownload({ kind: 'line', line });

    const packs = [...app.adapters.offlineMapStore.packs.values()];
    const isCovered = (point) => packs.some(({ bounds }) => isWithinBounds(point, bounds));
    expect([MAIN_SQUARE, middle, end].every(isCovered)).toBe(true);
    expect(isCovered(movePoint(middle, 15_000, 315))).toBe(false);
  });

  test('caches a 20 km box for a Free Ride', async () => {
    await app.downloadService.startDownload({ kind: 'area', center: MAIN_SQUARE });

    expect(app.getCachedPaths()).toEqual(['first-stop.m4a', 'second-stop.m4a', 'near.m4a']);
  });

  test('estimates the size without downloading a file', async () => {
    const estimate = await app.downloadService.estimateDownload(app.target);

    expect(estimate).toMatchObject({
      placeCount: 4,
      estimatedBytes: 1_460_000 + estimate.mapSizeBytes,
    });
    expect(app.getRequestedPaths()).toEqual([]);
  });
});

describe('readiness', () => {
  test('reports the stops as cached while the rest continues', async () => {
    await startStalledDownload('far.m4a');

    expect(app.getDownload()).toMatchObject({ status: 'downloading', areStopsCached: true });
  });

  test("does not report the stops as cached while a stop's clip is missing", async () => {
    await startStalledDownload('second-stop.m4a');

    expect(app.getDownload()).toMatchObject({ arePlacesCached: true, areStopsCached: false });
  });

  test('reports a downloaded route as ready while the server does not answer', async () => {
    await downloadRoute();
    await app.adapters.clock.advanceTime(3_600_000);
    app.api.setReply('GET /places', () => new Promise(() => undefined));

    void downloadRoute();
    await flushPromises();

    expect(app.getDownload().areStopsCached).toBe(true);
  });

  test('completes from the cache after a cold start in airplane mode', async () => {
    await downloadRoute();
    app.adapters.networkMonitor.setOnline(false);
    const { downloadService } = await startServices(restartProcess(app.adapters));

    await downloadService.startDownload(app.target);

    expect(Object.values(downloadService.store.getState().downloads)).toMatchObject([
      { status: 'complete' },
    ]);
  });

  test('reports an empty cache when offline', async () => {
    app.adapters.networkMonitor.setOnline(false);

    await downloadRoute();

    expect(app.getDownload()).toMatchObject({ interruption: 'offline', arePlacesCached: false });
  });
});

describe('on mobile data', () => {
  beforeEach(() => app.adapters.networkMonitor.setMetered(true));

  test('downloads up to 50 MB without asking', async () => {
    await downloadRoute();

    expect(app.getDownload().status).toBe('complete');
  });

  test("asks before any file when the stops' clips exceed the limit", async () => {
    app.catalog.at(-1).audioDurationS = 7000;

    await downloadRoute();

    expect(app.getDownload().status).toBe('awaitingConsent');
    expect(app.getRequestedPaths()).toEqual([]);
  });

  describe('with more than 50 MB', () => {
    beforeEach(async () => {
      app.catalog.push(createNarratedPlace('long', 1000, 0, { audioDurationS: 7000 }));
      await downloadRoute();
    });

    test("asks before downloading more than the stops' clips", () => {
      expect(app.getDownload()).toMatchObject({ status: 'awaitingConsent', areStopsCached: true });
      expect(app.getRequestedPaths()).toEqual(['first-stop.m4a', 'second-stop.m4a']);
    });

    test('continues when the user agrees', async () => {
      await downloadRoute({ isMeteredAllowed: true });

      expect(app.getDownload().status).toBe('complete');
    });

    test('continues by itself on Wi-Fi', async () => {
      app.adapters.networkMonitor.setMetered(false);
      await flushPromises();

      expect(app.getDownload().status).toBe('complete');
    });
  });
});

describe('interruptions', () => {
  test('downloads the other files when one fails', async () => {
    app.interceptFile('first-stop.m4a', () => createErrorReply(404, 'not_found'));

    await downloadRoute();

    expect(app.getDownload()).toMatchObject({ interruption: 'failed', cachedClipCount: 3 });
  });

  test('resumes on reconnect without repeating complete files', async () => {
    app.interceptFile(
      'far.m4a',
      jest.fn().mockImplementationOnce(() => app.adapters.networkMonitor.setOnline(false)),
    );
    await downloadRoute();

    app.adapters.networkMonitor.setOnline(true);
    await flushPromises();

    expect(app.getDownload().status).toBe('complete');
    expect(app.getRequestedPaths().filter((path) => path === 'first-stop.m4a')).toHaveLength(1);
  });

  test('resumes after a kill', async () => {
    await startStalledDownload('far.m4a');
    app.interceptFile('far.m4a', () => undefined);

    const { mediaCache } = await startServices(restartProcess(app.adapters));
    await flushPromises();

    expect(mediaCache.listCachedPaths()).toContain('far.m4a');
  });

  test('stays stopped after a cancellation, also on reconnect', async () => {
    const releaseFile = await startStalledDownload('second-stop.m4a');

    app.downloadService.cancelDownload(app.getDownload().id);
    await releaseFile();
    app.adapters.networkMonitor.setOnline(false);
    app.adapters.networkMonitor.setOnline(true);
    await flushPromises();

    expect(app.getDownload()).toMatchObject({ status: 'interrupted', interruption: 'cancelled' });
    expect(app.getRequestedPaths()).not.toContain('near.m4a');
  });

  test('frees its own files, and no trip, when it fills the disk', async () => {
    const trip = await recordTrip(app.services);
    app.interceptFile('far.m4a', () => app.adapters.fileStore.setDiskFull(true));

    await downloadRoute();

    expect(app.getDownload().interruption).toBe('storageFull');
    expect(app.getCachedPaths()).toEqual([]);
    expect(await app.services.tripService.loadTrack(trip.id)).toHaveLength(20);
  });

  test('keeps a downloaded route when a refresh finds the disk already full', async () => {
    await downloadRoute();
    await app.adapters.clock.advanceTime(3_600_000);
    app.adapters.fileStore.setDiskFull(true);

    await downloadRoute();

    expect(app.getCachedPaths()).toHaveLength(6);
    expect(app.adapters.offlineMapStore.packs.size).toBe(1);
  });
});
