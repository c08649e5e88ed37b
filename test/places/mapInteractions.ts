import { act } from '@testing-library/react-native';
import { createBounds } from '@/shared/geo';

export function getOverlay(adapters, sourceId) {
  return adapters.MapView.getProps().overlays.find((overlay) => overlay.sourceId === sourceId);
}

export function listPinLabels(adapters, sourceId = 'places') {
  return getOverlay(adapters, sourceId).data.features.map(({ properties }) => properties.label);
}

/** Reports the end of a movement, as the native map does. */
export async function moveMap(adapters, center, overrides = {}) {
  const viewport = { center, bounds: createBounds([center], 500), zoom: 15, isUserGesture: false };
  await act(async () =>
    adapters.MapView.getProps().onViewportChange({ ...viewport, ...overrides }),
  );
}
