import type {
  CircleLayerSpecification,
  LineLayerSpecification,
  StyleSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import type { Feature, FeatureCollection } from 'geojson';
import type { BoundingBox, LatLon } from '../types';

export type MapStyle = StyleSpecification;

export type MapLayer =
  | Omit<CircleLayerSpecification, 'source'>
  | Omit<LineLayerSpecification, 'source'>
  | Omit<SymbolLayerSpecification, 'source'>;

/** A GeoJSON source with its layers. Keep `data` and `layers` referentially stable. */
export interface MapOverlay {
  sourceId: string;
  data: FeatureCollection;
  /** `properties` are the style specification's `clusterProperties`, in their long form. */
  clustering?: { radius: number; maxZoom: number; properties?: Record<string, unknown> };
  layers: MapLayer[];
  onFeaturePress?(feature: Feature): void;
}

export interface MapPadding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

/** Without `zoom`, the current zoom is kept. */
export type MapCamera = ({ center: LatLon; zoom?: number } | { bounds: BoundingBox }) & {
  padding?: MapPadding;
};

export interface MapViewport {
  bounds: BoundingBox;
  center: LatLon;
  zoom: number;
  isUserGesture: boolean;
}

/** The map fills its parent, stays north-up and draws no controls or attribution of its own. */
export interface MapViewProps {
  mapStyle: MapStyle;
  /** Drawn in order, the last on top. */
  overlays: MapOverlay[];
  /** Bundled image assets by name, registered at a pixel ratio of 1. */
  images: Record<string, number>;
  /** The initial view. Passing a different object moves the camera. */
  camera: MapCamera;
  cameraDurationMs: number;
  isInteractive: boolean;
  /** Called when the map is first laid out and whenever a movement ends. */
  onViewportChange?(viewport: MapViewport): void;
  /** Called when the user begins to pan or zoom. */
  onGestureStart?(): void;
  /** Called for a press that no overlay handles. */
  onMapPress?(point: LatLon): void;
}
