import { measureLineLengthM } from '@/shared/geo';
import { MIN_ANCHOR_RADIUS_M, STATIONARY_DELAY_MS, updateAnchor, type Anchor } from './anchor';
import type { RecordedFix } from './pointFilter';

interface DistanceMeter {
  addPoint(point: RecordedFix): void;
  /** Never decreases. */
  getDistanceM(): number;
  /** The distance if the track ended now: a moving user's last metres are included. */
  getFinalDistanceM(): number;
}

/** Replaces the segments that end before `windowStartMs` with one straight segment. */
function straightenLine(line: RecordedFix[], windowStartMs: number): RecordedFix[] {
  return line.filter(
    (_, index) => index === 0 || (line[index + 1]?.timeMs ?? Infinity) > windowStartMs,
  );
}

/** Sums a track's segments without the GPS noise of a stationary user. */
export function createDistanceMeter(): DistanceMeter {
  let distanceM = 0;
  let anchor: Anchor | null = null;
  /** From the last measured point to the newest one. */
  let unmeasuredLine: RecordedFix[] = [];
  let isMoving = false;

  function getFinalDistanceM(): number {
    if (isMoving) return distanceM + measureLineLengthM(unmeasuredLine);
    // A slow walker drags the anchor along, so can be far from the last measured point.
    const displacementM = measureLineLengthM([
      ...unmeasuredLine.slice(0, 1),
      ...unmeasuredLine.slice(-1),
    ]);
    return displacementM > MIN_ANCHOR_RADIUS_M ? distanceM + displacementM : distanceM;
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
      unmeasuredLine = straightenLine([...unmeasuredLine, point], windowStartMs);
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
