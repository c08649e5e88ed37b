import {
  OfflineManager,
  type OfflinePack,
  type OfflinePackStatus,
} from '@maplibre/maplibre-react-native';
import type { MapPackRequest, OfflineMapStore } from './OfflineMapStore';

function ignoreEvent(): void {}

/** MapLibre generates a pack's id, so the caller's name is kept in its metadata. */
async function findOrCreatePack({
  name,
  styleUrl,
  bounds,
  minZoom,
  maxZoom,
}: MapPackRequest): Promise<OfflinePack> {
  const packs = await OfflineManager.getPacks();
  const options = { mapStyle: styleUrl, bounds, minZoom, maxZoom, metadata: { name } };
  return (
    packs.find(({ metadata }) => metadata.name === name) ??
    OfflineManager.createPack(options, ignoreEvent, ignoreEvent)
  );
}

function waitForCompletion(
  pack: OfflinePack,
  { name, signal, onProgress }: MapPackRequest,
): Promise<number> {
  return new Promise((resolve, reject) => {
    function rejectDownload(reason: string): void {
      reject(new Error(`Download of map pack name=${name} ended: ${reason}`));
    }

    function handleStatus({ state, percentage, completedResourceSize }: OfflinePackStatus): void {
      // Android computes NaN until the number of resources is known.
      onProgress((percentage || 0) / 100);
      if (state === 'complete') resolve(completedResourceSize);
    }

    if (signal.aborted) return rejectDownload('aborted');
    signal.addEventListener('abort', () => rejectDownload('aborted'));
    OfflineManager.addListener(
      pack.id,
      (_pack, status) => handleStatus(status),
      (_pack, error) => rejectDownload(error.message),
    )
      .then(() => pack.resume())
      // A pack that is already complete emits no progress event.
      .then(() => pack.status())
      .then(handleStatus)
      .catch(reject);
  });
}

export const deviceOfflineMapStore: OfflineMapStore = {
  async downloadPack(request) {
    const pack = await findOrCreatePack(request);
    try {
      return await waitForCompletion(pack, request);
    } catch (error) {
      await pack.pause();
      throw error;
    } finally {
      OfflineManager.removeListener(pack.id);
    }
  },

  async deletePacks(namePrefix) {
    for (const { id, metadata } of await OfflineManager.getPacks()) {
      if (String(metadata.name).startsWith(namePrefix)) await OfflineManager.deletePack(id);
    }
  },
};
