import { OfflineManager } from '@maplibre/maplibre-react-native';
import { flushPromises } from '../../../dev/standIns/simulatedClock';
import { deviceOfflineMapStore as mapStore } from './deviceOfflineMapStore';

jest.mock('@maplibre/maplibre-react-native', () => ({
  OfflineManager: {
    addListener: jest.fn(async () => {}),
    createPack: jest.fn(),
    deletePack: jest.fn(),
    getPacks: jest.fn(),
    removeListener: jest.fn(),
  },
}));

const COMPLETE = { state: 'complete', percentage: 100, completedResourceSize: 2048 };
const AREA = { bounds: [19.9, 50, 20, 50.1], minZoom: 8, maxZoom: 14 };
const STYLE_URL = 'https://example.test/map/style.json';

function createPack(name, status = { state: 'active', percentage: NaN }) {
  return {
    id: `id-${name}`,
    metadata: { name },
    status: async () => status,
    resume: jest.fn(),
    pause: jest.fn(),
  };
}

async function startDownload(existingPacks = []) {
  const pack = createPack('route/1');
  const controller = new AbortController();
  const onProgress = jest.fn();
  OfflineManager.getPacks.mockResolvedValue(existingPacks);
  OfflineManager.createPack.mockResolvedValue(pack);
  const download = mapStore.downloadPack({
    ...AREA,
    name: 'route/1',
    styleUrl: STYLE_URL,
    signal: controller.signal,
    onProgress,
  });
  await flushPromises();
  const [, emitStatus, emitError] = OfflineManager.addListener.mock.lastCall;
  return { download, pack, controller, onProgress, emitStatus, emitError };
}

beforeEach(() => jest.clearAllMocks());

it('creates a pack with explicit zoom levels and its name', async () => {
  await startDownload();
  expect(OfflineManager.createPack.mock.lastCall[0]).toEqual({
    ...AREA,
    mapStyle: STYLE_URL,
    metadata: { name: 'route/1' },
  });
});

it('reports progress and resolves to the size on completion', async () => {
  const { download, pack, emitStatus, onProgress } = await startDownload();
  emitStatus(pack, COMPLETE);
  expect(await download).toBe(2048);
  expect(onProgress.mock.calls).toEqual([[0], [1]]);
});

it('reuses a complete pack', async () => {
  const { download } = await startDownload([createPack('route/1', COMPLETE)]);
  expect(await download).toBe(2048);
  expect(OfflineManager.createPack).not.toHaveBeenCalled();
});

it('pauses the pack on abort', async () => {
  const { download, pack, controller } = await startDownload();
  controller.abort();
  await expect(download).rejects.toThrow('aborted');
  expect(pack.pause).toHaveBeenCalled();
});

it('rejects on a download error', async () => {
  const { download, pack, emitError } = await startDownload();
  emitError(pack, { message: 'Connection lost' });
  await expect(download).rejects.toThrow('Connection lost');
});

it('deletes only the packs with the prefix', async () => {
  OfflineManager.getPacks.mockResolvedValue([createPack('route/1'), createPack('area/1')]);
  await mapStore.deletePacks('route/');
  expect(OfflineManager.deletePack.mock.calls).toEqual([['id-route/1']]);
});
