import type { Feature } from 'geojson';
import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';
import type { MapCamera, MapOverlay, MapViewport } from '@/platform';
import type { Place, PlaceCategory } from '@/shared/api';
import { useThemeColors } from '@/shared/design/theme';
import { useVisibleStore } from '@/shared/hooks/useVisibleStore';
import { getLocalizedName } from '@/shared/i18n/localizedName';
import { useLanguage } from '@/shared/i18n/useLanguage';
import { createFeatureCollection } from '@/shared/map';
import {
  createClusterFeature,
  createPlaceFeature,
  createPlaceLayers,
  createPlaceOverlays,
} from '../components/placeOverlays';
import { matchesCategories, selectPendingPlaces } from '../services/placeQueries';
import type { PlaceService } from '../types';
import { usePlaceQuery } from './usePlaceQuery';
import { usePlaceService } from './usePlaceService';
import { useViewportContent, type ViewportLoadState } from './useViewportContent';

const ALL_CATEGORIES: PlaceCategory[] = [];
const CLUSTER_ZOOM_STEP = 2;
const SINGLE_PLACE_ZOOM = 13;

interface PlaceOverlayOptions {
  /** The map's last `onViewportChange` value. */
  viewport: MapViewport | null;
  /** Empty means every category. Keep the array referentially stable. */
  categories?: readonly PlaceCategory[];
  /** For example a route's stops. Keep the array referentially stable. */
  hiddenPlaceIds?: readonly string[];
  /** Adds the user's own pending places. */
  hasPendingPins?: boolean;
  onPlacePress?: (place: Place) => void;
  /** Receives the camera that zooms in on the cluster. */
  onClusterPress?: (camera: MapCamera) => void;
}

interface PlaceOverlays extends ViewportLoadState {
  overlays: MapOverlay[];
}

/** Clustered category pins for a map. Loads the viewport's places once a gesture has ended. */
export function usePlaceOverlays({
  viewport,
  categories = ALL_CATEGORIES,
  hiddenPlaceIds,
  hasPendingPins = false,
  onPlacePress,
  onClusterPress,
}: PlaceOverlayOptions): PlaceOverlays {
  const { t } = useTranslation('places');
  const colors = useThemeColors();
  const language = useLanguage();
  const { store, findPlace, listCellPlaces } = usePlaceService();
  const { content, ...loadState } = useViewportContent(viewport, categories);
  const layers = useMemo(
    () => createPlaceLayers('places', colors, { isClustered: true }),
    [colors],
  );
  const pendingLayers = useMemo(() => createPlaceLayers('pending-places', colors), [colors]);

  // Compared by element, so that a download of other cells does not make the map cluster again.
  const places = useVisibleStore(
    store,
    useShallow(() => listCellPlaces(content.cellIds)),
  );
  const data = useMemo(
    () =>
      createFeatureCollection(
        content.clusters?.map(createClusterFeature) ??
          places
            .filter((place) => place.status === 'published' && matchesCategories(place, categories))
            .filter(({ id }) => !hiddenPlaceIds?.includes(id))
            .map((place) => createPlaceFeature(place, getLocalizedName(place, language))),
      ),
    [content.clusters, places, categories, hiddenPlaceIds, language],
  );
  const pendingData = usePlaceQuery(
    useCallback(
      (placeService: PlaceService) =>
        createFeatureCollection(
          selectPendingPlaces(placeService.store.getState().ownPlaces)
            .filter(
              (place) =>
                placeService.findPlace(place.id) === place && matchesCategories(place, categories),
            )
            .map((place) => createPlaceFeature(place, t('status.pending'))),
        ),
      [categories, t],
    ),
  );

  function handleFeaturePress({ geometry, properties }: Feature): void {
    const place = findPlace(String(properties?.id));
    if (place) return onPlacePress?.(place);
    if (geometry.type !== 'Point' || !viewport) return;
    const [lon, lat] = geometry.coordinates as [number, number];
    const zoom =
      properties?.placeCount === 1 ? SINGLE_PLACE_ZOOM : viewport.zoom + CLUSTER_ZOOM_STEP;
    onClusterPress?.({ center: { lat, lon }, zoom });
  }

  const onFeaturePress = onPlacePress && handleFeaturePress;
  const overlays = [
    ...createPlaceOverlays(layers, data, onFeaturePress),
    ...(hasPendingPins ? createPlaceOverlays(pendingLayers, pendingData, onFeaturePress) : []),
  ];
  return { overlays, ...loadState };
}
