import type { StoreApi } from 'zustand/vanilla';
import type { LatLon } from '@/platform';
import type { Route } from '@/shared/api';
import type { NamedLine } from '@/shared/navigation/screenParams';

export type DownloadTarget =
  | { kind: 'route'; route: Route }
  | { kind: 'line'; line: NamedLine }
  | { kind: 'area'; center: LatLon };

export interface Download {
  id: string;
  /** `awaitingConsent`: the download is large and the connection is metered. */
  status: 'planning' | 'awaitingConsent' | 'downloading' | 'complete' | 'interrupted';
  interruption: 'offline' | 'storageFull' | 'cancelled' | 'failed' | null;
  /** The target's places are cached, so a tour has at least their texts. */
  arePlacesCached: boolean;
  /** The stops and their audio are cached, so the tour may start while the rest continues. */
  areStopsCached: boolean;
  downloadedBytes: number;
  estimatedBytes: number;
}

export interface DownloadState {
  downloads: Partial<Record<string, Download>>;
}

export interface DownloadService {
  store: StoreApi<DownloadState>;
  restoreState(): Promise<void>;
  getDownloadId(target: DownloadTarget): string;
  /** Starts, resumes or refreshes a download. Never rejects: the outcome is in the store. */
  startDownload(target: DownloadTarget, options?: { isMeteredAllowed?: boolean }): Promise<void>;
  cancelDownload(downloadId: string): void;
  /**
   * Call on every tour fix; the cost is constant. It keeps the places around `position` in memory
   * and, with a connection, caches them and their audio. Awaits storage but never the network.
   */
  loadAhead(position: LatLon): Promise<void>;
  deleteAccountData(accountId: string): Promise<void>;
}
