import type { MapOverlay } from '@/platform';
import type { ThemeColors } from '@/shared/design/tokens';
import { decodePolyline } from '@/shared/geo';
import { createLineOverlay } from '@/shared/map';
import { listRouteLegs, type RouteGeometry } from '../services/routeLine';

/** A route's line for the map, with its straight legs dashed. Memoize the result. */
export function createRouteLineOverlays(
  route: RouteGeometry,
  colors: ThemeColors,
  { isWide = false } = {},
): MapOverlay[] {
  return (['straight', 'planned'] as const).map((kind) => {
    const segments = listRouteLegs(route)
      .filter((leg) => (leg.source === 'straight') === (kind === 'straight'))
      .map((leg) => decodePolyline(leg.polyline));
    return createLineOverlay({ sourceId: `route-${kind}`, segments, kind, isWide }, colors);
  });
}
