import { useStore } from 'zustand';
import type { Profile } from '@/shared/api';
import { useCoreServices } from '@/shared/services/useCoreServices';

/** Null for a guest. */
export function useProfile(): Profile | null {
  return useStore(useCoreServices().sessionStore, (state) => state.profile);
}
