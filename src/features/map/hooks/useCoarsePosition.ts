import { useMemo } from 'react';
import type { LatLon } from '@/platform';
import { useVisibleStore } from '@/shared/hooks/useVisibleStore';
import { useCoreServices } from '@/shared/services/useCoreServices';
import { createCoarsePositionSelector } from '../services/coarsePosition';

/** Like `usePosition`, but renders only after each `stepM` of movement. */
export function useCoarsePosition(stepM: number): LatLon | null {
  const selector = useMemo(() => createCoarsePositionSelector(stepM), [stepM]);
  return useVisibleStore(useCoreServices().locationService.store, selector);
}
