import type { LatLon } from '@/platform';
import { measureDistanceM, simplifyLine } from '@/shared/geo';

const TOLERANCE_M = 5;
// At about 6 encoded bytes a point, this many fit the server's 1 MB limit on a request.
const MAX_POINT_COUNT = 120_000;

export function simplifyTrack(points: LatLon[], toleranceM = TOLERANCE_M): LatLon[] {
  const cornerPoints = new Set(simplifyLine(points, toleranceM));
  let startIndex = 0;
  const simplifiedPoints = points.flatMap((point, index) => {
    if (!cornerPoints.has(point)) return [];
    const straightSection = points.slice(startIndex, index + 1);
    startIndex = index;
    return [...findTurnaroundPoints(straightSection, toleranceM), point];
  });
  return simplifiedPoints.length > MAX_POINT_COUNT
    ? simplifyTrack(points, toleranceM * 2)
    : simplifiedPoints;
}

/**
 * Where the track doubles back along a straight section. `simplifyLine` drops these points because
 * they do not change the line's shape, but they add to its length.
 */
function findTurnaroundPoints([start, ...points]: LatLon[], toleranceM: number): LatLon[] {
  if (!start) return [];
  const turnaroundPoints: LatLon[] = [];
  let direction = 1;
  let furthest = { point: start, distanceM: 0 };
  for (const point of points) {
    const distanceM = measureDistanceM(start, point);
    const progressM = (distanceM - furthest.distanceM) * direction;
    const hasTurnedAround = progressM < -toleranceM;
    if (hasTurnedAround) {
      turnaroundPoints.push(furthest.point);
      direction = -direction;
    }
    if (hasTurnedAround || progressM > 0) furthest = { point, distanceM };
  }
  return turnaroundPoints;
}
