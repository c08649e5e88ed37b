import type { Language, Route } from '@/shared/api';
import type { Download, DownloadState } from '../types';
import { getRouteRevision } from './downloadSource';

export function listDownloads({ downloads }: DownloadState): Download[] {
  return Object.values(downloads).filter((download) => download !== undefined);
}

export function isRunning({ status }: Download): boolean {
  return status === 'planning' || status === 'downloading';
}

export function getCompletedPercent({ downloadedBytes, estimatedBytes }: Download): number {
  return estimatedBytes === 0 ? 0 : Math.floor((100 * downloadedBytes) / estimatedBytes);
}

export function getRouteId({ source }: Download): string | null {
  return source.kind === 'line' ? source.routeId : null;
}

/** True when the user's language, or the stops or line of `route`, changed after the download. */
export function isOutdated(download: Download, language: Language, route?: Route): boolean {
  const { source } = download;
  if (download.language !== language) return true;
  return (
    route !== undefined && source.kind === 'line' && source.revision !== getRouteRevision(route)
  );
}
