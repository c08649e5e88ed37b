import type { StoreApi } from 'zustand/vanilla';
import type { BoundingBox, LatLon } from '@/platform';
import type { Place } from '@/shared/api';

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

export interface PlaceState {
  /** Increases whenever the loaded places change. */
  revision: number;
}

/** Queries are synchronous and cover the loaded published places and the user's pending places. */
export interface PlaceService {
  store: StoreApi<PlaceState>;
  restoreState(): Promise<void>;
  getCellIds(bounds: BoundingBox): CellId[];
  /** Loads stored cells into memory without using the network. */
  restoreCells(cellIds: CellId[]): Promise<CellLoadResult>;
  /** `restoreCells`, then fetches missing and stale cells. A network failure does not reject. */
  refreshCells(
    cellIds: CellId[],
    options?: { maxAgeMs?: number; signal?: AbortSignal },
  ): Promise<CellLoadResult>;
  listCellPlaces(cellIds: CellId[]): Place[];
  findPlace(placeId: string): Place | undefined;
  /** Looks in memory, then in storage, then on the server. Null if the place is not available. */
  loadPlace(placeId: string, point?: LatLon): Promise<Place | null>;
  /** Nearest first. */
  findPlacesWithin(center: LatLon, radiusM: number): NearbyPlace[];
  findNearestPlace(
    center: LatLon,
    maxDistanceM: number,
    predicate: (place: Place) => boolean,
  ): NearbyPlace | undefined;
  /** Writes a place returned by the server into the cache, or removes it if it is unpublished. */
  applyPlaceUpdate(place: Place): Promise<void>;
  deleteAccountData(accountId: string): Promise<void>;
}
