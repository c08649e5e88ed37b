import { useCallback } from 'react';
import type { Place } from '@/shared/api';
import { useRefresh } from '@/shared/hooks/useRefresh';
import type { PlaceService } from '../types';
import { useOwnPlace } from './useOwnPlace';
import { usePlaceQuery } from './usePlaceQuery';
import { usePlaceService } from './usePlaceService';

interface PlaceDetail {
  place: Place | null;
  isPending: boolean;
  error?: unknown;
  retryRefresh: () => void;
}

/** The cached place at once, then the server's version, so that edits and withdrawals show. */
export function usePlaceDetail(placeId: string): PlaceDetail {
  const placeService = usePlaceService();
  const isUnsent = Boolean(useOwnPlace(placeId)?.submission);
  const cachedPlace = usePlaceQuery(
    useCallback(({ findPlace }: PlaceService) => findPlace(placeId), [placeId]),
  );
  const { result: fetchedPlace, ...refreshState } = useRefresh(
    useCallback(async () => {
      try {
        return isUnsent ? null : await placeService.refreshPlace(placeId);
      } catch (error) {
        if (!placeService.findPlace(placeId)) await placeService.restoreAllCells();
        throw error;
      }
    }, [placeService, placeId, isUnsent]),
  );
  return { place: cachedPlace ?? fetchedPlace ?? null, ...refreshState };
}
