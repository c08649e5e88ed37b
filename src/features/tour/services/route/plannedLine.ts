import { listRouteLegs } from '@/features/routes';
import type { LatLon } from '@/platform';
import type { RouteLeg } from '@/shared/api';
import { decodePolyline, measureLineLengthM } from '@/shared/geo';
import { createLineIndex, type LineIndex } from '@/shared/geo/lineIndex';
import type { TourPlan } from '../../types';

/** The line of a route, or the guide line of a Free Ride. */
export interface PlannedLine {
  index: LineIndex;
  start: LatLon;
  /** The distance along the line of each of `route.stops`. */
  stopOffsetsM: number[];
  /** The parts that do not follow streets, so that nobody is expected to stay on them. */
  straightRanges: { startM: number; endM: number }[];
}

function listLegs({ route, guideLine }: TourPlan): Pick<RouteLeg, 'polyline' | 'source'>[] {
  if (route) return listRouteLegs(route);
  return guideLine ? [{ polyline: guideLine.polyline, source: 'imported' }] : [];
}

export function createPlannedLine(plan: TourPlan): PlannedLine | null {
  const legBoundariesM = [0];
  const straightRanges: PlannedLine['straightRanges'] = [];
  let points: LatLon[] = [];
  let endM = 0;
  for (const { polyline, source } of listLegs(plan)) {
    const legPoints = decodePolyline(polyline);
    const startM = endM;
    endM += measureLineLengthM(points.slice(-1).concat(legPoints));
    points = points.concat(legPoints);
    legBoundariesM.push(endM);
    if (source === 'straight') straightRanges.push({ startM, endM });
  }
  const [start] = points;
  if (!start) return null;
  const stopOffsetsM = legBoundariesM.slice(plan.route?.startLeg ? 1 : 0);
  return { index: createLineIndex(points), start, stopOffsetsM, straightRanges };
}
