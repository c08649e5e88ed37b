import { useMemo } from 'react';
import type { LatLon, MapOverlay } from '@/platform';
import { useThemeColors } from '@/shared/design/theme';
import { createStopOverlays, type StopMarker } from '@/shared/map';
import { createRouteLineOverlays } from '../components/routeOverlays';
import type { RouteGeometry } from '../services/routeLine';

/** A route's line with numbered stops. Keep the arguments referentially stable. */
export function useRouteOverlays(
  geometry: RouteGeometry,
  stops: (LatLon & { id: string; isAvailable: boolean })[],
  onStopPress?: (placeId: string) => void,
): MapOverlay[] {
  const colors = useThemeColors();
  return useMemo(() => {
    const markers = stops.map((stop, index): StopMarker => ({
      ...stop,
      label: String(index + 1),
      status: stop.isAvailable ? 'planned' : 'unplayed',
    }));
    return [
      ...createRouteLineOverlays(geometry, colors),
      ...createStopOverlays(markers, colors, onStopPress),
    ];
  }, [geometry, stops, colors, onStopPress]);
}
