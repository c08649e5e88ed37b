import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import type { LatLon, MapCamera, MapPadding } from '@/platform';
import { isWithinBounds, measureDistanceM, POLAND_BOUNDS } from '@/shared/geo';
import { useCoreServices } from '@/shared/services/useCoreServices';

const POSITION_ZOOM = 15;
const PLACE_ZOOM = 17;
/** The camera follows in steps, because moving it on every fix would interrupt gestures. */
const FOLLOW_STEP_M = 100;

interface MapCameraControl {
  camera: MapCamera;
  moveCamera: (camera: MapCamera) => void;
  showPoint: (point: LatLon) => void;
  startFollowing: () => void;
  stopFollowing: () => void;
}

/** Shows Poland until the first fix, then follows the user until the map is moved elsewhere. */
export function useMapCamera(
  padding: MapPadding,
  focusPoint: LatLon | undefined,
): MapCameraControl {
  const { store } = useCoreServices().locationService;
  const countryCamera = useMemo(() => ({ bounds: POLAND_BOUNDS, padding }), [padding]);
  const [camera, setCamera] = useState<MapCamera>();
  // A new object restarts following, and null stops it.
  const [followRequest, setFollowRequest] = useState<{ isExplicit: boolean } | null>({
    isExplicit: false,
  });
  const [shownFocusPoint, setShownFocusPoint] = useState<LatLon>();

  useFocusEffect(
    useCallback(() => {
      if (!followRequest) return;
      let center: LatLon | undefined;

      function followPosition(): void {
        const { position } = store.getState();
        if (!position || (center && measureDistanceM(center, position) < FOLLOW_STEP_M)) return;
        // Someone who plans a trip from abroad sees Poland, because the basemap ends at its borders.
        if (!followRequest?.isExplicit && !isWithinBounds(position, POLAND_BOUNDS)) return;
        center = { lat: position.lat, lon: position.lon };
        setCamera({ center, zoom: POSITION_ZOOM, padding });
      }

      followPosition();
      return store.subscribe(followPosition);
    }, [store, followRequest, padding]),
  );

  function moveCamera(nextCamera: MapCamera): void {
    setFollowRequest(null);
    setCamera({ ...nextCamera, padding });
  }

  function showPoint({ lat, lon }: LatLon): void {
    moveCamera({ center: { lat, lon }, zoom: PLACE_ZOOM });
  }

  if (focusPoint && focusPoint !== shownFocusPoint) {
    setShownFocusPoint(focusPoint);
    showPoint(focusPoint);
  }

  return {
    camera: camera ?? countryCamera,
    moveCamera,
    showPoint,
    startFollowing: () => setFollowRequest({ isExplicit: true }),
    stopFollowing: () => setFollowRequest(null),
  };
}
