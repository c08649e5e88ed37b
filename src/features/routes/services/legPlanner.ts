import type { Route, RouteLeg, RouteStop } from '@/shared/api';
import { decodePolyline, measureLineLengthM } from '@/shared/geo';
import { createLineIndex } from '@/shared/geo/lineIndex';
import { mapConsecutivePairs } from '@/shared/utils/arrays';
import { getVertexPosition, splitLineAtStops, type LinePosition } from './lineSplitting';
import { findStopPass } from './placesAlongLine';
import { createLeg, decodeRouteLine, type RouteGeometry } from './routeLine';

export interface DraftStop {
  stop: RouteStop;
  /** The stop's index in the route being edited. Null for an added stop. */
  baseIndex: number | null;
}

/** Derives an edited route's line from the route being edited, without the server. */
interface LegPlanner {
  planLegs(stops: DraftStop[]): RouteGeometry;
  insertStop(stops: DraftStop[], stop: RouteStop): DraftStop[];
}

export function createLegPlanner(baseRoute: Route): LegPlanner {
  // Only a route made from a GPX track or a trip has a start leg or an end leg.
  if (baseRoute.startLeg ?? baseRoute.endLeg) return createImportedLinePlanner(baseRoute);
  return {
    planLegs: (stops) => ({
      startLeg: null,
      legs: mapConsecutivePairs(
        stops,
        (from, to) =>
          findBaseLeg(baseRoute, from, to) ?? createLeg([from.stop, to.stop], 'straight'),
      ),
      endLeg: null,
    }),
    insertStop: (stops, stop) => [...stops, { stop, baseIndex: null }],
  };
}

function findBaseLeg({ legs }: Route, from: DraftStop, to: DraftStop): RouteLeg | undefined {
  if (from.baseIndex === null || to.baseIndex === null) return undefined;
  if (to.baseIndex === from.baseIndex + 1) return legs[from.baseIndex];
  const oppositeLeg = to.baseIndex === from.baseIndex - 1 ? legs[to.baseIndex] : undefined;
  return (
    oppositeLeg && createLeg(decodePolyline(oppositeLeg.polyline).reverse(), oppositeLeg.source)
  );
}

/** Adding or removing a stop along an imported line leaves the line as it is. */
function createImportedLinePlanner(baseRoute: Route): LegPlanner {
  const line = decodeRouteLine(baseRoute);
  const lineIndex = createLineIndex(line);
  let pointCount = 0;
  let distanceAlongM = 0;
  const basePositions = [baseRoute.startLeg, ...baseRoute.legs].map((leg) => {
    const points = decodePolyline(leg?.polyline ?? '');
    pointCount += points.length;
    distanceAlongM += measureLineLengthM(points);
    return getVertexPosition(line, Math.max(0, pointCount - 1), distanceAlongM);
  });

  function locateStop({ stop, baseIndex }: DraftStop): LinePosition | undefined {
    return baseIndex === null ? findStopPass(lineIndex, stop) : basePositions[baseIndex];
  }

  return {
    planLegs: (stops) =>
      splitLineAtStops(
        line,
        stops.map((draftStop) => ({ ...draftStop, position: locateStop(draftStop) })),
      ),

    insertStop(stops, stop) {
      const addedStop = { stop, baseIndex: null };
      const addedAlongM = locateStop(addedStop)?.distanceAlongM;
      if (addedAlongM === undefined) return [...stops, addedStop];

      const distancesM = stops.map((draftStop) => locateStop(draftStop)?.distanceAlongM);
      const index = findInsertionIndex(distancesM, addedAlongM);
      return [...stops.slice(0, index), addedStop, ...stops.slice(index)];
    },
  };
}

/** `distancesM` descend after the user has reversed the route. */
function findInsertionIndex(distancesM: (number | undefined)[], addedAlongM: number): number {
  const knownDistancesM = distancesM.filter((distanceM) => distanceM !== undefined);
  const direction = (knownDistancesM[0] ?? 0) > (knownDistancesM.at(-1) ?? 0) ? -1 : 1;
  const index = distancesM.findIndex(
    (distanceM) => distanceM !== undefined && (distanceM - addedAlongM) * direction > 0,
  );
  return index === -1 ? distancesM.length : index;
}
