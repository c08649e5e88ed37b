import type { LatLon } from '@/platform';
import type { Place, PlaceCategory } from '@/shared/api';
import { createBounds, isWithinBounds } from '@/shared/geo';
import type { NearbyPlace, OwnPlace, PlaceService } from '../types';
import { getCellId } from './cellGrid';
import { toNearbyPlace, type PlaceIndex } from './placeIndex';

/** The own places that appear on the map and play in a Free Ride before they are published. */
export function selectPendingPlaces(ownPlaces: OwnPlace[]): Place[] {
  return ownPlaces
    .filter(
      ({ place, submission }) => place.status === 'pending' && submission?.status !== 'failed',
    )
    .map(({ place }) => place);
}

/** An empty filter matches every category. */
export function matchesCategories(place: Place, categories: readonly PlaceCategory[]): boolean {
  return categories.length === 0 || categories.includes(place.category);
}

function sortWithinRadius(places: Place[], center: LatLon, radiusM: number): NearbyPlace[] {
  return places
    .map((place) => toNearbyPlace(center, place))
    .filter(({ distanceM }) => distanceM <= radiusM)
    .sort((first, second) => first.distanceM - second.distanceM);
}

/** Adds the user's pending places to the index's results. They are few, so they are scanned. */
export function createPlaceQueries(
  index: PlaceIndex,
  getPendingPlaces: () => Place[],
): Pick<PlaceService, 'listCellPlaces' | 'findPlacesWithin' | 'findNearestPlace'> {
  /** A cell can deliver an approved place before the own places are refreshed. */
  function filterPendingPlaces(predicate: (place: Place) => boolean): Place[] {
    return getPendingPlaces().filter((place) => !index.findPlace(place.id) && predicate(place));
  }

  return {
    listCellPlaces: (cellIds) => [
      ...cellIds.flatMap(index.getCellPlaces),
      ...filterPendingPlaces((place) => cellIds.includes(getCellId(place))),
    ],

    findPlacesWithin(center, radiusM) {
      const bounds = createBounds([center], radiusM);
      const pendingPlaces = filterPendingPlaces((place) => isWithinBounds(place, bounds));
      return sortWithinRadius(
        index.findPlacesInBounds(bounds).concat(pendingPlaces),
        center,
        radiusM,
      );
    },

    findNearestPlace(center, maxDistanceM, predicate) {
      const published = index.findNearestPlace(center, maxDistanceM, predicate);
      const radiusM = published?.distanceM ?? maxDistanceM;
      return sortWithinRadius(filterPendingPlaces(predicate), center, radiusM)[0] ?? published;
    },
  };
}
