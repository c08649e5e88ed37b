import { useMemo, useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, useWindowDimensions } from 'react-native';
import { usePlaceOverlays } from '@/features/places/ui';
import type { MapCamera, MapOverlay, MapViewport } from '@/platform';
import type { RouteStop } from '@/shared/api';
import { radii, spacing } from '@/shared/design/tokens';
import { AppMap } from '@/shared/map';
import { hasEnoughStops, MAX_STOP_COUNT } from '../../services/routeRules';

const WINDOW_HEIGHT_FRACTION = 0.23;

interface EditorMapProps {
  stops: RouteStop[];
  routeOverlays: MapOverlay[];
  camera: MapCamera;
  onPress: () => void;
}

/** The editor's preview. Until the route has a line, it also shows the places around it. */
export function EditorMap({ stops, routeOverlays, camera, onPress }: EditorMapProps): ReactElement {
  const [viewport, setViewport] = useState<MapViewport | null>(null);
  const hiddenPlaceIds = useMemo(() => stops.map(({ id }) => id), [stops]);
  const hasPins = !hasEnoughStops(stops);
  const pins = usePlaceOverlays({ viewport: hasPins ? viewport : null, hiddenPlaceIds });
  // Beside a stop, a cluster's count would be mistaken for a stop's number.
  const isClustered = stops.length === 0;
  const pinOverlays = isClustered
    ? pins.overlays
    : pins.overlays.map((overlay) => ({ ...overlay, clustering: undefined }));
  const height = useWindowDimensions().height * WINDOW_HEIGHT_FRACTION;
  return (
    <AppMap
      // MapLibre fixes a source's clustering when it creates the source.
      key={String(isClustered)}
      overlays={hasPins ? [...pinOverlays, ...routeOverlays] : routeOverlays}
      camera={camera}
      isInteractive={false}
      onViewportChange={setViewport}
      style={[styles.map, { height }]}
    >
      <Pressable
        aria-hidden
        focusable={false}
        disabled={stops.length >= MAX_STOP_COUNT}
        onPress={onPress}
        style={styles.pressableArea}
      />
    </AppMap>
  );
}

const styles = StyleSheet.create({
  map: { borderRadius: radii.card },
  // Leaves the attribution at the bottom pressable.
  pressableArea: { position: 'absolute', top: 0, left: 0, right: 0, bottom: spacing.xxxl },
});
