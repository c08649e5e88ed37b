import type { LatLon } from '@/platform';
import type { Route, RouteLeg } from '@/shared/api';
import { decodePolyline, encodePolyline, measureLineLengthM } from '@/shared/geo';

export type RouteGeometry = Pick<Route, 'startLeg' | 'legs' | 'endLeg'>;

/** Every leg in riding order, including the parts before the first stop and after the last. */
export function listRouteLegs({ startLeg, legs, endLeg }: RouteGeometry): RouteLeg[] {
  return [startLeg, ...legs, endLeg].filter((leg) => leg !== null);
}

/** The route's full line. Decodes on every call. */
export function decodeRouteLine(route: RouteGeometry): LatLon[] {
  return listRouteLegs(route).flatMap((leg) => decodePolyline(leg.polyline));
}

/** For each stop, the distance along the route from its start. */
export function listStopDistancesM({ startLeg, legs }: RouteGeometry): number[] {
  let distanceM = 0;
  return [startLeg, ...legs].map((leg) => (distanceM += leg?.distanceM ?? 0));
}

export function createLeg(points: LatLon[], source: RouteLeg['source']): RouteLeg {
  return {
    distanceM: Math.round(measureLineLengthM(points)),
    polyline: encodePolyline(points),
    source,
  };
}
