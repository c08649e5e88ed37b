import type { LatLon, LocationFix } from '@/platform';
import type { RouteStop } from '@/shared/api';
import { measureDistanceM } from '@/shared/geo';
import type { StopStatus, TourPlan } from '../../types';
import type { NoticeName } from '../notices/noticeScripts';
import type { PlayHistory } from '../playback/playHistory';
import type { TourScope } from '../playback/tourScope';
import { isRecordable } from '../recording/pointFilter';
import { createLineFollower } from './lineFollower';
import { createPlannedLine } from './plannedLine';

/** How far beyond a stop the user must be to have passed it. */
const PASSED_STOP_MARGIN_M = 50;
const MIN_SPOKEN_STOP_DISTANCE_M = 1000;

interface RouteProgressParts {
  scope: TourScope;
  history: PlayHistory;
  queueNotice(name: NoticeName): void;
}

interface NextRouteStop {
  place: RouteStop;
  stopIndex: number;
}

interface RouteProgress {
  updatePosition(fix: LocationFix): void;
  findNextStop(): NextRouteStop | undefined;
  measureStopDistanceM(stop: NextRouteStop, position: LatLon): number;
  /** The next stop, if it is far enough ahead to be worth saying after a clip. */
  findDistantNextStop(position: LatLon): { place: RouteStop; distanceM: number } | undefined;
  listStopStatuses(): StopStatus[];
  skipNextStop(): void;
  /** Queues one notice when no unplayed stop is left. */
  checkCompletion(): void;
}

/** Follows the user along the planned line and its stops. A Free Ride has no stops. */
export function createRouteProgress(
  plan: TourPlan,
  { scope, history, queueNotice }: RouteProgressParts,
): RouteProgress {
  const stops = plan.route?.stops ?? [];
  const line = createPlannedLine(plan);
  const follower =
    line && createLineFollower(line, { onAdvance: skipUnreachableStops, onNotice: queueNotice });
  let isCompleted = !findNextStop();

  function isUnplayed(stop: RouteStop): boolean {
    return scope.getStopStatus(stop) === 'unplayed';
  }

  function findNextStop(): NextRouteStop | undefined {
    const stopIndex = stops.findIndex(isUnplayed);
    const place = stops[stopIndex];
    return place && { place, stopIndex };
  }

  function skipUnreachableStops(fromM: number, toM: number): void {
    line?.stopOffsetsM.forEach((offsetM, stopIndex) => {
      const stop = stops[stopIndex];
      const passedAtM = Math.min(
        offsetM + PASSED_STOP_MARGIN_M,
        line.index.lengthM - PASSED_STOP_MARGIN_M,
      );
      if (!stop || passedAtM <= fromM || passedAtM > toM || !isUnplayed(stop)) return;
      if (line.index.findClosestPass(stop, scope.getTriggerRadiusM())) return;
      history.recordEvent({ type: 'stopSkipped', placeId: stop.id });
    });
  }

  /** Negative for a stop behind the user, and 0 while the user is off the line. */
  function measureDistanceAlongM({ stopIndex }: NextRouteStop): number {
    const offsetM = line?.stopOffsetsM[stopIndex] ?? 0;
    return offsetM - (follower?.getProgressM() ?? offsetM);
  }

  function measureStopDistanceM(stop: NextRouteStop, position: LatLon): number {
    return Math.max(measureDistanceAlongM(stop), measureDistanceM(position, stop.place));
  }

  return {
    findNextStop,
    measureStopDistanceM,
    listStopStatuses: () => stops.map(scope.getStopStatus),

    updatePosition(fix) {
      if (isRecordable(fix)) follower?.updatePosition(fix);
    },

    findDistantNextStop(position) {
      const stop = findNextStop();
      if (!stop || measureDistanceAlongM(stop) < 0) return undefined;
      const distanceM = measureStopDistanceM(stop, position);
      return distanceM > MIN_SPOKEN_STOP_DISTANCE_M ? { place: stop.place, distanceM } : undefined;
    },

    skipNextStop() {
      const stop = findNextStop();
      if (stop) history.recordEvent({ type: 'stopSkipped', placeId: stop.place.id });
    },

    checkCompletion() {
      if (isCompleted || findNextStop()) return;
      isCompleted = true;
      queueNotice('routeCompleted');
    },
  };
}
