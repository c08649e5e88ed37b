import type { LatLon } from '@/platform';
import { measureDistanceM } from '@/shared/geo';

/** Returns a selector whose result keeps its identity until the position has moved by `stepM`. */
export function createCoarsePositionSelector(
  stepM: number,
): (state: { position: LatLon | null }) => LatLon | null {
  let anchor: LatLon | null = null;
  return function selectCoarsePosition({ position }) {
    if (!position || !anchor || measureDistanceM(anchor, position) >= stepM) anchor = position;
    return anchor;
  };
}
