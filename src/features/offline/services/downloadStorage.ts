import type { CoreServices } from '@/shared/services/coreServices';
import type { Download } from '../types';
import type { DownloadRepository } from './download.repository';
import { isRunning } from './downloadStatus';

const MAX_AREA_COUNT = 40;
const MAX_AREA_SIZE_BYTES = 200_000_000;
/** Room for several days of tracks. */
const TRACK_RESERVE_BYTES = 10_000_000;

/** Owns the media files and map packs that downloads refer to. */
export interface DownloadStorage {
  cacheFile(path: string, signal: AbortSignal): Promise<void>;
  measureSizeBytes(downloads: readonly Download[]): number;
  /** Deletes the download's other packs, and its other files unless another download uses them. */
  retainOnly(id: string, mediaPaths: string[], packNames: string[]): Promise<void>;
  /** The paths of the download's cached files and the names of its complete packs. */
  listCachedKeys(download: Download): Set<string>;
  /** After a download has filled the disk, deletes its least important data except `keptKeys`. */
  freeSpaceForTracks(id: string, keptKeys: Set<string>): Promise<void>;
  /** The oldest Free Ride areas that exceed the storage limits. */
  listExcessAreas(): Download[];
}

export function createDownloadStorage(
  { adapters: { offlineMapStore }, mediaCache }: CoreServices,
  repository: DownloadRepository,
): DownloadStorage {
  const transferByPath = new Map<string, Promise<unknown>>();

  function measureSizeBytes(downloads: readonly Download[]): number {
    const mediaPaths = new Set(downloads.flatMap((download) => download.mediaPaths));
    return [
      ...[...mediaPaths].map(mediaCache.getCachedSizeBytes),
      ...downloads.flatMap((download) => Object.values(download.sizeBytesByPackName)),
    ].reduce<number>((totalBytes, sizeBytes) => totalBytes + (sizeBytes ?? 0), 0);
  }

  function listUnsharedCachedPaths({ id, mediaPaths }: Download): string[] {
    const otherDownloads = repository.listAllDownloads().filter((download) => download.id !== id);
    const sharedPaths = new Set(otherDownloads.flatMap((download) => download.mediaPaths));
    return mediaPaths.filter(
      (path) => !sharedPaths.has(path) && mediaCache.getCachedSizeBytes(path) !== undefined,
    );
  }

  async function deletePack(id: string, name: string): Promise<void> {
    const sizeBytesByPackName = { ...repository.findDownload(id)?.sizeBytesByPackName };
    delete sizeBytesByPackName[name];
    await offlineMapStore.deletePacks(name);
    repository.updateDownload(id, { sizeBytesByPackName });
  }

  return {
    measureSizeBytes,

    async cacheFile(path, signal) {
      // Two overlapping downloads must not write one file at the same time.
      while (transferByPath.has(path)) await Promise.allSettled([transferByPath.get(path)]);
      const transfer = mediaCache
        .downloadMedia(path, signal)
        .finally(() => transferByPath.delete(path));
      transferByPath.set(path, transfer);
      await transfer;
    },

    async retainOnly(id, mediaPaths, packNames) {
      const download = repository.findDownload(id);
      if (!download) return;
      const retainedPaths = new Set(mediaPaths);
      repository.updateDownload(id, { mediaPaths });
      for (const path of listUnsharedCachedPaths(download)) {
        if (!retainedPaths.has(path)) await mediaCache.deleteMedia(path);
      }
      for (const name of Object.keys(download.sizeBytesByPackName)) {
        if (!packNames.includes(name)) await deletePack(id, name);
      }
    },

    listCachedKeys: ({ mediaPaths, sizeBytesByPackName }) =>
      new Set([
        ...mediaPaths.filter((path) => mediaCache.getCachedSizeBytes(path) !== undefined),
        ...Object.keys(sizeBytesByPackName).filter((name) => sizeBytesByPackName[name] !== null),
      ]),

    async freeSpaceForTracks(id, keptKeys) {
      const download = repository.findDownload(id);
      if (!download) return;
      let freedBytes = 0;
      for (const [name, sizeBytes] of Object.entries(download.sizeBytesByPackName).reverse()) {
        if (freedBytes >= TRACK_RESERVE_BYTES || keptKeys.has(name)) continue;
        freedBytes += sizeBytes ?? 0;
        await deletePack(id, name);
      }
      for (const path of listUnsharedCachedPaths(download).reverse()) {
        if (freedBytes >= TRACK_RESERVE_BYTES || keptKeys.has(path)) continue;
        freedBytes += mediaCache.getCachedSizeBytes(path) ?? 0;
        await mediaCache.deleteMedia(path);
      }
    },

    listExcessAreas() {
      const areas = repository.listAllDownloads().filter(({ source }) => source.kind !== 'line');
      let keptCount = Math.min(areas.length, MAX_AREA_COUNT);
      while (keptCount > 1 && measureSizeBytes(areas.slice(0, keptCount)) > MAX_AREA_SIZE_BYTES) {
        keptCount -= 1;
      }
      return areas.slice(keptCount).filter((area) => !isRunning(area));
    },
  };
}
