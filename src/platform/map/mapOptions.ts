import type { GeoJSONSourceSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { MapOverlay, MapPadding } from './MapView';

export const NO_MAP_PADDING: MapPadding = { top: 0, right: 0, bottom: 0, left: 0 };

/** Extends a 32 dp pin to a 48 dp touch target. */
export const PRESS_TOLERANCE_DP = 8;

type ClusterOptions = Pick<
  GeoJSONSourceSpecification,
  'cluster' | 'clusterRadius' | 'clusterMaxZoom' | 'clusterProperties'
>;

export function toClusterOptions(clustering: MapOverlay['clustering']): ClusterOptions {
  if (!clustering) return {};
  return {
    cluster: true,
    clusterRadius: clustering.radius,
    clusterMaxZoom: clustering.maxZoom,
    ...(clustering.properties && { clusterProperties: clustering.properties }),
  };
}
