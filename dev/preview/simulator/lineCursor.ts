import { measureDistanceM } from '@/shared/geo';
import type { RidePoint } from './types';

export interface LineCursor {
  /** Moves forward along the line, no further than its last point, and returns the position. */
  advanceBy(distanceM: number): RidePoint;
}

export function createLineCursor(points: readonly RidePoint[]): LineCursor {
  const [firstPoint] = points;
  if (!firstPoint) throw new Error('createLineCursor needs at least one point');
  let position = firstPoint;
  let targetIndex = 1;

  return {
    advanceBy(distanceM) {
      let remainingM = distanceM;
      for (let target = points[targetIndex]; target; target = points[++targetIndex]) {
        const segmentM = measureDistanceM(position, target);
        if (segmentM > remainingM) {
          const fraction = remainingM / segmentM;
          position = {
            lat: position.lat + (target.lat - position.lat) * fraction,
            lon: position.lon + (target.lon - position.lon) * fraction,
            elevationM: position.elevationM,
          };
          break;
        }
        remainingM -= segmentM;
        position = target;
      }
      return position;
    },
  };
}
