import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useRouteService } from '@/features/routes/ui';
import { useLanguage } from '@/shared/i18n/useLanguage';
import { getDownloadId } from '../services/downloadSource';
import { getRouteId, isOutdated, listDownloads } from '../services/downloadStatus';
import type { Download, DownloadState, DownloadTarget } from '../types';
import { useDownloadService } from './useDownloadService';

/** Most recently started first. */
export function useDownloads(): Download[] {
  return useStore(useDownloadService().store, useShallow(listDownloads));
}

/** Undefined until a download of this version of the target, in the user's language, has started. */
export function useDownload(target: DownloadTarget | null): Download | undefined {
  const language = useLanguage();
  const id = useMemo(() => target && getDownloadId(target), [target]);
  const download = useStore(useDownloadService().store, ({ downloads }) =>
    id === null ? undefined : downloads[id],
  );
  const route = target?.kind === 'route' ? target.route : undefined;
  return download && !isOutdated(download, language, route) ? download : undefined;
}

/** The routes whose current version is completely downloaded. */
export function useDownloadedRouteIds(): string[] {
  const language = useLanguage();
  const routeService = useRouteService();
  // An edit makes a route's download outdated.
  useStore(routeService.store);

  function selectRouteIds(state: DownloadState): string[] {
    return listDownloads(state).flatMap((download) => {
      const routeId = getRouteId(download);
      if (routeId === null || download.status !== 'complete') return [];
      return isOutdated(download, language, routeService.findRoute(routeId)) ? [] : routeId;
    });
  }

  return useStore(useDownloadService().store, useShallow(selectRouteIds));
}
