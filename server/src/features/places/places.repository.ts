import type { BoundingBox, Coordinates } from '../../geo/coordinates.ts';
import type { TimeCursor } from '../../http/pagination.ts';
import type { CellRange } from './clusterGrid.ts';
import type { Place, PlaceCategory, PlaceCluster } from './places.schema.ts';

export interface NameQuery {
  /** Folded words. Each must start a word of the place's search text. */
  terms: string[];
  near: Coordinates | null;
}

export type PositionCursor = Pick<Place, 'lat' | 'lon' | 'id'>;

/** Queries that see published places only. */
export interface PublishedPlaceQueries {
  /** Returns a value that changes whenever the result of any of these queries may have. */
  getCatalogVersion(): Promise<string>;
  /** Sorted by lat, lon and id. */
  listPublished(bbox: BoundingBox, after: PositionCursor | null, limit: number): Promise<Place[]>;
  /** Returns one cluster per cell that holds places of these categories. */
  listClusters(cells: CellRange, categories: PlaceCategory[]): Promise<PlaceCluster[]>;
  /**
   * Returns unsorted matches. Where they are very many it may return a subset, which favours
   * those near query.near and those whose name starts with the terms.
   */
  findPublishedByName(query: NameQuery): Promise<Place[]>;
}

export interface PlaceRepository extends PublishedPlaceQueries {
  /** Counts the creator's pending places and inserts in one atomic step. */
  insertPendingPlace(
    place: Place,
    maxPendingCount: number,
  ): Promise<'inserted' | 'id_exists' | 'limit_reached'>;
  /** Skips places whose id exists, and returns the ids of the others. */
  insertPlaces(places: Place[]): Promise<string[]>;
  /** Stores all but createdBy. Returns false if the stored updatedAt is not the expected one. */
  updatePlace(place: Place, expectedUpdatedAt: string): Promise<boolean>;
  rejectPendingByCreator(
    userId: string,
    changes: Pick<Place, 'rejectReason' | 'updatedAt'>,
  ): Promise<void>;
  /** Deletes a user's unpublished places and anonymises the published ones. */
  eraseCreator(userId: string): Promise<void>;
  findByIds(ids: string[]): Promise<Place[]>;
  findByMediaPaths(paths: string[]): Promise<Place[]>;
  /** Returns, once each, the places of any status in any of the boxes. */
  findInBoundingBoxes(boxes: BoundingBox[]): Promise<Place[]>;
  /** Newest first. */
  listByCreator(userId: string, after: TimeCursor | null, limit: number): Promise<Place[]>;
  /** Oldest first. */
  listPending(after: TimeCursor | null, limit: number): Promise<Place[]>;
}
