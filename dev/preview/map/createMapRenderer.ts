import { Asset } from 'expo-asset';
import { Map as MapLibreMap, type MapMouseEvent, type PointLike } from 'maplibre-gl';
import type { BoundingBox, MapCamera, MapViewProps } from '@/platform';
import { NO_MAP_PADDING, PRESS_TOLERANCE_DP } from '@/platform/map/mapOptions';
import { toCoordinates } from '@/shared/geo';
import { publishMapState } from './mapInspection';
import { MAP_REQUEST_ERROR_PREFIX } from './mapResources';
import { mergeOverlaysIntoStyle, updateMapContent } from './overlayStyle';

/** Requests with this scheme reach `loadMapResource` instead of the browser's network stack. */
export const RESOURCE_PROTOCOL = 'simulated';

export interface MapRenderer {
  map: MapLibreMap;
  updateProps(props: MapViewProps): void;
}

function moveCamera(map: MapLibreMap, camera: MapCamera, duration: number): void {
  const { padding = NO_MAP_PADDING } = camera;
  if ('bounds' in camera) {
    map.fitBounds(camera.bounds, { padding, duration, linear: true });
    return;
  }
  // Unlike `padding`, `offset` does not persist into later camera moves.
  map.easeTo({
    center: toCoordinates(camera.center),
    zoom: camera.zoom ?? map.getZoom(),
    offset: [(padding.left - padding.right) / 2, (padding.top - padding.bottom) / 2],
    duration,
  });
}

function handlePress({ target: map, point, lngLat }: MapMouseEvent, props: MapViewProps): void {
  const hitBox: [PointLike, PointLike] = [
    [point.x - PRESS_TOLERANCE_DP, point.y - PRESS_TOLERANCE_DP],
    [point.x + PRESS_TOLERANCE_DP, point.y + PRESS_TOLERANCE_DP],
  ];
  for (const { layers, onFeaturePress } of [...props.overlays].reverse()) {
    if (!onFeaturePress) continue;
    const options = { layers: layers.map(({ id }) => id) };
    const [feature] = [point, hitBox].flatMap((area) => map.queryRenderedFeatures(area, options));
    if (!feature) continue;
    const { id, geometry, properties } = feature;
    return onFeaturePress({ type: 'Feature', id, geometry, properties });
  }
  props.onMapPress?.({ lat: lngLat.lat, lon: lngLat.lng });
}

function createMap(container: HTMLElement, props: MapViewProps): MapLibreMap {
  const map = new MapLibreMap({
    container,
    style: mergeOverlaysIntoStyle(props),
    attributionControl: false,
    dragRotate: false,
    touchPitch: false,
    trackResize: false,
    fadeDuration: 0,
    transformRequest: (url) => ({ url: `${RESOURCE_PROTOCOL}://${url}` }),
  });
  map.touchZoomRotate.disableRotation();
  map.keyboard.disableRotation();
  map.on('error', ({ error }) => {
    if (!error.message.startsWith(MAP_REQUEST_ERROR_PREFIX)) console.error(error);
  });
  return map;
}

export function createMapRenderer(container: HTMLElement, initialProps: MapViewProps): MapRenderer {
  const map = createMap(container, initialProps);
  let props = initialProps;
  let renderedProps = initialProps;
  let isStyleLoaded = false;

  function renderContent(): void {
    if (!isStyleLoaded) return;
    updateMapContent(map, renderedProps, props);
    renderedProps = props;
  }

  map.setMissingStyleImageResolver(async (imageName) => {
    const asset = props.images[imageName];
    if (asset === undefined) return;
    const response = await fetch(Asset.fromModule(asset).uri);
    const image = await createImageBitmap(await response.blob());
    if (container.isConnected && !map.hasImage(imageName)) map.addImage(imageName, image);
  });
  map.on('style.load', () => {
    if (isStyleLoaded) return;
    isStyleLoaded = true;
    renderContent();
  });
  map.on('click', (event) => handlePress(event, renderedProps));
  map.on('movestart', ({ originalEvent }) => {
    if (originalEvent) props.onGestureStart?.();
  });
  map.on('moveend', ({ originalEvent }) => {
    const { lat, lng } = map.getCenter();
    props.onViewportChange?.({
      bounds: map.getBounds().toArray().flat() as BoundingBox,
      center: { lat, lon: lng },
      zoom: map.getZoom(),
      isUserGesture: originalEvent !== undefined,
    });
  });
  publishMapState(map, () => renderedProps.overlays);
  moveCamera(map, props.camera, 0);

  return {
    map,
    updateProps(nextProps) {
      const hasCameraChanged = nextProps.camera !== props.camera;
      props = nextProps;
      renderContent();
      if (hasCameraChanged) moveCamera(map, props.camera, props.cameraDurationMs);
    },
  };
}
