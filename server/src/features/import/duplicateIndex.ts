import { getBoundingBoxAround } from '../../geo/coordinates.ts';
import { formatTileKey, getContainingTile, getTileRange, listTiles } from '../map/tileGrid.ts';
import { DUPLICATE_RADIUS_M, isPossibleDuplicate } from '../places/placeRules.ts';
import type { Place } from '../places/places.schema.ts';

/** The places that one import has seen, stored or not, so that a dry run finds the same duplicates. */
export interface DuplicateIndex {
  addPlace(place: Place): void;
  hasId(id: string): boolean;
  findSimilarPlaces(place: Place): Place[];
}

/** Tiles at this zoom are about 100 m wide in Poland. */
const BUCKET_ZOOM = 18;

export function createDuplicateIndex(): DuplicateIndex {
  const ids = new Set<string>();
  const placesByTile = new Map<string, Place[]>();
  return {
    addPlace(place) {
      if (ids.has(place.id)) return;
      ids.add(place.id);
      const key = formatTileKey(getContainingTile(place, BUCKET_ZOOM));
      placesByTile.set(key, [...(placesByTile.get(key) ?? []), place]);
    },
    hasId: (id) => ids.has(id),
    findSimilarPlaces: (place) =>
      listTiles(getTileRange(getBoundingBoxAround(place, DUPLICATE_RADIUS_M), BUCKET_ZOOM))
        .flatMap((tile) => placesByTile.get(formatTileKey(tile)) ?? [])
        .filter((neighbor) => isPossibleDuplicate(neighbor, place, DUPLICATE_RADIUS_M)),
  };
}
