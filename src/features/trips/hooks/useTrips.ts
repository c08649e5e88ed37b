import { useStore } from 'zustand';
import type { TripState } from '../types';
import { useTripService } from './useTripService';

export function useTrips<Selection>(selector: (state: TripState) => Selection): Selection {
  return useStore(useTripService().store, selector);
}
