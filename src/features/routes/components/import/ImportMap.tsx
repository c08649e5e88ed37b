import { useMemo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import type { MapOverlay } from '@/platform';
import { useThemeColors } from '@/shared/design/theme';
import { radii, type ThemeColors } from '@/shared/design/tokens';
import {
  AppMap,
  createFeatureCollection,
  createLineOverlay,
  createPointFeature,
  createStopOverlays,
  type StopMarker,
} from '@/shared/map';
import type { PlaceAlongLine } from '../../services/placesAlongLine';
import type { ImportedLine } from '../../services/routeImport';
import { createFramingCamera } from '../routeCamera';

const WINDOW_HEIGHT_FRACTION = 0.26;

interface ImportMapProps {
  line: ImportedLine;
  places: PlaceAlongLine[];
  selectedPlaces: PlaceAlongLine[];
}

export function ImportMap({ line, places, selectedPlaces }: ImportMapProps): ReactElement {
  const colors = useThemeColors();
  const height = useWindowDimensions().height * WINDOW_HEIGHT_FRACTION;
  const camera = useMemo(() => createFramingCamera(line.points), [line]);
  const lineOverlay = useMemo(
    () =>
      createLineOverlay(
        { sourceId: 'imported-line', segments: [line.points], kind: 'planned' },
        colors,
      ),
    [line, colors],
  );
  const placeOverlays = useMemo(() => {
    const markers = selectedPlaces.map(({ place }, index): StopMarker => ({
      ...place,
      label: String(index + 1),
      status: 'planned',
    }));
    return [createDotOverlay(places, colors), ...createStopOverlays(markers, colors)];
  }, [places, selectedPlaces, colors]);
  return (
    <AppMap
      overlays={[lineOverlay, ...placeOverlays]}
      camera={camera}
      isInteractive={false}
      style={[styles.map, { height }]}
    />
  );
}

function createDotOverlay(places: PlaceAlongLine[], colors: ThemeColors): MapOverlay {
  return {
    sourceId: 'offered-places',
    data: createFeatureCollection(
      places.map(({ place }) => createPointFeature(place, { color: colors[place.category] })),
    ),
    layers: [
      {
        id: 'offered-place-dots',
        type: 'circle',
        paint: {
          'circle-radius': 4,
          'circle-color': ['get', 'color'],
          'circle-stroke-color': colors.surface,
          'circle-stroke-width': 1.5,
        },
      },
    ],
  };
}

const styles = StyleSheet.create({ map: { borderRadius: radii.card } });
