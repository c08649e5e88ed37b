import { useCallback } from 'react';
import type { LatLon } from '@/platform';
import { matchesCategories, type NearbyPlace, type PlaceService } from '@/features/places';
import { usePlaceQuery, usePlaceService } from '@/features/places/ui';
import type { PlaceCategory } from '@/shared/api';
import { createBounds } from '@/shared/geo';
import { useRefresh } from '@/shared/hooks/useRefresh';
import { useCoarsePosition } from './useCoarsePosition';

const NEARBY_RADIUS_M = 5000;
const SORT_STEP_M = 20;

export interface NearbyState {
  /** The point from which the distances are measured. */
  origin: LatLon | null;
  places: NearbyPlace[];
  /** `unavailable`: part of the area is neither cached nor obtainable from the server. */
  status: 'locating' | 'loading' | 'unavailable' | 'loaded';
  retryRefresh: () => void;
}

export function useNearbyPlaces(categories: readonly PlaceCategory[]): NearbyState {
  const { getCellIds, refreshCells } = usePlaceService();
  const origin = useCoarsePosition(SORT_STEP_M);
  const joinedCellIds = origin && getCellIds(createBounds([origin], NEARBY_RADIUS_M)).join();
  const { result, isPending, retryRefresh } = useRefresh(
    useCallback(
      (signal: AbortSignal) => refreshCells(joinedCellIds?.split(',') ?? [], { signal }),
      [refreshCells, joinedCellIds],
    ),
  );
  const places = usePlaceQuery(
    useCallback(
      ({ findPlacesWithin }: PlaceService) =>
        (origin ? findPlacesWithin(origin, NEARBY_RADIUS_M) : []).filter(({ place }) =>
          matchesCategories(place, categories),
        ),
      [origin, categories],
    ),
  );

  function getStatus(): NearbyState['status'] {
    if (!origin) return 'locating';
    if (isPending) return 'loading';
    return result?.missingCellIds.length ? 'unavailable' : 'loaded';
  }

  return { origin, places, status: getStatus(), retryRefresh };
}
