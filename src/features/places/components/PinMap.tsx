import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import type { LatLon, MapCamera, MapViewport } from '@/platform';
import type { PlaceCategory } from '@/shared/api';
import { AppText, IconButton } from '@/shared/components';
import { createThemedStyles } from '@/shared/design/theme';
import { heights, radii, spacing } from '@/shared/design/tokens';
import { POLAND_BOUNDS } from '@/shared/geo';
import { AppMap } from '@/shared/map';
import { usePlaceOverlays } from '../hooks/usePlaceOverlays';
import { createSelectedPinOverlay, SELECTED_PIN_HEIGHT } from './placeOverlays';

const PIN_ZOOM = 16.5;
const PRESS_ZOOM_STEP = 3;
/** Centres the pin's head, not its tip. */
const PIN_PADDING = { top: SELECTED_PIN_HEIGHT, right: 0, bottom: 0, left: 0 };

interface PinMapProps {
  point: LatLon | null;
  category: PlaceCategory | null;
  onChange: (point: LatLon) => void;
  /** The edited place, whose saved pin is hidden. */
  placeId?: string;
  /** Shows the button that moves the pin to the user's position. */
  onLocatePress?: () => void;
  style?: StyleProp<ViewStyle>;
}

function createCamera(point: LatLon | null, zoom = PIN_ZOOM): MapCamera {
  return point ? { center: point, zoom, padding: PIN_PADDING } : { bounds: POLAND_BOUNDS };
}

/** A press places the pin. Panning does not, so scrolling the form cannot move it by accident. */
export function PinMap({
  point,
  category,
  onChange,
  placeId,
  onLocatePress,
  style,
}: PinMapProps): ReactElement {
  const { t } = useTranslation('places');
  const styles = useStyles();
  const [viewport, setViewport] = useState<MapViewport | null>(null);
  const [view, setView] = useState({ point, camera: createCamera(point) });
  const hiddenPlaceIds = useMemo(() => (placeId ? [placeId] : []), [placeId]);
  const { overlays } = usePlaceOverlays({ viewport: point && viewport, hiddenPlaceIds });
  const pinOverlay = useMemo(
    () =>
      createSelectedPinOverlay(
        point && { ...point, category: category ?? 'other', status: 'pending' },
      ),
    [point, category],
  );
  if (point?.lat !== view.point?.lat || point?.lon !== view.point?.lon) {
    setView({ point, camera: createCamera(point) });
  }

  /** A press on a wide view is imprecise, so the map zooms in for the next one. */
  function handleMapPress(pressedPoint: LatLon): void {
    const currentZoom = viewport?.zoom ?? PIN_ZOOM;
    const zoom = Math.max(currentZoom, Math.min(currentZoom + PRESS_ZOOM_STEP, PIN_ZOOM));
    setView({ point: pressedPoint, camera: createCamera(pressedPoint, zoom) });
    onChange(pressedPoint);
  }

  return (
    <AppMap
      camera={view.camera}
      overlays={[...overlays, pinOverlay]}
      onViewportChange={setViewport}
      onMapPress={handleMapPress}
      style={[styles.map, style]}
    >
      <View style={styles.hintRow}>
        <AppText variant="caption" maxFontSizeMultiplier={1.3} style={styles.hint}>
          {t(point ? 'form.movePinHint' : 'form.dropPinHint')}
        </AppText>
      </View>
      {onLocatePress && (
        <IconButton
          icon="crosshairs-gps"
          variant="floating"
          color="secondary"
          label={t('form.useMyLocation')}
          onPress={onLocatePress}
          style={styles.locateButton}
        />
      )}
    </AppMap>
  );
}

const useStyles = createThemedStyles((colors) => ({
  map: { height: 184 },
  hintRow: {
    position: 'absolute',
    top: spacing.sm,
    left: spacing.sm,
    right: heights.target + spacing.lg,
    alignItems: 'flex-start',
    pointerEvents: 'none',
  },
  hint: {
    backgroundColor: colors.surface,
    borderRadius: radii.field,
    overflow: 'hidden',
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
  },
  locateButton: { position: 'absolute', top: spacing.sm, right: spacing.sm },
}));
