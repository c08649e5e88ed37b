import type { ExpressionSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { Feature, FeatureCollection } from 'geojson';
import type { LatLon, MapLayer, MapOverlay } from '@/platform';
import type { Place, PlaceCluster } from '@/shared/api';
import type { ThemeColors } from '@/shared/design/tokens';
import {
  createFeatureCollection,
  createPointFeature,
  MAP_IMAGE_SCALE,
  MAP_LABEL_FONT,
} from '@/shared/map';

type Pin = LatLon & Pick<Place, 'category' | 'status'>;

const SELECTED_PIN_SCALE = 1.33;
export const SELECTED_PIN_HEIGHT = 54;

const PLACE_COUNT: ExpressionSpecification = ['get', 'placeCount'];
const IS_PIN: ExpressionSpecification = ['has', 'icon'];
const IS_CLUSTER: ExpressionSpecification = ['!', IS_PIN];

/** Summing `placeCount` lets the map merge the server's clusters as well as single places. */
const CLUSTERING = {
  radius: 54,
  maxZoom: 17,
  properties: { placeCount: [['+', ['accumulated'], PLACE_COUNT], PLACE_COUNT] },
};

const PIN_LAYOUT = {
  'icon-image': ['get', 'icon'] as ExpressionSpecification,
  'icon-size': MAP_IMAGE_SCALE,
  'icon-anchor': 'bottom',
  'icon-allow-overlap': true,
} as const;

const SELECTED_PIN_LAYERS: MapLayer[] = [
  {
    id: 'selected-pin-icon',
    type: 'symbol',
    layout: { ...PIN_LAYOUT, 'icon-size': MAP_IMAGE_SCALE * SELECTED_PIN_SCALE },
  },
];

function getIconName({ category, status }: Pin): string {
  return `${status === 'published' ? 'pin' : 'pending'}-${category}`;
}

export function createPlaceFeature(place: Place, label: string): Feature {
  return createPointFeature(place, {
    id: place.id,
    icon: getIconName(place),
    label,
    placeCount: 1,
  });
}

export function createClusterFeature(cluster: PlaceCluster): Feature {
  return createPointFeature(cluster, { placeCount: cluster.placeCount });
}

function getClusterRadius(extraRadius: number): ExpressionSpecification {
  return ['+', extraRadius, ['step', PLACE_COUNT, 11, 2, 14, 10, 16, 100, 18, 1000, 22]];
}

function createMarkerLayers(sourceId: string, colors: ThemeColors): MapLayer[] {
  return [
    {
      id: `${sourceId}-cluster-halos`,
      type: 'circle',
      filter: IS_CLUSTER,
      paint: {
        'circle-color': colors.primary,
        'circle-opacity': 0.25,
        'circle-radius': getClusterRadius(7),
      },
    },
    {
      id: `${sourceId}-clusters`,
      type: 'circle',
      filter: IS_CLUSTER,
      paint: {
        'circle-color': colors.primary,
        'circle-radius': getClusterRadius(0),
        'circle-stroke-color': colors.surface,
        'circle-stroke-width': 2,
      },
    },
    { id: `${sourceId}-pins`, type: 'symbol', filter: IS_PIN, layout: PIN_LAYOUT },
  ];
}

function createLabelLayers(sourceId: string, colors: ThemeColors): MapLayer[] {
  return [
    {
      id: `${sourceId}-names`,
      type: 'symbol',
      filter: IS_PIN,
      layout: {
        'text-field': ['get', 'label'],
        'text-font': MAP_LABEL_FONT,
        'text-size': 12,
        'text-anchor': 'top',
        // More than the default icon and text padding, or a name collides with its own pin.
        'text-offset': [0, 0.42],
        'text-max-width': 8,
        'text-line-height': 1.15,
      },
      paint: {
        'text-color': colors.text,
        'text-halo-color': colors.mapEarth,
        'text-halo-width': 1.5,
      },
    },
    // The upper layer wins a collision, so these invisible copies keep names off the pins.
    {
      id: `${sourceId}-collision-boxes`,
      type: 'symbol',
      filter: IS_PIN,
      layout: PIN_LAYOUT,
      paint: { 'icon-opacity': 0 },
    },
    {
      id: `${sourceId}-counts`,
      type: 'symbol',
      filter: IS_CLUSTER,
      layout: {
        'text-field': ['to-string', PLACE_COUNT],
        'text-font': MAP_LABEL_FONT,
        'text-size': 14,
        'text-allow-overlap': true,
        'text-padding': 10,
      },
      // The map's font has no bold weight, so a halo thickens the digits.
      paint: {
        'text-color': colors.onPrimary,
        'text-halo-color': colors.onPrimary,
        'text-halo-width': 0.35,
      },
    },
  ];
}

export interface PlaceLayers {
  sourceId: string;
  isClustered: boolean;
  markerLayers: MapLayer[];
  labelLayers: MapLayer[];
}

export function createPlaceLayers(
  sourceId: string,
  colors: ThemeColors,
  { isClustered = false } = {},
): PlaceLayers {
  return {
    sourceId,
    isClustered,
    markerLayers: createMarkerLayers(sourceId, colors),
    labelLayers: createLabelLayers(sourceId, colors),
  };
}

/** Text has its own source, because missing glyphs blank every layer of a source. */
export function createPlaceOverlays(
  { sourceId, isClustered, markerLayers, labelLayers }: PlaceLayers,
  data: FeatureCollection,
  onFeaturePress?: (feature: Feature) => void,
): MapOverlay[] {
  const clustering = isClustered ? CLUSTERING : undefined;
  return [
    { sourceId, data, clustering, layers: markerLayers, onFeaturePress },
    { sourceId: `${sourceId}-labels`, data, clustering, layers: labelLayers },
  ];
}

/** One enlarged pin, hollow unless it is published. */
export function createSelectedPinOverlay(pin: Pin | null): MapOverlay {
  const features = pin ? [createPointFeature(pin, { icon: getIconName(pin) })] : [];
  return {
    sourceId: 'selected-pin',
    data: createFeatureCollection(features),
    layers: SELECTED_PIN_LAYERS,
  };
}
