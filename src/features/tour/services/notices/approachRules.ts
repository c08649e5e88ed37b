import type { NearbyPlace } from '@/features/places';
import type { LatLon } from '@/platform';
import type { Announcement } from '../../types';
import { getDirectionDeg } from '../course';

export const APPROACH_RADIUS_M = 500;
export const MIN_SILENCE_MS = 60_000;
const MAX_SILENCE_MS = 5 * 60_000;
/** Each full group of this many candidates adds `MIN_SILENCE_MS` to the required silence. */
const BACKOFF_PLACE_COUNT = 10;
/** At 90° the rider is level with the place and no longer closes on it. */
const MAX_CLOSING_ANGLE_DEG = 88;
const MAX_AHEAD_ANGLE_DEG = 30;
const MAX_AHEAD_OFFSET_M = 80;

export interface ApproachedPlace extends NearbyPlace {
  side: Announcement['side'];
}

export function getRequiredSilenceMs(candidateCount: number): number {
  return Math.min(
    MAX_SILENCE_MS,
    MIN_SILENCE_MS * (1 + Math.floor(candidateCount / BACKOFF_PLACE_COUNT)),
  );
}

/** A distant place at a small angle can still be well off the road, so the offset counts too. */
function getSide(directionDeg: number, distanceM: number): Announcement['side'] {
  const angleDeg = Math.abs(directionDeg);
  const offsetM = distanceM * Math.sin((angleDeg * Math.PI) / 180);
  if (angleDeg <= MAX_AHEAD_ANGLE_DEG && offsetM <= MAX_AHEAD_OFFSET_M) return 'ahead';
  return directionDeg < 0 ? 'left' : 'right';
}

/** The nearest candidate that the rider is closing on. One with a description is preferred. */
export function selectApproachedPlace(
  candidates: readonly NearbyPlace[],
  position: LatLon,
  headingDeg: number,
): ApproachedPlace | undefined {
  const closingPlaces = candidates
    .map((candidate) => ({
      ...candidate,
      directionDeg: getDirectionDeg(position, headingDeg, candidate.place),
    }))
    .filter(({ directionDeg }) => Math.abs(directionDeg) <= MAX_CLOSING_ANGLE_DEG)
    .sort((first, second) => first.distanceM - second.distanceM);
  const selected = closingPlaces.find(({ place }) => place.description !== '') ?? closingPlaces[0];
  if (!selected) return undefined;
  const { place, distanceM, directionDeg } = selected;
  return { place, distanceM, side: getSide(directionDeg, distanceM) };
}
