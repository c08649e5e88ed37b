import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import type { PlaceService } from '@/features/places';
import type { RouteService } from '@/features/routes';
import type { SettingsService } from '@/features/settings';
import type { LatLon } from '@/platform';
import { ApiError, selectAccountId, type Route } from '@/shared/api';
import type { CoreServices } from '@/shared/services/coreServices';
import { logRejection } from '@/shared/utils/errors';
import type {
  Download,
  DownloadEstimate,
  DownloadService,
  DownloadState,
  DownloadTarget,
} from '../types';
import { createDownloadRepository } from './download.repository';
import { shouldRestartDownload } from './downloadMaintenance';
import { createDownloadPlanner, measureProgress } from './downloadPlan';
import { getMaxCellAgeMs } from './downloadRun';
import { createDownloadRunner, type DownloadRequest } from './downloadRunner';
import { getAreaDownloadId, getDownloadId, toDownloadSource } from './downloadSource';
import { getRouteId, isOutdated } from './downloadStatus';
import { createDownloadStorage } from './downloadStorage';
import { createLookAhead } from './lookAhead';

interface DownloadDependencies extends CoreServices {
  settingsService: SettingsService;
  placeService: PlaceService;
  routeService: Pick<RouteService, 'findRoute'>;
}

export function createDownloadService(dependencies: DownloadDependencies): DownloadService {
  const { adapters, sessionStore, mediaCache, settingsService, placeService, routeService } =
    dependencies;
  const { appStateMonitor, clock, networkMonitor } = adapters;
  const store = createStore<DownloadState>(() => ({ downloads: {} }));
  const repository = createDownloadRepository(adapters.fileStore, publishDownloads);
  const storage = createDownloadStorage(dependencies, repository);
  const runner = createDownloadRunner({ ...dependencies, repository, storage });
  const runExclusively = pLimit(1);

  function publishDownloads(): void {
    const currentAccountId = selectAccountId(sessionStore.getState());
    const entries = repository
      .listAllDownloads()
      .filter(({ accountId }) => accountId === null || accountId === currentAccountId)
      .map((download) => [download.id, download] as const);
    store.setState({ downloads: Object.fromEntries(entries) });
  }

  function createRequest(target: DownloadTarget, isMeteredAllowed = false): DownloadRequest {
    return {
      id: getDownloadId(target),
      source: toDownloadSource(target),
      accountId:
        target.kind === 'route' ? target.route.ownerId : selectAccountId(sessionStore.getState()),
      language: settingsService.store.getState().language,
      isMeteredAllowed,
    };
  }

  function findRoute(download: Download): Route | undefined {
    const routeId = getRouteId(download);
    return routeId === null ? undefined : routeService.findRoute(routeId);
  }

  /** Uses the current language, and the current version of the route if it still exists. */
  function restartDownload(download: Download, isMeteredAllowed = false): Promise<void> {
    const route = findRoute(download);
    if (route) return runner.startRun(createRequest({ kind: 'route', route }, isMeteredAllowed));
    const { language } = settingsService.store.getState();
    return runner.startRun({ ...download, language, isMeteredAllowed });
  }

  async function restartIfDue(download: Download | undefined): Promise<void> {
    if (!download || !networkMonitor.isOnline() || appStateMonitor.isHeadless()) return;
    const { language } = settingsService.store.getState();
    const conditions = {
      nowMs: clock.getTimeMs(),
      isMetered: networkMonitor.isMetered(),
      isOutdated: isOutdated(download, language, findRoute(download)),
    };
    if (shouldRestartDownload(download, conditions)) await restartDownload(download);
  }

  function restartDueDownloads(): void {
    const ids = Object.keys(store.getState().downloads);
    logRejection(
      'Restarting downloads',
      runExclusively.map(ids, (id) => restartIfDue(store.getState().downloads[id])),
    );
  }

  async function cacheArea(center: LatLon): Promise<boolean> {
    const id = getAreaDownloadId('lookAhead', center);
    const request = createRequest({ kind: 'area', center });
    await runner.startRun({ ...request, id, source: { kind: 'lookAhead', center } });
    return repository.findDownload(id)?.status === 'complete';
  }

  async function estimateDownload(target: DownloadTarget): Promise<DownloadEstimate> {
    const request = createRequest(target);
    const planner = createDownloadPlanner(placeService, request);
    const maxAgeMs = getMaxCellAgeMs(request.source);
    const { missingCellIds } = await placeService.refreshCells(planner.allCellIds, { maxAgeMs });
    if (missingCellIds.length > 0) throw new ApiError({ code: 'network_unreachable' });
    const plan = planner.createPlan();
    const packSizes = repository.findDownload(request.id)?.sizeBytesByPackName ?? {};
    return {
      ...measureProgress(plan, mediaCache, packSizes),
      placeCount: plan.placeCount,
      mapSizeBytes: measureProgress({ ...plan, files: [] }, mediaCache, packSizes).estimatedBytes,
    };
  }

  sessionStore.subscribe(publishDownloads);
  networkMonitor.addListener(restartDueDownloads);
  appStateMonitor.addListener(() => {
    if (appStateMonitor.isForeground()) restartDueDownloads();
  });
  settingsService.store.subscribe((settings, previousSettings) => {
    if (settings.language !== previousSettings.language) restartDueDownloads();
  });

  return {
    store,
    estimateDownload,
    cancelDownload: runner.cancelDownload,
    removeDownload: runner.removeDownload,
    measureSizeBytes: storage.measureSizeBytes,
    loadAhead: createLookAhead({ adapters, placeService, cacheArea }),
    startDownload: (target, options) =>
      runner.startRun(createRequest(target, options?.isMeteredAllowed)),

    async resumeDownload(downloadId, options) {
      const download = repository.findDownload(downloadId);
      if (download) await restartDownload(download, options?.isMeteredAllowed);
    },

    async restoreState() {
      await repository.restoreDownloads();
      restartDueDownloads();
    },

    async deleteAccountData(accountId) {
      for (const download of repository.listAllDownloads()) {
        if (download.accountId === accountId) await runner.removeDownload(download.id);
      }
    },
  };
}
