import type { LatLon } from '@/platform';
import { measureDistanceM } from '@/shared/geo';
import type { LinePass } from '@/shared/geo/lineIndex';
import type { PlannedLine } from './plannedLine';

const OFF_ROUTE_DISTANCE_M = 100;
/** Smaller than `OFF_ROUTE_DISTANCE_M`, so that a parallel road does not alternate the notices. */
const REJOIN_DISTANCE_M = 50;
/** A single outlier is not a detour. */
const OFF_ROUTE_FIX_COUNT = 2;
/** Where a line overlaps itself, this prefers the part ahead to the part behind. */
const BACKWARD_COST_FACTOR = 3;
const MAX_BACKTRACK_M = 500;
/** A step along the line beyond this multiple of the direct distance is a shortcut, not a ride. */
const MAX_DETOUR_FACTOR = 3;

interface LineListener {
  /** The user has travelled along the line between these distances from its start. */
  onAdvance(fromM: number, toM: number): void;
  onNotice(name: 'offRoute' | 'backOnRoute'): void;
}

interface LineFollower {
  updatePosition(position: LatLon): void;
  /** The user's distance from the line's start. Null while off the line. */
  getProgressM(): number | null;
}

function selectPass(passes: LinePass[], referenceM: number): LinePass | undefined {
  const getCost = ({ distanceAlongM }: LinePass): number =>
    Math.max(distanceAlongM - referenceM, (referenceM - distanceAlongM) * BACKWARD_COST_FACTOR);
  return passes.sort((first, second) => getCost(first) - getCost(second))[0];
}

/** Leaving the line is no mistake at its end or beside a straight leg. */
function isLineBinding({ index, straightRanges }: PlannedLine, progressM: number): boolean {
  return [...straightRanges, { startM: index.lengthM, endM: index.lengthM }].every(
    ({ startM, endM }) =>
      progressM < startM - OFF_ROUTE_DISTANCE_M || progressM > endM + OFF_ROUTE_DISTANCE_M,
  );
}

export function createLineFollower(line: PlannedLine, listener: LineListener): LineFollower {
  let lastPass = { distanceAlongM: 0, closestPoint: line.start };
  let furthestM = 0;
  let offLineFixCount = OFF_ROUTE_FIX_COUNT;
  let state: 'notJoined' | 'onRoute' | 'offRoute' = 'notJoined';

  function handlePass(pass: LinePass): void {
    const [fromM, toM] = [lastPass.distanceAlongM, pass.distanceAlongM];
    const directM = measureDistanceM(lastPass.closestPoint, pass.closestPoint);
    if (toM - fromM <= MAX_DETOUR_FACTOR * (directM + OFF_ROUTE_DISTANCE_M))
      listener.onAdvance(fromM, toM);
    if (toM > furthestM || furthestM - toM > MAX_BACKTRACK_M) furthestM = toM;
    lastPass = pass;
    offLineFixCount = 0;
    if (pass.distanceToLineM > REJOIN_DISTANCE_M) return;
    if (state === 'offRoute') listener.onNotice('backOnRoute');
    state = 'onRoute';
  }

  function handleOffLineFix(): void {
    offLineFixCount += 1;
    if (state !== 'onRoute' || offLineFixCount < OFF_ROUTE_FIX_COUNT) return;
    state = isLineBinding(line, lastPass.distanceAlongM) ? 'offRoute' : 'notJoined';
    if (state === 'offRoute') listener.onNotice('offRoute');
  }

  return {
    getProgressM: () => (offLineFixCount < OFF_ROUTE_FIX_COUNT ? lastPass.distanceAlongM : null),

    updatePosition(position) {
      const pass = selectPass(line.index.findPasses(position, OFF_ROUTE_DISTANCE_M), furthestM);
      if (pass) handlePass(pass);
      else handleOffLineFix();
    },
  };
}
