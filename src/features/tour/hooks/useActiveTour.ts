import { useStore } from 'zustand';
import { useVisibleStore } from '@/shared/hooks/useVisibleStore';
import type { ActiveTour } from '../types';
import { useTourController } from './useTourController';

/** Renders on every fix while the screen is visible, and never otherwise. */
export function useActiveTour(): ActiveTour | null {
  return useVisibleStore(useTourController().store, (state) => state.tour);
}

export function useIsTourActive(): boolean {
  return useStore(useTourController().store, (state) => state.tour !== null);
}
