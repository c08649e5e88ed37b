import {
  isInBoundingBox,
  measureDistanceM,
  type BoundingBox,
  type Coordinates,
} from '../../geo/coordinates.ts';
import { ApiError } from '../../http/errors.ts';
import type { Profile } from '../accounts/accounts.schema.ts';
import { haveSimilarNames, type NamedPlace } from './placeNames.ts';
import type { Place } from './places.schema.ts';

export const COVERAGE_AREA: BoundingBox = { west: 14.1, south: 49.0, east: 24.2, north: 54.9 };
export const MAX_PENDING_PLACE_COUNT = 10;
export const DUPLICATE_RADIUS_M = 25;

export function assertInCoverageArea({ lat, lon }: Coordinates): void {
  if (isInBoundingBox({ lat, lon }, COVERAGE_AREA)) return;
  const { west, south, east, north } = COVERAGE_AREA;
  throw new ApiError(
    'outside_coverage_area',
    `lat=${lat}, lon=${lon} is outside the coverage area (lat ${south} to ${north}, lon ${west} to ${east})`,
  );
}

export function isPossibleDuplicate(
  first: NamedPlace & Coordinates,
  second: NamedPlace & Coordinates,
  radiusM: number,
): boolean {
  return measureDistanceM(first, second) <= radiusM && haveSimilarNames(first, second);
}

export function isPlaceVisibleTo(place: Place, caller: Profile | null): boolean {
  return place.status === 'published' || isCreatorOrCurator(place, caller);
}

/** Hides the creator from everyone but that user and curators. */
export function presentPlace(place: Place, caller: Profile | null): Place {
  return isCreatorOrCurator(place, caller) ? place : { ...place, createdBy: null };
}

export function listMediaPaths(place: Place): string[] {
  const translationAudioPaths = Object.values(place.translations).map((text) => text.audioPath);
  return [place.photoPath, place.audioPath, ...translationAudioPaths].filter(
    (path) => path !== null,
  );
}

function isCreatorOrCurator(place: Place, caller: Profile | null): boolean {
  return caller !== null && (caller.role === 'curator' || caller.id === place.createdBy);
}
