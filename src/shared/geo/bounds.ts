import type { BoundingBox, LatLon } from '@/platform';
import { getMetresPerDegreeLon, METRES_PER_DEGREE_LAT } from './point';

export const POLAND_BOUNDS: BoundingBox = [14.1, 49.0, 24.2, 54.9];

export function isWithinBounds(
  { lat, lon }: LatLon,
  [west, south, east, north]: BoundingBox,
): boolean {
  return lon >= west && lon <= east && lat >= south && lat <= north;
}

/** The smallest box that holds every point with `marginM` around it. `points` must not be empty. */
export function createBounds(points: readonly LatLon[], marginM = 0): BoundingBox {
  let [west, south, east, north] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { lat, lon } of points) {
    west = Math.min(west, lon);
    south = Math.min(south, lat);
    east = Math.max(east, lon);
    north = Math.max(north, lat);
  }
  const latMargin = marginM / METRES_PER_DEGREE_LAT;
  const lonMargin = marginM / getMetresPerDegreeLon(Math.max(Math.abs(south), Math.abs(north)));
  return [west - lonMargin, south - latMargin, east + lonMargin, north + latMargin];
}
