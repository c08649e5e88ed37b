import { useMemo } from 'react';
import { usePlaceOverlays } from '@/features/places/ui';
import { createRouteLineOverlays } from '@/features/routes/ui';
import type { MapOverlay, MapViewport } from '@/platform';
import { useThemeColors } from '@/shared/design/theme';
import type { ThemeColors } from '@/shared/design/tokens';
import { decodePolyline } from '@/shared/geo';
import {
  createLineOverlay,
  createPositionOverlay,
  createStopOverlays,
  type StopMarker,
} from '@/shared/map';
import { useRootNavigation } from '@/shared/navigation/useRootNavigation';
import type { ActiveTour, StopStatus, TourPlan } from '../types';

const MARKER_STATUSES: Record<StopStatus, StopMarker['status']> = {
  unplayed: 'planned',
  played: 'played',
  skipped: 'unplayed',
  unavailable: 'unplayed',
};

function createPlanOverlays({ route, guideLine }: TourPlan, colors: ThemeColors): MapOverlay[] {
  if (route) return createRouteLineOverlays(route, colors, { isWide: true });
  const segments = guideLine ? [decodePolyline(guideLine.polyline)] : [];
  return [
    createLineOverlay({ sourceId: 'guide-line', segments, kind: 'planned', isWide: true }, colors),
  ];
}

function useStopMarkers({
  plan: { route },
  stopStatuses,
  nextStop,
  playedPlaces,
}: ActiveTour): StopMarker[] {
  const nextStopIndex = nextStop?.stopIndex;
  return useMemo(() => {
    if (!route)
      return playedPlaces.map(({ placeId, lat, lon }) => ({
        id: placeId,
        lat,
        lon,
        label: '',
        status: 'played',
      }));
    return route.stops.map(({ id, lat, lon }, index) => ({
      id,
      lat,
      lon,
      label: String(index + 1),
      status: index === nextStopIndex ? 'next' : MARKER_STATUSES[stopStatuses[index] ?? 'unplayed'],
    }));
  }, [route, stopStatuses, nextStopIndex, playedPlaces]);
}

/** A fix rebuilds only the position and the short end of the track. */
export function useTourOverlays(tour: ActiveTour, viewport: MapViewport | null): MapOverlay[] {
  const { plan, position } = tour;
  const { completedLines, recentPoints } = tour.track;
  const colors = useThemeColors();
  const navigation = useRootNavigation();
  const markers = useStopMarkers(tour);

  const planOverlays = useMemo(() => createPlanOverlays(plan, colors), [plan, colors]);
  const stopOverlays = useMemo(() => createStopOverlays(markers, colors), [markers, colors]);
  const trackOverlay = useMemo(
    () =>
      createLineOverlay(
        { sourceId: 'track', segments: completedLines, kind: 'recorded', isWide: true },
        colors,
      ),
    [completedLines, colors],
  );
  const { overlays: placeOverlays } = usePlaceOverlays({
    viewport: plan.route ? null : viewport,
    hiddenPlaceIds: useMemo(() => markers.map(({ id }) => id), [markers]),
    hasPendingPins: true,
    onPlacePress: ({ id }) => navigation.navigate('PlaceDetail', { placeId: id }),
  });

  return [
    ...planOverlays,
    trackOverlay,
    createLineOverlay(
      { sourceId: 'recent-track', segments: [recentPoints], kind: 'recorded', isWide: true },
      colors,
    ),
    ...placeOverlays,
    ...stopOverlays,
    createPositionOverlay(position, colors),
  ];
}
