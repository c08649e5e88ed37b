import pLimit from 'p-limit';
import type { CellLoadResult, PlaceService } from '@/features/places';
import { StorageFullError } from '@/platform';
import type { CoreServices } from '@/shared/services/coreServices';
import type { Download } from '../types';
import type { DownloadRepository } from './download.repository';
import {
  createDownloadPlanner,
  measureProgress,
  type DownloadPlan,
  type PlannedFile,
} from './downloadPlan';
import type { DownloadStorage } from './downloadStorage';
import type { MapPack } from './mapPacks';

const MAX_UNCONFIRMED_METERED_BYTES = 50_000_000;
/** Stop clips up to this size are fetched before the total is known, so the tour starts early. */
const MAX_UNPLANNED_METERED_BYTES = 10_000_000;
const MAX_CONCURRENT_FILE_COUNT = 3;
/** With a poor signal, each remaining file would otherwise wait for its own timeout. */
const MAX_CONSECUTIVE_FAILURE_COUNT = 6;

export interface RunDependencies extends CoreServices {
  placeService: PlaceService;
  repository: DownloadRepository;
  storage: DownloadStorage;
}

type RunOutcome = 'complete' | 'awaitingConsent' | 'incomplete';

/** A moving rider needs the same cells again every few minutes. */
export function getMaxCellAgeMs({ kind }: Download['source']): number {
  return kind === 'lookAhead' ? 3_600_000 : 60_000;
}

/** One pass over a download: places, files, then map packs. Whatever is cached is skipped. */
export async function runDownload(
  { adapters, mediaCache, mapStyleService, placeService, repository, storage }: RunDependencies,
  initialDownload: Download,
  signal: AbortSignal,
): Promise<RunOutcome> {
  const { networkMonitor, offlineMapStore } = adapters;
  const { id, source } = initialDownload;
  const planner = createDownloadPlanner(placeService, initialDownload);
  const cellOptions = { maxAgeMs: getMaxCellAgeMs(source), signal };
  let plan: DownloadPlan | null = null;
  let areStartCellsCached = false;
  let consecutiveFailureCount = 0;
  let storageError: StorageFullError | null = null;

  function getDownload(): Download {
    return repository.findDownload(id) ?? initialDownload;
  }

  function isCached({ path }: PlannedFile): boolean {
    return mediaCache.getCachedSizeBytes(path) !== undefined;
  }

  function isPackCached({ name }: MapPack): boolean {
    return typeof getDownload().sizeBytesByPackName[name] === 'number';
  }

  function isSizeLimited(): boolean {
    return (
      networkMonitor.isOnline() && networkMonitor.isMetered() && !getDownload().isMeteredAllowed
    );
  }

  function needsConsent(): boolean {
    if (!isSizeLimited()) return false;
    const { estimatedBytes, downloadedBytes } = getDownload();
    if (plan) return estimatedBytes - downloadedBytes > MAX_UNCONFIRMED_METERED_BYTES;
    const stopClipBytes = planner
      .listStopClips()
      .reduce((sum, clip) => sum + clip.estimatedBytes, 0);
    return stopClipBytes > MAX_UNPLANNED_METERED_BYTES;
  }

  function publishProgress(): void {
    repository.updateDownload(id, {
      ...(plan && measureProgress(plan, mediaCache, getDownload().sizeBytesByPackName)),
      // Without a connection, a tour runs on whatever part of the region is cached.
      arePlacesCached: areStartCellsCached || (plan?.placeCount ?? 0) > 0,
      areStopsCached: areStartCellsCached && planner.listStopClips().every(isCached),
    });
  }

  function publishStartCells({ missingCellIds }: CellLoadResult): void {
    areStartCellsCached = missingCellIds.length === 0;
    publishProgress();
  }

  async function attemptTransfer(transfer: () => Promise<void>): Promise<void> {
    if (signal.aborted || storageError || !networkMonitor.isOnline() || needsConsent()) return;
    if (consecutiveFailureCount >= MAX_CONSECUTIVE_FAILURE_COUNT) return;
    try {
      await transfer();
      consecutiveFailureCount = 0;
    } catch (error) {
      if (error instanceof StorageFullError) storageError = error;
      consecutiveFailureCount += 1;
    }
    publishProgress();
  }

  async function downloadFiles(files: PlannedFile[]): Promise<void> {
    const mediaPaths = new Set([...files.map(({ path }) => path), ...getDownload().mediaPaths]);
    repository.updateDownload(id, { mediaPaths: [...mediaPaths] });
    const missingFiles = files.filter((file) => !isCached(file));
    if (missingFiles.length === 0) return;
    // The paths are stored first, so that a kill leaves no file that nothing refers to.
    await repository.persistDownload(id);
    await pLimit(MAX_CONCURRENT_FILE_COUNT).map(missingFiles, ({ path }) =>
      attemptTransfer(() => storage.cacheFile(path, signal)),
    );
  }

  async function storePackSize(name: string, sizeBytes: number | null): Promise<void> {
    const sizeBytesByPackName = { ...getDownload().sizeBytesByPackName, [name]: sizeBytes };
    repository.updateDownload(id, { sizeBytesByPackName });
    await repository.persistDownload(id);
  }

  async function downloadPack({ estimatedBytes, ...pack }: MapPack): Promise<void> {
    await storePackSize(pack.name, null);
    const earlierBytes = getDownload().downloadedBytes;
    const sizeBytes = await offlineMapStore.downloadPack({
      ...pack,
      signal,
      styleUrl: mapStyleService.styleUrl,
      onProgress: (fraction) =>
        repository.updateDownload(id, {
          downloadedBytes: earlierBytes + fraction * estimatedBytes,
        }),
    });
    await storePackSize(pack.name, sizeBytes);
  }

  // Stored cells come first, so that a downloaded route is ready without any request.
  publishStartCells(await placeService.restoreCells(planner.startCellIds));
  publishStartCells(await placeService.refreshCells(planner.startCellIds, cellOptions));
  await downloadFiles(planner.listStopClips());

  const { missingCellIds } = await placeService.refreshCells(planner.allCellIds, cellOptions);
  if (signal.aborted) return 'incomplete';
  plan = planner.createPlan();
  publishStartCells(await placeService.restoreCells(planner.startCellIds));
  if (needsConsent()) return 'awaitingConsent';

  const { files, packs } = plan;
  if (!signal.aborted) repository.updateDownload(id, { status: 'downloading' });
  await downloadFiles(files);
  for (const pack of packs) {
    if (!isPackCached(pack)) await attemptTransfer(() => downloadPack(pack));
  }

  if (storageError) throw storageError;
  if (needsConsent()) return 'awaitingConsent';
  if (missingCellIds.length > 0 || !files.every(isCached) || !packs.every(isPackCached)) {
    return 'incomplete';
  }
  await storage.retainOnly(
    id,
    files.map(({ path }) => path),
    packs.map(({ name }) => name),
  );
  return 'complete';
}
