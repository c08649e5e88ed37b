import { measureDistanceM } from '../../geo/coordinates.ts';
import { listFoldedNames } from './placeNames.ts';
import type { NameQuery } from './places.repository.ts';
import type { Place } from './places.schema.ts';

/** Sorts names that start with the query first, then by distance if `near` is set, then by length. */
export function rankSearchResults(places: Place[], { terms, near }: NameQuery): Place[] {
  const phrase = terms.join(' ');
  return places
    .map((place) => ({
      place,
      isPrefixMatch: listFoldedNames(place).some((name) => name.startsWith(phrase)),
      distanceM: near ? measureDistanceM(near, place) : 0,
    }))
    .sort(
      (first, second) =>
        Number(second.isPrefixMatch) - Number(first.isPrefixMatch) ||
        first.distanceM - second.distanceM ||
        first.place.name.length - second.place.name.length,
    )
    .map(({ place }) => place);
}
