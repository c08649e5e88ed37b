import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import type { LatLon } from '@/platform';
import { useCoreServices } from '@/shared/services/useCoreServices';

/** The last known position when the screen gained focus. It starts no GPS and stays fixed. */
export function usePositionAtFocus(): LatLon | null {
  const { store } = useCoreServices().locationService;
  const [position, setPosition] = useState(store.getState().position);
  useFocusEffect(useCallback(() => setPosition(store.getState().position), [store]));
  return position;
}
