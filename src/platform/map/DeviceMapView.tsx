import {
  Camera,
  Images,
  Map as MapLibreMap,
  type CameraRef,
  type InitialViewState,
  type MapRef,
  type ViewState,
} from '@maplibre/maplibre-react-native';
import { Fragment, useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DeviceMapOverlay } from './DeviceMapOverlay';
import { NO_MAP_PADDING } from './mapOptions';
import type { MapCamera, MapViewProps } from './MapView';

function toViewState(camera: MapCamera): InitialViewState {
  const { padding = NO_MAP_PADDING } = camera;
  if ('bounds' in camera) return { bounds: camera.bounds, padding };
  const { center, zoom } = camera;
  return { center: [center.lon, center.lat], padding, ...(zoom !== undefined && { zoom }) };
}

export function DeviceMapView({
  mapStyle,
  overlays,
  images,
  camera,
  cameraDurationMs,
  isInteractive,
  onViewportChange,
  onGestureStart,
  onMapPress,
}: MapViewProps): ReactElement {
  const mapRef = useRef<MapRef>(null);
  const cameraRef = useRef<CameraRef>(null);
  const appliedCameraRef = useRef(camera);
  const [initialViewState] = useState(() => toViewState(camera));
  const [styleLoadCount, setStyleLoadCount] = useState(0);
  // The library would otherwise serialize the style on every render.
  const serializedStyle = useMemo(() => JSON.stringify(mapStyle), [mapStyle]);

  useEffect(() => {
    // The native camera ignores commands until the first style has loaded.
    if (styleLoadCount === 0 || camera === appliedCameraRef.current) return;
    appliedCameraRef.current = camera;
    const easing = cameraDurationMs > 0 ? 'ease' : undefined;
    cameraRef.current
      ?.setStop({ ...toViewState(camera), duration: cameraDurationMs, easing })
      .catch(console.warn);
  }, [camera, cameraDurationMs, styleLoadCount]);

  function reportViewport(
    { bounds, center: [lon, lat], zoom }: ViewState,
    isUserGesture = false,
  ): void {
    onViewportChange?.({ bounds, center: { lat, lon }, zoom, isUserGesture });
  }

  function handleStyleLoad(): void {
    setStyleLoadCount((count) => count + 1);
    mapRef.current?.getViewState().then(reportViewport, console.warn);
  }

  // A new layer is always added on top, and after a style change Android restores the sources in
  // hash order. Remounting all overlays in both cases keeps their drawing order.
  const overlayOrderKey = `${styleLoadCount}:${overlays.map(({ sourceId }) => sourceId).join()}`;

  return (
    <View style={StyleSheet.absoluteFill} pointerEvents={isInteractive ? 'auto' : 'none'}>
      <MapLibreMap
        ref={mapRef}
        testID="map-view"
        mapStyle={serializedStyle}
        // A SurfaceView ignores rounded corners and screen transitions.
        androidView="texture"
        attribution={false}
        logo={false}
        compass={false}
        touchRotate={false}
        touchPitch={false}
        onDidFinishLoadingStyle={handleStyleLoad}
        onRegionWillChange={({ nativeEvent }) => {
          if (nativeEvent.userInteraction) onGestureStart?.();
        }}
        onRegionDidChange={({ nativeEvent }) =>
          reportViewport(nativeEvent, nativeEvent.userInteraction)
        }
        onPress={({ nativeEvent }) => {
          const [lon, lat] = nativeEvent.lngLat;
          onMapPress?.({ lat, lon });
        }}
      >
        <Camera ref={cameraRef} initialViewState={initialViewState} />
        <Images key={styleLoadCount} images={images} />
        <Fragment key={overlayOrderKey}>
          {styleLoadCount > 0 &&
            overlays.map((overlay) => <DeviceMapOverlay key={overlay.sourceId} {...overlay} />)}
        </Fragment>
      </MapLibreMap>
    </View>
  );
}
