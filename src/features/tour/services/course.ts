import type { LatLon, LocationFix } from '@/platform';
import { measureBearingDeg, measureDistanceM, normalizeAngleDeg } from '@/shared/geo';
import { updateAnchor, type Anchor } from './recording/anchor';

const MIN_HEADING_STEP_M = 12;

/** Position and direction of travel, derived from fixes because a reported heading is unreliable. */
export interface Course {
  position: LocationFix;
  headingDeg: number | null;
  headingOrigin: LatLon;
  anchor: Anchor;
}

export function updateCourse(course: Course | null, position: LocationFix): Course {
  const anchor = updateAnchor(course?.anchor ?? null, position);
  const { headingOrigin = position, headingDeg = null } = course ?? {};
  if (
    measureDistanceM(headingOrigin, position) < Math.max(MIN_HEADING_STEP_M, position.accuracyM)
  ) {
    return { position, anchor, headingOrigin, headingDeg };
  }
  return {
    position,
    anchor,
    headingOrigin: position,
    headingDeg: measureBearingDeg(headingOrigin, position),
  };
}

/** The direction of `target`, clockwise from `headingDeg`, from -180 to 180. */
export function getDirectionDeg(position: LatLon, headingDeg: number, target: LatLon): number {
  return normalizeAngleDeg(measureBearingDeg(position, target) - headingDeg);
}
