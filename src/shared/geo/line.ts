import { decode, encode } from '@mapbox/polyline';
import simplify from 'simplify-js';
import type { LatLon } from '@/platform';
import { getMetresPerDegreeLon, measureDistanceM, METRES_PER_DEGREE_LAT } from './point';

export function measureLineLengthM(points: readonly LatLon[]): number {
  let lengthM = 0;
  let previousPoint: LatLon | undefined;
  for (const point of points) {
    if (previousPoint) lengthM += measureDistanceM(previousPoint, point);
    previousPoint = point;
  }
  return lengthM;
}

// Douglas-Peucker is quadratic in the worst case; fixed-size chunks keep the total linear.
const SIMPLIFICATION_CHUNK_SIZE = 500;

/** Keeps a subset of `points` whose line stays within `toleranceM` of the original. */
export function simplifyLine<Point extends LatLon>(
  points: readonly Point[],
  toleranceM: number,
): Point[] {
  const simplifiedPoints = points.slice(0, 1);
  for (let index = 0; index < points.length - 1; index += SIMPLIFICATION_CHUNK_SIZE) {
    const chunk = points.slice(index, index + SIMPLIFICATION_CHUNK_SIZE + 1);
    simplifiedPoints.push(...simplifyChunk(chunk, toleranceM).slice(1));
  }
  return simplifiedPoints;
}

function simplifyChunk<Point extends LatLon>(points: Point[], toleranceM: number): Point[] {
  const metresPerDegreeLon = getMetresPerDegreeLon(points[0]?.lat ?? 0);
  const projectedPoints = points.map((point) => ({
    x: point.lon * metresPerDegreeLon,
    y: point.lat * METRES_PER_DEGREE_LAT,
    point,
  }));
  const keptPoints = simplify(projectedPoints, toleranceM, true) as typeof projectedPoints;
  return keptPoints.map(({ point }) => point);
}

export function encodePolyline(points: readonly LatLon[]): string {
  return encode(points.map(({ lat, lon }) => [lat, lon]));
}

export function decodePolyline(polyline: string): LatLon[] {
  return decode(polyline).map(([lat, lon]) => ({ lat, lon }));
}
