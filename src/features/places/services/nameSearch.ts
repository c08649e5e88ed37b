import type { LatLon } from '@/platform';
import type { Place } from '@/shared/api';
import { measureDistanceM } from '@/shared/geo';
import { foldText } from '@/shared/utils/text';

const MAX_RESULT_COUNT = 30;

// Folding is slow on Hermes, and a search runs on every keystroke.
const foldedNamesByPlace = new WeakMap<Place, string[]>();

function foldName(name: string): string {
  return foldText(name)
    .replace(/['’]/g, '')
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();
}

function getFoldedNames(place: Place): string[] {
  let foldedNames = foldedNamesByPlace.get(place);
  if (!foldedNames) {
    foldedNames = [place, ...Object.values(place.translations)].map(({ name }) => foldName(name));
    foldedNamesByPlace.set(place, foldedNames);
  }
  return foldedNames;
}

/** Places with a name, in either language, that contains every word of `query`. */
export function filterByName(places: Place[], query: string): Place[] {
  const phrase = foldName(query);
  if (!phrase) return [];
  const terms = phrase.split(' ');
  return places.filter((place) =>
    getFoldedNames(place).some((name) => terms.every((term) => name.includes(term))),
  );
}

/** Exact names first, then names that start with `query`, then the rest; each group by distance. */
export function rankMatches(places: Place[], query: string, near: LatLon | null): Place[] {
  const phrase = foldName(query);
  const getNameRank = (name: string): number =>
    Number(name !== phrase) + Number(!name.startsWith(phrase));
  return places
    .map((place) => ({
      place,
      rank: Math.min(...getFoldedNames(place).map(getNameRank)),
      distanceM: near ? measureDistanceM(near, place) : 0,
    }))
    .sort((first, second) => first.rank - second.rank || first.distanceM - second.distanceM)
    .slice(0, MAX_RESULT_COUNT)
    .map(({ place }) => place);
}
