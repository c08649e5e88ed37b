import { useFocusEffect } from '@react-navigation/native';
import { useStore } from 'zustand';
import type { LocationAccess, LocationFix } from '@/platform';
import { useVisibleStore } from '../hooks/useVisibleStore';
import { useCoreServices } from '../services/useCoreServices';

/** The user's position, watched while the calling screen is visible. Renders on every fix. */
export function usePosition(): LocationFix | null {
  const { locationService } = useCoreServices();
  useFocusEffect(locationService.watchPosition);
  return useVisibleStore(locationService.store, (state) => state.position);
}

export function useLocationAccess(): LocationAccess {
  return useStore(useCoreServices().locationService.store, (state) => state.access);
}
