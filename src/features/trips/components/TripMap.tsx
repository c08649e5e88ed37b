import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useRouteService } from '@/features/routes/ui';
import type { BoundingBox, LatLon, MapCamera } from '@/platform';
import { IconButton } from '@/shared/components';
import { useThemeColors } from '@/shared/design/theme';
import { heights, spacing } from '@/shared/design/tokens';
import { createBounds, decodePolyline, isWithinBounds, POLAND_BOUNDS } from '@/shared/geo';
import {
  AppMap,
  createLineOverlay,
  createStopOverlays,
  HERO_CARD_OVERLAP,
  MapHero,
  type StopMarker,
} from '@/shared/map';
import type { PlaybackLogItem } from '../hooks/usePlaybackLog';
import { splitTrackAtGaps } from '../services/trackGeometry';
import type { LocalTrip, TrackPoint } from '../types';

/** Keeps the camera from zooming in too far on a very short track. */
const CAMERA_MARGIN_M = 50;
const MARKER_MARGIN_M = 600;

interface TripMapProps {
  trip: LocalTrip;
  /** The trip's preview is drawn while this is null. */
  points: TrackPoint[] | null;
  logItems: PlaybackLogItem[];
  height: number;
}

function createMarkers(logItems: PlaybackLogItem[], stopIds: string[] = []): StopMarker[] {
  return logItems.flatMap(({ place, isPlayed }) => {
    if (!place) return [];
    const { id, lat, lon } = place;
    const label = stopIds.includes(id) ? String(stopIds.indexOf(id) + 1) : '';
    return { id, lat, lon, label, status: isPlayed ? 'played' : 'unplayed' };
  });
}

/** Frames the track. The remaining stops of an unfinished route would shrink it to a dot. */
function getCameraBounds(track: LatLon[], markers: LatLon[]): BoundingBox {
  const nearbyBounds = track.length > 0 ? createBounds(track, MARKER_MARGIN_M) : POLAND_BOUNDS;
  const points = [...track, ...markers.filter((marker) => isWithinBounds(marker, nearbyBounds))];
  return points.length > 0 ? createBounds(points, CAMERA_MARGIN_M) : POLAND_BOUNDS;
}

export function TripMap({ trip, points, logItems, height }: TripMapProps): ReactElement {
  const { t } = useTranslation(['trips', 'common']);
  const colors = useThemeColors();
  const { top } = useSafeAreaInsets();
  const routeService = useRouteService();
  const { routeId, previewPolylines } = trip;
  const stopIds = routeId === null ? undefined : routeService.findRoute(routeId)?.stopIds;

  const preview = useMemo(() => previewPolylines.map(decodePolyline), [previewPolylines]);
  const markers = useMemo(() => createMarkers(logItems, stopIds), [logItems, stopIds]);
  const trackOverlay = useMemo(() => {
    const segments = points?.length ? splitTrackAtGaps(points) : preview;
    return createLineOverlay({ sourceId: 'track', kind: 'recorded', segments }, colors);
  }, [points, preview, colors]);
  const overlays = useMemo(
    () => [trackOverlay, ...createStopOverlays(markers, colors)],
    [trackOverlay, markers, colors],
  );
  const camera = useMemo(
    (): MapCamera => ({
      bounds: getCameraBounds(preview.flat(), markers),
      padding: {
        top: top + heights.button + spacing.md,
        bottom: HERO_CARD_OVERLAP + heights.target,
        left: spacing.xxxl,
        right: spacing.xxxl,
      },
    }),
    [preview, markers, top],
  );

  function renderExpandedMap(onClose: () => void): ReactElement {
    return (
      <Modal
        statusBarTranslucent
        navigationBarTranslucent
        animationType="fade"
        onRequestClose={onClose}
      >
        <AppMap
          overlays={overlays}
          camera={camera}
          hasStatusBarShade
          attributionStyle={styles.attribution}
          style={styles.expandedMap}
        >
          <IconButton
            icon="close"
            variant="floating"
            label={t('common:actions.close')}
            onPress={onClose}
            style={[styles.closeButton, { top: top + spacing.xs }]}
          />
        </AppMap>
      </Modal>
    );
  }

  return (
    <MapHero
      overlays={overlays}
      camera={camera}
      height={height}
      expandLabel={t('expandMap')}
      expandButtonStyle={styles.expandButton}
      renderExpandedMap={renderExpandedMap}
    />
  );
}

const styles = StyleSheet.create({
  attribution: { left: spacing.lg, bottom: HERO_CARD_OVERLAP + spacing.xs },
  // To the left of the delete button of `TripDetailBar`.
  expandButton: { right: spacing.lg + heights.target + spacing.sm },
  closeButton: { position: 'absolute', left: spacing.lg },
  expandedMap: { flex: 1 },
});
