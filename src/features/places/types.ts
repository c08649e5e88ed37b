import type { StoreApi } from 'zustand/vanilla';
import type { BoundingBox, LatLon } from '@/platform';
import type { SyncAttemptResult, SyncItem } from '@/features/sync';
import type { Place, PlaceCategory, PlaceCluster } from '@/shared/api';

export interface NearbyPlace {
  place: Place;
  distanceM: number;
}

/** Identifies one cell of the fixed grid by which places are requested and cached. */
export type CellId = string;

export interface CellLoadResult {
  /** Cells that are neither stored nor obtainable from the server now. */
  missingCellIds: CellId[];
}

export interface CellRefreshOptions {
  /** Without it, a cell is stale after 15 minutes and after each launch. */
  maxAgeMs?: number;
  signal?: AbortSignal;
}

export interface ClusterQuery {
  bounds: BoundingBox;
  zoom: number;
  /** Empty means every category. */
  categories: readonly PlaceCategory[];
}

export interface DraftPhoto {
  /** The media id, which stays the same across retries. */
  id: string;
  /** Null for the photo that is already queued with the place. */
  uri: string | null;
}

export interface PlaceDraft extends Pick<
  Place,
  'id' | 'name' | 'description' | 'address' | 'category' | 'language' | 'lat' | 'lon'
> {
  photo: DraftPhoto | null;
  isDuplicateConfirmed: boolean;
}

export interface UnsentSubmission extends Pick<SyncItem, 'status' | 'errorCode'> {
  photo: { id: string; filePath: string } | null;
}

export interface OwnPlace {
  place: Place;
  /** Null once the server has the place. */
  submission: UnsentSubmission | null;
}

export interface PlaceState {
  /** Increases whenever the loaded places change. */
  revision: number;
  /** False until the first cell or cluster list has been downloaded. */
  hasCachedPlaces: boolean;
  /** The current account's places of every status, newest first. */
  ownPlaces: OwnPlace[];
}

/** Queries are synchronous and cover the loaded published places and the user's pending places. */
export interface PlaceService {
  store: StoreApi<PlaceState>;
  restoreState(): Promise<void>;
  getCellIds(bounds: BoundingBox): CellId[];
  /** Loads stored cells into memory without using the network. */
  restoreCells(cellIds: CellId[]): Promise<CellLoadResult>;
  /**
   * `restoreCells`, then fetches missing and stale cells. A network failure does not reject.
   * On a full disk it loads the cells into memory and rejects with `StorageFullError`.
   */
  refreshCells(cellIds: CellId[], options?: CellRefreshOptions): Promise<CellLoadResult>;
  listCellPlaces(cellIds: CellId[]): Place[];
  findPlace(placeId: string): Place | undefined;
  /** Looks in memory, then in storage, then on the server. Null if the place is not available. */
  loadPlace(placeId: string, point?: LatLon): Promise<Place | null>;
  /** Asks the server and updates the cache. Null if it is withdrawn; rejects without an answer. */
  refreshPlace(placeId: string): Promise<Place | null>;
  /** Loads every stored cell into memory, for a lookup that the server cannot answer. */
  restoreAllCells(): Promise<CellId[]>;
  /** Nearest first. */
  findPlacesWithin(center: LatLon, radiusM: number): NearbyPlace[];
  findNearestPlace(
    center: LatLon,
    maxDistanceM: number,
    predicate: (place: Place) => boolean,
  ): NearbyPlace | undefined;
  /** Published places in memory whose name matches, best match first. */
  searchLoadedPlaces(query: string, near: LatLon | null): Place[];
  /** The server's matches merged with `searchLoadedPlaces`. Rejects without an answer. */
  searchPlaces(query: string, near: LatLon | null, signal?: AbortSignal): Promise<Place[]>;
  /** The stored clusters of the whole country, or null if they were never downloaded. */
  restoreClusters(categories: readonly PlaceCategory[]): Promise<PlaceCluster[] | null>;
  /** Rejects without an answer. */
  fetchClusters(query: ClusterQuery): Promise<PlaceCluster[]>;
  /** Never rejects for a network failure. Empty when nothing is known about `point`. */
  suggestAddress(point: LatLon): Promise<string>;
  /** Rejects without an answer. Does nothing for a guest. */
  refreshOwnPlaces(): Promise<void>;
  /** Queues the draft and awaits the first attempt. A refused draft stays in the queue. */
  submitPlace(draft: PlaceDraft): Promise<SyncAttemptResult>;
  /** Writes a place returned by the server into the cache, or removes it if it is unpublished. */
  applyPlaceUpdate(place: Place): Promise<void>;
  deleteAccountData(accountId: string): Promise<void>;
}
