import { StorageFullError } from '@/platform';
import { logError, logRejection } from '@/shared/utils/errors';
import type { Download } from '../types';
import { runDownload, type RunDependencies } from './downloadRun';

export type DownloadRequest = Pick<
  Download,
  'id' | 'source' | 'accountId' | 'language' | 'isMeteredAllowed'
>;

/** Orders the runs and the removal of each download. Only `removeDownload` can reject. */
interface DownloadRunner {
  /** Replaces a run of the same download that is in progress. */
  startRun(request: DownloadRequest): Promise<void>;
  cancelDownload(id: string): void;
  removeDownload(id: string): Promise<void>;
}

const EMPTY_DOWNLOAD = {
  downloadedBytes: 0,
  estimatedBytes: 0,
  cachedClipCount: 0,
  clipCount: 0,
  mediaPaths: [],
  sizeBytesByPackName: {},
};

export function createDownloadRunner(dependencies: RunDependencies): DownloadRunner {
  const { adapters, repository, storage } = dependencies;
  const taskById = new Map<string, { controller: AbortController; completion: Promise<void> }>();

  /** Aborts the download's current task, and starts `runTask` when that has settled. */
  function replaceTask(id: string, runTask: (signal: AbortSignal) => Promise<void>): Promise<void> {
    const previousTask = taskById.get(id);
    previousTask?.controller.abort();
    const controller = new AbortController();
    const completion = Promise.allSettled([previousTask?.completion])
      .then(() => runTask(controller.signal))
      .finally(() => {
        if (taskById.get(id)?.controller === controller) taskById.delete(id);
      });
    taskById.set(id, { controller, completion });
    return completion;
  }

  async function resolveFinalState(
    download: Download,
    signal: AbortSignal,
  ): Promise<Partial<Download>> {
    const earlierKeys = storage.listCachedKeys(download);
    try {
      const outcome = await runDownload(dependencies, download, signal);
      if (outcome !== 'incomplete') return { status: outcome, isMeteredAllowed: false };
    } catch (error) {
      if (error instanceof StorageFullError) {
        await storage.freeSpaceForTracks(download.id, earlierKeys);
        const downloadedBytes = storage.measureSizeBytes([
          repository.findDownload(download.id) ?? download,
        ]);
        return {
          status: 'interrupted',
          interruption: 'storageFull',
          areStopsCached: false,
          downloadedBytes,
        };
      }
      logError(`Downloading id=${download.id}`, error);
    }
    const interruption = adapters.networkMonitor.isOnline() ? 'failed' : 'offline';
    return { status: 'interrupted', interruption };
  }

  function removeDownload(id: string): Promise<void> {
    return replaceTask(id, async (signal) => {
      await storage.retainOnly(id, [], []);
      if (!signal.aborted) await repository.deleteDownload(id);
    });
  }

  async function completeRun(download: Download): Promise<void> {
    await replaceTask(download.id, async (signal) => {
      const finalState = await resolveFinalState(download, signal);
      if (!signal.aborted) repository.updateDownload(download.id, finalState);
      await repository.persistDownload(download.id);
    });
    for (const { id } of storage.listExcessAreas()) await removeDownload(id);
  }

  return {
    removeDownload,

    async startRun(request) {
      const previousDownload = repository.findDownload(request.id);
      const download: Download = {
        ...(previousDownload ?? EMPTY_DOWNLOAD),
        ...request,
        isMeteredAllowed: request.isMeteredAllowed || previousDownload?.isMeteredAllowed === true,
        startedAtMs: adapters.clock.getTimeMs(),
        status: 'planning',
        interruption: null,
        arePlacesCached: false,
        areStopsCached: false,
      };
      repository.putDownload(download);
      await completeRun(download).catch((error: unknown) => {
        // The outcome is in the store even when a full disk prevents storing it.
        if (!(error instanceof StorageFullError))
          logError(`Storing download id=${request.id}`, error);
      });
    },

    cancelDownload(id) {
      if (repository.findDownload(id)?.status === 'complete') return;
      repository.updateDownload(id, {
        status: 'interrupted',
        interruption: 'cancelled',
        isMeteredAllowed: false,
      });
      logRejection(
        `Cancelling download id=${id}`,
        replaceTask(id, () => repository.persistDownload(id)),
      );
    },
  };
}
