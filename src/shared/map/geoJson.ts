import type { Feature, FeatureCollection, GeoJsonProperties } from 'geojson';
import type { LatLon } from '@/platform';
import { toCoordinates } from '../geo';

export function createFeatureCollection(features: Feature[]): FeatureCollection {
  return { type: 'FeatureCollection', features };
}

export function createPointFeature(point: LatLon, properties: GeoJsonProperties = {}): Feature {
  return {
    type: 'Feature',
    geometry: { type: 'Point', coordinates: toCoordinates(point) },
    properties,
  };
}

export function createLineFeature(points: readonly LatLon[]): Feature {
  return {
    type: 'Feature',
    geometry: { type: 'LineString', coordinates: points.map(toCoordinates) },
    properties: {},
  };
}
