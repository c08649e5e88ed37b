import type { Feature } from 'geojson';
import type { LatLon, MapLayer, MapOverlay } from '@/platform';
import type { ThemeColors } from '../design/tokens';
import { createFeatureCollection, createPointFeature } from './geoJson';
import { MAP_IMAGE_SCALE, MAP_LABEL_FONT } from './mapImages';
import { STOP_APPEARANCES, type StopMarkerStatus } from './stopAppearances';

export interface StopMarker extends LatLon {
  id: string;
  /** The stop's number, or an empty string. */
  label: string;
  status: StopMarkerStatus;
}

const DOT_LAYERS: MapLayer[] = [
  {
    id: 'stop-dots',
    type: 'circle',
    paint: {
      'circle-radius': 5,
      'circle-color': ['get', 'fillColor'],
      'circle-stroke-color': ['get', 'outlineColor'],
      'circle-stroke-width': 2,
    },
  },
];

const MARKER_LAYERS: MapLayer[] = [
  {
    id: 'stop-markers',
    type: 'symbol',
    layout: {
      'symbol-sort-key': ['get', 'sortKey'],
      'icon-image': ['get', 'imageName'],
      'icon-size': MAP_IMAGE_SCALE,
      'text-field': ['get', 'label'],
      'text-font': MAP_LABEL_FONT,
      'text-size': ['get', 'textSize'],
      'text-padding': 0,
    },
    // The map's glyphs have one weight. A halo in the text's colour makes the number bold.
    paint: {
      'text-color': ['get', 'outlineColor'],
      'text-halo-color': ['get', 'outlineColor'],
      'text-halo-width': 0.45,
    },
  },
];

function createStopFeature(stop: StopMarker, index: number, colors: ThemeColors): Feature {
  const { id, label, status } = stop;
  const { textSize, fill, outline } = STOP_APPEARANCES[status];
  return createPointFeature(stop, {
    id,
    status,
    textSize,
    label: status === 'played' ? '' : label,
    imageName: `stop-${status}`,
    sortKey: status === 'next' ? -1 : index,
    fillColor: colors[fill],
    outlineColor: colors[outline],
  });
}

/**
 * A stop is a numbered marker or, where markers would overlap, a dot. The dots have their own
 * source, because missing glyphs blank every layer of a source.
 */
export function createStopOverlays(
  stops: readonly StopMarker[],
  colors: ThemeColors,
  onStopPress?: (stopId: string) => void,
): MapOverlay[] {
  const data = createFeatureCollection(
    stops.map((stop, index) => createStopFeature(stop, index, colors)),
  );
  const onFeaturePress =
    onStopPress && ((feature: Feature) => onStopPress(String(feature.properties?.id)));
  return [
    { sourceId: 'stops', data, layers: DOT_LAYERS, onFeaturePress },
    { sourceId: 'stop-markers', data, layers: MARKER_LAYERS, onFeaturePress },
  ];
}
