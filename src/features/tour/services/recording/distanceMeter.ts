import { measureLineLengthM } from '@/shared/geo';
import { STATIONARY_DELAY_MS, updateAnchor, type Anchor } from './anchor';
import type { RecordedFix } from './pointFilter';

interface DistanceMeter {
  addPoint(point: RecordedFix): void;
  /** Never decreases. */
  getDistanceM(): number;
  /** The distance if the track ended now: a moving user's last metres are included. */
  getFinalDistanceM(): number;
}

/** Sums a track's segments without the GPS noise of a stationary user. */
export function createDistanceMeter(): DistanceMeter {
  let distanceM = 0;
  let anchor: Anchor | null = null;
  /** The last measured point, then the points of the last `STATIONARY_DELAY_MS`. */
  let unmeasuredLine: RecordedFix[] = [];
  let isMoving = false;

  function getFinalDistanceM(): number {
    return isMoving ? distanceM + measureLineLengthM(unmeasuredLine) : distanceM;
  }

  function endSegment(): void {
    distanceM = getFinalDistanceM();
    anchor = null;
    unmeasuredLine = [];
  }

  return {
    getDistanceM: () => distanceM,
    getFinalDistanceM,

    addPoint(point) {
      if (point.isAfterGap) endSegment();
      const windowStartMs = point.timeMs - STATIONARY_DELAY_MS;
      unmeasuredLine = unmeasuredLine.filter(
        ({ timeMs }, index) => index === 0 || timeMs >= windowStartMs,
      );
      unmeasuredLine.push(point);
      anchor = updateAnchor(anchor, point);
      if (anchor.fixCount === 1) {
        distanceM += measureLineLengthM(unmeasuredLine);
        isMoving = unmeasuredLine.length > 1;
        unmeasuredLine = [point];
      } else if (anchor.createdAtMs <= windowStartMs) {
        isMoving = false;
      }
    },
  };
}
