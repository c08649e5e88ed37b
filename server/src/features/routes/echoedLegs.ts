import type { RouteContent } from './routes.repository.ts';
import type { RouteFields, RouteLeg, RouteLegInput } from './routes.schema.ts';

/**
 * Treats the legs that a client sent back from a response as omitted. They belong to the stops
 * and mode of that response, which the same request may have changed.
 */
export function omitEchoedLegs(fields: RouteFields, baseRoute: RouteContent): RouteFields {
  const { startLeg, legs = [], endLeg } = fields;
  const isEchoedLeg = (leg: RouteLegInput | null): boolean => isEchoOf(leg, baseRoute.legs);
  return {
    ...fields,
    startLeg: isEchoOf(startLeg, [baseRoute.startLeg]) ? undefined : startLeg,
    endLeg: isEchoOf(endLeg, [baseRoute.endLeg]) ? undefined : endLeg,
    legs: legs.every(isEchoedLeg) ? undefined : legs.map((leg) => (isEchoedLeg(leg) ? null : leg)),
  };
}

function isEchoOf(leg: RouteLegInput | null | undefined, storedLegs: (RouteLeg | null)[]): boolean {
  // Every leg of a response has a source, and only the server makes routed and straight ones.
  if (!leg?.source) return false;
  if (leg.source !== 'imported') return true;
  return storedLegs.some((storedLeg) => storedLeg?.polyline === leg.polyline);
}
