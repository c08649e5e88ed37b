import type { LatLon, MapViewport } from '@/platform';
import { isWithinBounds } from '@/shared/geo';

const MIN_STREET_ZOOM = 13;

/** The map's centre if it shows streets away from the user. Undefined means the user's position. */
export function getNewPlacePoint(
  viewport: MapViewport | null,
  position: LatLon | null,
): LatLon | undefined {
  if (!viewport || viewport.zoom < MIN_STREET_ZOOM) return undefined;
  return position && isWithinBounds(position, viewport.bounds) ? undefined : viewport.center;
}
