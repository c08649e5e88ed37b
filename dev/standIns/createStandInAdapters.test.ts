import { once } from 'node:events';
import { createServer } from 'node:http';
import { text as readStreamText } from 'node:stream/consumers';
import { create as createAxios, getAdapter } from 'axios';
import { StorageFullError } from '@/platform';
import { createStandInAdapters } from './createStandInAdapters';
import { restartProcess } from './restartProcess';

const POINT = { lat: 50.06, lon: 19.94 };
const CLIP = { kind: 'uri', uri: 'file:///documents/media/clip.m4a' };

async function startTracking({ locationProvider }) {
  const listener = jest.fn();
  locationProvider.setTrackingListener(listener);
  await locationProvider.startTracking({ isBackgroundAllowed: true });
  return listener;
}

describe('frozen timers', () => {
  it('defers a timeout until timers run again', async () => {
    const { clock } = createStandInAdapters();
    const callback = jest.fn();
    clock.startTimeout(callback, 1000);
    clock.setTimersFrozen(true);
    await clock.advanceTime(5000);
    expect(callback).not.toHaveBeenCalled();

    clock.setTimersFrozen(false);
    await clock.advanceTime(0);
    expect(callback).toHaveBeenCalledTimes(1);
  });

  it('still delivers playback events', async () => {
    const { clock, audioPlayer } = createStandInAdapters();
    const listener = jest.fn();
    clock.setTimersFrozen(true);
    audioPlayer.createPlayback(CLIP, listener).play();
    await clock.advanceTime(30_000);
    expect(listener).toHaveBeenLastCalledWith({ type: 'finished' });
  });
});

it('holds audio focus after a clip finishes, until its release', async () => {
  const { clock, audioPlayer } = createStandInAdapters();
  const playback = audioPlayer.createPlayback(CLIP, jest.fn());
  playback.play();
  await clock.advanceTime(60_000);
  expect(audioPlayer.isAudioFocusHeld()).toBe(true);

  playback.release();
  expect(audioPlayer.isAudioFocusHeld()).toBe(false);
});

it('delivers no fix to a locked phone without background permission', async () => {
  const adapters = createStandInAdapters();
  const listener = await startTracking(adapters);
  adapters.locationProvider.setAccess({ background: 'denied' });
  adapters.appStateMonitor.setForeground(false);
  await adapters.locationProvider.emitFix(POINT);
  expect(listener).not.toHaveBeenCalled();
});

it('batches, duplicates and reverses fixes on request', async () => {
  const adapters = createStandInAdapters();
  const { locationProvider } = adapters;
  const listener = await startTracking(adapters);
  locationProvider.setDeliveryFaults({ batchSize: 2, hasDuplicates: true, isReversed: true });
  await locationProvider.emitFix({ ...POINT, timeMs: 1 });
  await locationProvider.emitFix({ ...POINT, timeMs: 2 });
  const batches = listener.mock.calls.map(([fixes]) => fixes.map(({ timeMs }) => timeMs));
  expect(batches).toEqual([[2, 1, 2, 1]]);
});

it('leaves a file unchanged when the disk is full', async () => {
  const { fileStore } = createStandInAdapters();
  await fileStore.appendText('track', 'first');
  fileStore.setDiskFull(true);
  await expect(fileStore.appendText('track', 'second')).rejects.toThrow(StorageFullError);
  expect(await fileStore.readText('track')).toBe('first');
});

it('keeps only the writes made before a process kill', async () => {
  const killed = createStandInAdapters();
  await killed.fileStore.appendText('track', 'before');
  const restarted = restartProcess(killed);
  await killed.fileStore.appendText('track', 'after');
  expect(await restarted.fileStore.readText('track')).toBe('before');
});

describe('with a real server', () => {
  const server = createServer(async (request, response) => {
    response.end(`Wawel ${await readStreamText(request)}`);
  });
  const getUrl = () => `http://127.0.0.1:${server.address().port}`;
  const createAdapters = () => createStandInAdapters({ httpAdapter: getAdapter('http') });

  beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
  afterAll(() => once(server.close(), 'close'));

  it('downloads a file', async () => {
    const { fileStore } = createAdapters();
    await fileStore.downloadFile({ url: getUrl(), path: 'media/clip' });
    expect(await fileStore.listFiles('media')).toEqual([{ name: 'clip', sizeBytes: 6 }]);
  });

  it('uploads a file', async () => {
    const { fileStore, httpAdapter } = createAdapters();
    await fileStore.writeText('track', 'Kraków');
    const body = new FormData();
    body.append('file', await fileStore.createUploadPart('track', 'text/plain'));
    const response = await createAxios({ adapter: httpAdapter }).post(getUrl(), body);
    expect(response.data).toContain('Kraków');
  });

  it('fails a download while offline', async () => {
    const { fileStore, networkMonitor } = createAdapters();
    networkMonitor.setOnline(false);
    const download = fileStore.downloadFile({ url: getUrl(), path: 'media/clip' });
    await expect(download).rejects.toMatchObject({ code: 'ERR_NETWORK' });
  });
});
