import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useRequireSignIn } from '@/features/account/ui';
import type { LatLon, MapCamera, MapViewport } from '@/platform';
import { IconButton } from '@/shared/components';
import { heights, radii, spacing } from '@/shared/design/tokens';
import { POLAND_BOUNDS } from '@/shared/geo';
import { AppMap } from '@/shared/map';
import { useRootNavigation } from '@/shared/navigation/useRootNavigation';
import { useCoreServices } from '@/shared/services/useCoreServices';
import { useTourOverlays } from '../../hooks/useTourOverlays';
import type { ActiveTour } from '../../types';
import { TourStatusLabel } from './TourStatusLabel';

interface TourMapProps {
  tour: ActiveTour;
  isExpanded: boolean;
  onExpandedChange: (isExpanded: boolean) => void;
}

const ZOOM_BY_MODE = { walk: 15.5, bike: 14.5 };

export function TourMap({ tour, isExpanded, onExpandedChange }: TourMapProps): ReactElement {
  const { t } = useTranslation('tour', { keyPrefix: 'map' });
  const navigation = useRootNavigation();
  const requireSignIn = useRequireSignIn();
  const { locationService } = useCoreServices();
  const controlsTop = useSafeAreaInsets().top + spacing.sm;
  const controlsBottom = controlsTop + heights.target;
  const [viewport, setViewport] = useState<MapViewport | null>(null);
  const [initialCenter] = useState(
    () => locationService.store.getState().position ?? tour.plan.route?.stops[0],
  );
  // After a gesture the camera keeps its last centre, so that fixes stop moving the map.
  const [frozenCenter, setFrozenCenter] = useState<LatLon>();

  const center = frozenCenter ?? tour.position ?? initialCenter;
  const zoom = ZOOM_BY_MODE[tour.session.mode];
  const camera = useMemo((): MapCamera => {
    const padding = { top: controlsBottom, right: 0, bottom: radii.sheet, left: 0 };
    return center ? { center, zoom, padding } : { bounds: POLAND_BOUNDS };
  }, [center, zoom, controlsBottom]);

  function toggleExpanded(): void {
    setFrozenCenter(undefined);
    onExpandedChange(!isExpanded);
  }

  return (
    <AppMap
      overlays={useTourOverlays(tour, viewport)}
      camera={camera}
      isInteractive={isExpanded}
      hasStatusBarShade
      onViewportChange={setViewport}
      onGestureStart={() => setFrozenCenter(center)}
      attributionStyle={styles.attribution}
      style={[styles.map, { minHeight: controlsBottom + spacing.xxxl + radii.sheet }]}
    >
      <View style={[styles.header, { top: controlsTop }]}>
        <IconButton
          icon="chevron-down"
          variant="floating"
          label={t('minimize')}
          onPress={navigation.goBack}
        />
        <TourStatusLabel plan={tour.plan} session={tour.session} />
        <IconButton
          icon={isExpanded ? 'arrow-collapse' : 'arrow-expand'}
          variant="floating"
          label={t(isExpanded ? 'collapse' : 'expand')}
          onPress={toggleExpanded}
        />
      </View>
      {isExpanded && (
        <View style={styles.sideControls}>
          <IconButton
            icon="map-marker-plus-outline"
            variant="floating"
            label={t('addPlace')}
            onPress={() => requireSignIn(() => navigation.navigate('AddPlace'))}
          />
          <IconButton
            icon="crosshairs-gps"
            variant="floating"
            color={frozenCenter ? 'text' : 'secondary'}
            label={t('follow')}
            onPress={() => setFrozenCenter(undefined)}
          />
        </View>
      )}
    </AppMap>
  );
}

const styles = StyleSheet.create({
  // The panel's rounded corners overlap the map.
  map: { flexGrow: 1, marginBottom: -radii.sheet },
  attribution: { bottom: radii.sheet + spacing.xs, left: spacing.lg },
  header: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  sideControls: {
    position: 'absolute',
    right: spacing.lg,
    bottom: radii.sheet + spacing.lg,
    gap: spacing.sm,
  },
});
