import type { Download } from '@/features/offline';

/**
 * `partial`: the tour can start while the download continues.
 * `noPlaces`: nothing is cached or obtainable, so the tour would only record.
 */
export type StartReadiness = 'ready' | 'partial' | 'waiting' | 'noPlaces';

/** `download` is undefined while a Free Ride has no position to download around. */
export function getStartReadiness(download: Download | undefined): StartReadiness {
  if (!download) return 'partial';
  if (download.status === 'planning' || download.status === 'downloading') {
    return download.areStopsCached ? 'partial' : 'waiting';
  }
  return download.arePlacesCached ? 'ready' : 'noPlaces';
}
