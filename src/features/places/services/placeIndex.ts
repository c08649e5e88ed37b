import { around } from 'geokdbush';
import KDBush from 'kdbush';
import type { BoundingBox, LatLon } from '@/platform';
import type { Place } from '@/shared/api';
import { createBounds, measureDistanceM } from '@/shared/geo';
import type { CellId, NearbyPlace, PlaceService } from '../types';
import { countCells, getCellId, getCellIds } from './cellGrid';

// Smaller than the library's default, because most queries return at most a few places.
const TREE_NODE_SIZE = 8;

interface IndexedCell {
  places: Place[];
  tree: KDBush;
}

/** The published places in memory. Each cell has its own tree, so a load rebuilds only that one. */
export interface PlaceIndex extends Pick<PlaceService, 'findPlace' | 'findNearestPlace'> {
  setCellPlaces(cellId: CellId, places: Place[]): void;
  getCellPlaces(cellId: CellId): Place[];
  listPlaces(): Place[];
  findPlacesInBounds(bounds: BoundingBox): Place[];
}

function createTree(places: Place[]): KDBush {
  const tree = new KDBush(places.length, TREE_NODE_SIZE);
  for (const { lon, lat } of places) tree.add(lon, lat);
  return tree.finish();
}

export function toNearbyPlace(center: LatLon, place: Place): NearbyPlace {
  return { place, distanceM: measureDistanceM(center, place) };
}

export function createPlaceIndex(): PlaceIndex {
  const cells = new Map<CellId, IndexedCell>();
  const placeById = new Map<string, Place>();

  /** A place that a curator moved stays in its former cell until that cell is refreshed. */
  function isNewestVersion(place: Place): boolean {
    return placeById.get(place.id) === place;
  }

  function listCells(bounds: BoundingBox): IndexedCell[] {
    if (countCells(bounds) > cells.size) return [...cells.values()];
    return getCellIds(bounds).flatMap((cellId) => cells.get(cellId) ?? []);
  }

  return {
    findPlace: (placeId) => placeById.get(placeId),
    getCellPlaces: (cellId) => cells.get(cellId)?.places.filter(isNewestVersion) ?? [],
    listPlaces: () => [...placeById.values()],

    setCellPlaces(cellId, places) {
      for (const place of cells.get(cellId)?.places ?? []) {
        if (isNewestVersion(place)) placeById.delete(place.id);
      }
      for (const place of places) {
        const otherVersion = placeById.get(place.id);
        if (!otherVersion || otherVersion.updatedAt <= place.updatedAt)
          placeById.set(place.id, place);
      }
      if (places.length > 0) cells.set(cellId, { places, tree: createTree(places) });
      else cells.delete(cellId);
    },

    findPlacesInBounds: (bounds) =>
      listCells(bounds)
        .flatMap(({ places, tree }) => tree.range(...bounds).map((index) => places[index] as Place))
        .filter(isNewestVersion),

    findNearestPlace(center, maxDistanceM, predicate) {
      let nearest: NearbyPlace | undefined;
      const getRadiusM = (): number => nearest?.distanceM ?? maxDistanceM;

      function searchCell({ places, tree }: IndexedCell): void {
        const [nearestIndex] = around(
          tree,
          center.lon,
          center.lat,
          1,
          getRadiusM() / 1000,
          (index) => {
            const place = places[index] as Place;
            return isNewestVersion(place) && predicate(place);
          },
        );
        if (nearestIndex !== undefined)
          nearest = toNearbyPlace(center, places[nearestIndex] as Place);
      }

      // A match in the centre's own cell shrinks the radius, which usually excludes all other cells.
      const centerCell = cells.get(getCellId(center));
      if (centerCell) searchCell(centerCell);
      for (const cell of listCells(createBounds([center], getRadiusM()))) {
        if (cell !== centerCell) searchCell(cell);
      }
      return nearest;
    },
  };
}
