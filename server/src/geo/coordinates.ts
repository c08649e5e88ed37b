import { distance } from '@turf/distance';

/** A WGS 84 position in degrees. */
export interface Coordinates {
  lat: number;
  lon: number;
}

/** Edges in degrees, all inclusive. */
export interface BoundingBox {
  west: number;
  south: number;
  east: number;
  north: number;
}

const METERS_PER_LATITUDE_DEGREE = 111_195;

/** Returns the haversine distance. */
export function measureDistanceM(from: Coordinates, to: Coordinates): number {
  return distance([from.lon, from.lat], [to.lon, to.lat], { units: 'meters' });
}

/** Returns the box that encloses the circle of radiusM around center. */
export function getBoundingBoxAround(center: Coordinates, radiusM: number): BoundingBox {
  const latDelta = radiusM / METERS_PER_LATITUDE_DEGREE;
  const lonDelta = latDelta / getLongitudeScale(center.lat);
  return {
    west: center.lon - lonDelta,
    south: center.lat - latDelta,
    east: center.lon + lonDelta,
    north: center.lat + latDelta,
  };
}

export function isInBoundingBox({ lat, lon }: Coordinates, bbox: BoundingBox): boolean {
  return lon >= bbox.west && lon <= bbox.east && lat >= bbox.south && lat <= bbox.north;
}

/**
 * Returns the distance from point to the nearest segment of line, or Infinity if line has none.
 * It projects onto a plane around point, which is accurate within a few kilometres.
 */
export function measureDistanceToLineM(point: Coordinates, line: Coordinates[]): number {
  const longitudeScale = getLongitudeScale(point.lat);
  const vertices = line.map(({ lat, lon }) => ({
    x: (lon - point.lon) * longitudeScale,
    y: lat - point.lat,
  }));
  let minDistanceDeg = Infinity;
  for (const [index, start] of vertices.entries()) {
    const end = vertices[index + 1];
    if (!end) break;
    const dx = end.x - start.x;
    const dy = end.y - start.y;
    const projection = -(start.x * dx + start.y * dy) / (dx * dx + dy * dy || 1);
    const fraction = Math.min(1, Math.max(0, projection));
    const distanceDeg = Math.hypot(start.x + fraction * dx, start.y + fraction * dy);
    minDistanceDeg = Math.min(minDistanceDeg, distanceDeg);
  }
  return minDistanceDeg * METERS_PER_LATITUDE_DEGREE;
}

/** Returns the length of a degree of longitude at lat, relative to a degree of latitude. */
export function getLongitudeScale(lat: number): number {
  return Math.cos((lat * Math.PI) / 180);
}
