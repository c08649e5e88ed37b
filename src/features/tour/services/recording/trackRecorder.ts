import type { LocationFix } from '@/platform';
import type { TravelMode } from '@/shared/api';
import type { LiveTrack } from '../../types';
import { isOutsideAnchor, updateAnchor, type Anchor } from './anchor';
import { createDistanceMeter } from './distanceMeter';
import { EMPTY_LIVE_TRACK, extendLiveTrack } from './liveTrack';
import { createPointFilter, isRecordable, type RecordedFix } from './pointFilter';

const AUTO_RESUME_DISTANCE_M = 75;
/** Long enough to cover `AUTO_RESUME_DISTANCE_M` at a slow walk. */
const DEPARTURE_WINDOW_MS = 120_000;

interface TrackRecorderOptions {
  mode: TravelMode;
  storedPoints: readonly RecordedFix[];
  storePoint(point: RecordedFix): void;
}

export interface TrackRecorder {
  recordFix(fix: LocationFix): void;
  /**
   * Takes the fixes of an auto-pause. Once the user has moved on, it records the departure and
   * returns the time at which that began. Until then it returns null.
   */
  detectDeparture(fix: LocationFix): number | null;
  /** Makes the next fix independent of the earlier ones: the step to it is a gap. */
  startSegment(): void;
  /** 0 before the first fix of a segment. */
  getLastMovementAtMs(): number;
  getDistanceM(): number;
  getFinalDistanceM(): number;
  getLiveTrack(): LiveTrack;
}

export function createTrackRecorder({
  mode,
  storedPoints,
  storePoint,
}: TrackRecorderOptions): TrackRecorder {
  const distanceMeter = createDistanceMeter();
  let filterPoint = createPointFilter(mode, storedPoints.at(-1));
  let liveTrack = EMPTY_LIVE_TRACK;
  /** Unlike the distance meter's anchor, it also follows fixes that are too inaccurate to log. */
  let movementAnchor: Anchor | null = null;
  let departurePoints: RecordedFix[] = [];
  let isGapPending = false;

  function measurePoint(point: RecordedFix): void {
    distanceMeter.addPoint(point);
    liveTrack = extendLiveTrack(liveTrack, point);
    movementAnchor = updateAnchor(movementAnchor, point);
  }

  function logPoint(point: RecordedFix): void {
    const hasPreviousPoint = liveTrack.recentPoints.length > 0;
    const loggedPoint = isGapPending ? { ...point, isAfterGap: hasPreviousPoint } : point;
    isGapPending = false;
    measurePoint(loggedPoint);
    storePoint(loggedPoint);
  }

  function bufferDeparturePoint(point: RecordedFix, anchor: Anchor): void {
    const windowStartMs = isOutsideAnchor(anchor, point)
      ? point.timeMs - DEPARTURE_WINDOW_MS
      : Infinity;
    departurePoints = [...departurePoints.filter(({ timeMs }) => timeMs >= windowStartMs), point];
  }

  storedPoints.forEach(measurePoint);

  return {
    getDistanceM: distanceMeter.getDistanceM,
    getFinalDistanceM: distanceMeter.getFinalDistanceM,
    getLiveTrack: () => liveTrack,
    getLastMovementAtMs: () => movementAnchor?.createdAtMs ?? 0,

    recordFix(fix) {
      if (!isRecordable(fix)) {
        movementAnchor = updateAnchor(movementAnchor, fix);
        return;
      }
      const point = filterPoint(fix);
      if (point) logPoint(point);
    },

    detectDeparture(fix) {
      movementAnchor ??= updateAnchor(null, fix);
      if (isRecordable(fix)) {
        const point = filterPoint(fix);
        if (!point) return null;
        bufferDeparturePoint(point, movementAnchor);
      }
      if (!isOutsideAnchor(movementAnchor, fix, AUTO_RESUME_DISTANCE_M)) return null;
      const points = departurePoints
        .splice(0)
        .filter(({ timeMs }) => fix.timeMs - timeMs <= DEPARTURE_WINDOW_MS);
      isGapPending = true;
      points.forEach(logPoint);
      return (points[0] ?? fix).timeMs;
    },

    startSegment() {
      filterPoint = createPointFilter(mode);
      movementAnchor = null;
      departurePoints = [];
      isGapPending = true;
    },
  };
}
