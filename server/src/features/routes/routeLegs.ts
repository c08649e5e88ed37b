import { measureDistanceM, type Coordinates } from '../../geo/coordinates.ts';
import { decodePolyline, encodePolyline } from '../../geo/polyline.ts';
import type { TravelMode } from '../../http/common.schema.ts';
import { ApiError } from '../../http/errors.ts';
import type { LegRouter, PathRequest } from '../routing/legRouter.ts';
import type { Route, RouteLeg, RouteLegInput } from './routes.schema.ts';

interface LegPlan {
  mode: TravelMode;
  stops: (Coordinates & { id: string })[];
  legInputs: (RouteLegInput | null)[] | undefined;
  /** The stored route being edited, or the source of a copy. */
  baseRoute: Pick<Route, 'mode' | 'stopIds' | 'legs'> | null;
}

const MAX_LEG_DISTANCE_M = 5_000_000;

/** Returns one leg per pair of consecutive stops: as supplied, else unchanged, else routed. */
export async function resolveLegs(plan: LegPlan, legRouter: LegRouter | null): Promise<RouteLeg[]> {
  const { mode, stops, legInputs } = plan;
  const legCount = stops.length - 1;
  if (legInputs?.length && legInputs.length !== legCount) {
    throw new ApiError('invalid_leg', `Expected ${legCount} legs, got ${legInputs.length}`);
  }
  const legs: RouteLeg[] = [];
  for (const [index, [from, to]] of listConsecutivePairs(stops).entries()) {
    const legInput = legInputs?.[index];
    const leg = legInput
      ? measureSuppliedLeg(legInput)
      : findUnchangedLeg(plan, from.id, to.id, index);
    legs.push(leg ?? (await routeLeg({ from, to, mode }, legRouter)));
  }
  return legs;
}

export function measureSuppliedLeg({ polyline, source = 'imported' }: RouteLegInput): RouteLeg {
  const points = decodePolyline(polyline);
  const hasValidPoints =
    points.length > 0 &&
    points.every(({ lat, lon }) => Math.abs(lat) <= 90 && Math.abs(lon) <= 180);
  const leg = hasValidPoints ? createLeg(points, source) : null;
  // The decoder accepts a truncated string, which then encodes differently.
  if (leg?.polyline !== polyline) {
    throw new ApiError('invalid_leg', 'Expected polyline to be Google-encoded at precision 5');
  }
  if (leg.distanceM > MAX_LEG_DISTANCE_M) {
    throw new ApiError('invalid_leg', `distanceM=${leg.distanceM} exceeds ${MAX_LEG_DISTANCE_M}`);
  }
  return leg;
}

function findUnchangedLeg(
  { mode, baseRoute }: LegPlan,
  fromId: string,
  toId: string,
  legIndex: number,
): RouteLeg | null {
  if (!baseRoute) return null;
  // A route may pass between the same stops twice, so the leg with the nearest index comes first.
  const baseLegs = baseRoute.legs
    .map((leg, index) => ({
      leg,
      index,
      fromId: baseRoute.stopIds[index],
      toId: baseRoute.stopIds[index + 1],
    }))
    .sort((first, second) => Math.abs(first.index - legIndex) - Math.abs(second.index - legIndex));

  const forwardLeg = baseLegs.find((base) => base.fromId === fromId && base.toId === toId)?.leg;
  if (forwardLeg && (forwardLeg.source === 'imported' || mode === baseRoute.mode))
    return forwardLeg;

  // A routed leg is not reversed, because it may follow one-way streets.
  const backwardLeg = baseLegs.find((base) => base.fromId === toId && base.toId === fromId)?.leg;
  if (backwardLeg?.source !== 'imported') return null;
  return createLeg(decodePolyline(backwardLeg.polyline).reverse(), 'imported');
}

async function routeLeg(request: PathRequest, legRouter: LegRouter | null): Promise<RouteLeg> {
  const path = await legRouter?.findPath(request);
  // The points are rounded first, so that the leg measures the same when a client sends it back.
  const points = decodePolyline(encodePolyline(path ?? [request.from, request.to]));
  return createLeg(points, path ? 'routed' : 'straight');
}

function createLeg(points: Coordinates[], source: RouteLeg['source']): RouteLeg {
  let distanceM = 0;
  for (const [from, to] of listConsecutivePairs(points)) distanceM += measureDistanceM(from, to);
  return { distanceM: Math.round(distanceM), polyline: encodePolyline(points), source };
}

function listConsecutivePairs<Item>(items: Item[]): [Item, Item][] {
  return items.slice(1).map((item, index) => [items[index] as Item, item]);
}
