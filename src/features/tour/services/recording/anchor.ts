import type { LatLon, LocationFix } from '@/platform';
import { measureDistanceM } from '@/shared/geo';

export const MIN_ANCHOR_RADIUS_M = 25;
const ANCHOR_RADIUS_PER_ACCURACY = 3;
/** A user who stays inside the circle for this long is stationary. */
export const STATIONARY_DELAY_MS = 40_000;

/** The centre of a circle inside which a change of position is taken for GPS noise. */
export interface Anchor {
  center: LatLon;
  createdAtMs: number;
  fixCount: number;
  meanPosition: LatLon;
}

function createAnchor(fix: LocationFix): Anchor {
  return { center: fix, createdAtMs: fix.timeMs, fixCount: 1, meanPosition: fix };
}

export function isOutsideAnchor(
  anchor: Anchor,
  fix: LocationFix,
  minRadiusM = MIN_ANCHOR_RADIUS_M,
): boolean {
  const radiusM = Math.max(minRadiusM, ANCHOR_RADIUS_PER_ACCURACY * fix.accuracyM);
  return measureDistanceM(anchor.center, fix) > radiusM;
}

/** A fix outside the circle starts a new anchor, whose `fixCount` is 1. */
export function updateAnchor(anchor: Anchor | null, fix: LocationFix): Anchor {
  if (!anchor || isOutsideAnchor(anchor, fix)) return createAnchor(fix);
  const { createdAtMs, meanPosition: previousMean } = anchor;
  const fixCount = anchor.fixCount + 1;
  const meanPosition = {
    lat: previousMean.lat + (fix.lat - previousMean.lat) / fixCount,
    lon: previousMean.lon + (fix.lon - previousMean.lon) / fixCount,
  };
  const isStationary = fix.timeMs - createdAtMs >= STATIONARY_DELAY_MS;
  return {
    center: isStationary ? meanPosition : anchor.center,
    createdAtMs,
    fixCount,
    meanPosition,
  };
}
