import polyline from '@mapbox/polyline';
import type { Coordinates } from './coordinates.ts';

const API_PRECISION = 5;

export function encodePolyline(points: Coordinates[]): string {
  return polyline.encode(
    points.map(({ lat, lon }) => [lat, lon]),
    API_PRECISION,
  );
}

export function decodePolyline(encodedPolyline: string, precision = API_PRECISION): Coordinates[] {
  return polyline.decode(encodedPolyline, precision).map(([lat, lon]) => ({ lat, lon }));
}
