import { useMemo } from 'react';
import { useVisibleStore } from '@/shared/hooks/useVisibleStore';
import type { PlaceService } from '../types';
import { usePlaceService } from './usePlaceService';

/** Runs `query`, which must be memoized, again whenever the loaded places change. */
export function usePlaceQuery<Result>(query: (placeService: PlaceService) => Result): Result {
  const placeService = usePlaceService();
  const revision = useVisibleStore(placeService.store, (state) => state.revision);
  return useMemo(() => ({ revision, result: query(placeService) }), [query, placeService, revision])
    .result;
}
