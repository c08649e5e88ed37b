import type { StoreApi } from 'zustand/vanilla';
import type { LatLon } from '@/platform';
import type { Language, Route } from '@/shared/api';
import type { NamedLine } from '@/shared/navigation/screenParams';

export type DownloadTarget =
  | { kind: 'route'; route: Route }
  | { kind: 'line'; line: NamedLine }
  | { kind: 'area'; center: LatLon };

/** What is stored of a target, so that its download can resume after a restart. */
export type DownloadSource =
  | {
      kind: 'line';
      /** Null for a line that is not a saved route. */
      routeId: string | null;
      /** Changes with the route's stops or line. */
      revision: string;
      name: string;
      translations: Partial<Record<Language, { name: string }>>;
      polyline: string;
      stops: (LatLon & { id: string })[];
      coverPath: string | null;
    }
  /** A `lookAhead` is an area around a moving rider, with the nearest clips only and no map. */
  | { kind: 'area' | 'lookAhead'; center: LatLon };

export interface DownloadProgress {
  downloadedBytes: number;
  /** Exact for cached files, estimated for the others. */
  estimatedBytes: number;
  cachedClipCount: number;
  clipCount: number;
}

export interface DownloadEstimate extends DownloadProgress {
  placeCount: number;
  mapSizeBytes: number;
}

export interface Download extends DownloadProgress {
  id: string;
  source: DownloadSource;
  /** The only account that sees the download. Null when it holds nothing personal. */
  accountId: string | null;
  /** The language of the clips. */
  language: Language;
  startedAtMs: number;
  isMeteredAllowed: boolean;
  /** `awaitingConsent`: the download is large and the connection is metered. */
  status: 'planning' | 'awaitingConsent' | 'downloading' | 'complete' | 'interrupted';
  interruption: 'offline' | 'storageFull' | 'cancelled' | 'failed' | null;
  /** The target's places are cached, so a tour has at least their texts. */
  arePlacesCached: boolean;
  /** The stops and their audio are cached, so the tour may start while the rest continues. */
  areStopsCached: boolean;
  /** Files that stay in the media cache for as long as the download exists. */
  mediaPaths: string[];
  /** Every map pack that was started. An incomplete one has a null size. */
  sizeBytesByPackName: Record<string, number | null>;
}

export interface DownloadState {
  /** The downloads that the current account or guest sees, by id. */
  downloads: Partial<Record<string, Download>>;
}

export interface DownloadService {
  store: StoreApi<DownloadState>;
  restoreState(): Promise<void>;
  /** Starts, resumes or refreshes a download. Never rejects: the outcome is in the store. */
  startDownload(target: DownloadTarget, options?: { isMeteredAllowed?: boolean }): Promise<void>;
  /** `startDownload` for a download that exists already. */
  resumeDownload(downloadId: string, options?: { isMeteredAllowed?: boolean }): Promise<void>;
  cancelDownload(downloadId: string): void;
  /** Loads the target's places to calculate its size. Rejects with `ApiError` if it cannot. */
  estimateDownload(target: DownloadTarget): Promise<DownloadEstimate>;
  /** Keeps the files that another download uses. */
  removeDownload(downloadId: string): Promise<void>;
  /** A file that several of the downloads use counts once. */
  measureSizeBytes(downloads: readonly Download[]): number;
  /**
   * Call on every tour fix; the cost is constant. It keeps the places around `position` in memory
   * and, with a connection, caches them and their audio. Awaits storage but never the network.
   */
  loadAhead(position: LatLon): Promise<void>;
  deleteAccountData(accountId: string): Promise<void>;
}
