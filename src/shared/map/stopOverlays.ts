import type { Feature } from 'geojson';
import type { LatLon, MapLayer, MapOverlay } from '@/platform';
import type { ThemeColors } from '../design/tokens';
import { createFeatureCollection, createPointFeature } from './geoJson';
import { MAP_IMAGE_SCALE, MAP_LABEL_FONT } from './mapImages';

export interface StopMarker extends LatLon {
  id: string;
  /** The stop's number, or an empty string. */
  label: string;
  status: 'planned' | 'next' | 'played' | 'unplayed';
}

const APPEARANCES = {
  planned: { radius: 13, fill: 'primaryStrong', ring: 'surface', text: 'surface', textSize: 14 },
  next: { radius: 19, fill: 'primaryStrong', ring: 'surface', text: 'surface', textSize: 19 },
  played: { radius: 13, fill: 'secondary', ring: 'surface', text: 'surface', textSize: 14 },
  unplayed: {
    radius: 12,
    fill: 'surface',
    ring: 'textSecondary',
    text: 'textSecondary',
    textSize: 14,
  },
} as const;

const MARKER_LAYERS: MapLayer[] = [
  {
    id: 'stop-circles',
    type: 'circle',
    paint: {
      'circle-radius': ['get', 'radius'],
      'circle-color': ['get', 'fillColor'],
      'circle-stroke-color': ['get', 'ringColor'],
      'circle-stroke-width': 2,
    },
  },
  {
    id: 'stop-checks',
    type: 'symbol',
    filter: ['==', ['get', 'status'], 'played'],
    layout: { 'icon-image': 'check', 'icon-size': MAP_IMAGE_SCALE, 'icon-allow-overlap': true },
  },
];

const LABEL_LAYERS: MapLayer[] = [
  {
    id: 'stop-numbers',
    type: 'symbol',
    filter: ['!=', ['get', 'status'], 'played'],
    layout: {
      'text-field': ['get', 'label'],
      'text-font': MAP_LABEL_FONT,
      'text-size': ['get', 'textSize'],
      // Of two overlapping stops, only the upper one keeps its number.
      'symbol-sort-key': ['get', 'index'],
    },
    paint: { 'text-color': ['get', 'textColor'] },
  },
];

function createStopFeature(stop: StopMarker, index: number, colors: ThemeColors): Feature {
  const { id, label, status } = stop;
  const { radius, textSize, fill, ring, text } = APPEARANCES[status];
  return createPointFeature(stop, {
    id,
    index,
    label,
    status,
    radius,
    textSize,
    fillColor: colors[fill],
    ringColor: colors[ring],
    textColor: colors[text],
  });
}

/** Numbers have their own source, because missing glyphs blank every layer of a source. */
export function createStopOverlays(
  stops: readonly StopMarker[],
  colors: ThemeColors,
  onStopPress?: (stopId: string) => void,
): MapOverlay[] {
  const data = createFeatureCollection(
    stops.map((stop, index) => createStopFeature(stop, index, colors)).reverse(),
  );
  const onFeaturePress =
    onStopPress && ((feature: Feature) => onStopPress(String(feature.properties?.id)));
  return [
    { sourceId: 'stops', data, layers: MARKER_LAYERS, onFeaturePress },
    { sourceId: 'stop-labels', data, layers: LABEL_LAYERS },
  ];
}
