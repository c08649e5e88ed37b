import { bearing } from '@turf/bearing';
import { destination } from '@turf/destination';
import { distance } from '@turf/distance';
import type { LatLon } from '@/platform';

export const METRES_PER_DEGREE_LAT = 111_195;

export function getMetresPerDegreeLon(lat: number): number {
  return METRES_PER_DEGREE_LAT * Math.cos((lat * Math.PI) / 180);
}

export function toCoordinates({ lat, lon }: LatLon): [lon: number, lat: number] {
  return [lon, lat];
}

/** Haversine distance. */
export function measureDistanceM(from: LatLon, to: LatLon): number {
  return distance(toCoordinates(from), toCoordinates(to), { units: 'meters' });
}

/** Clockwise from north, from -180 to 180. */
export function measureBearingDeg(from: LatLon, to: LatLon): number {
  return bearing(toCoordinates(from), toCoordinates(to));
}

/** Maps any angle to the range from -180 to 180. */
export function normalizeAngleDeg(angleDeg: number): number {
  return angleDeg - 360 * Math.round(angleDeg / 360);
}

export function movePoint(origin: LatLon, distanceM: number, bearingDeg: number): LatLon {
  const { geometry } = destination(toCoordinates(origin), distanceM, bearingDeg, {
    units: 'meters',
  });
  const [lon, lat] = geometry.coordinates as [number, number];
  return { lat, lon };
}

/** Linear in latitude and longitude: `fraction` 0 is `from` and 1 is `to`. */
export function interpolatePoint(from: LatLon, to: LatLon, fraction: number): LatLon {
  return {
    lat: from.lat + (to.lat - from.lat) * fraction,
    lon: from.lon + (to.lon - from.lon) * fraction,
  };
}
