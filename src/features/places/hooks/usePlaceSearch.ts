import { useCallback } from 'react';
import type { LatLon } from '@/platform';
import type { Place } from '@/shared/api';
import { useRefresh } from '@/shared/hooks/useRefresh';
import { MAX_NAME_LENGTH } from '../services/placeForm';
import type { PlaceService } from '../types';
import { usePlaceQuery } from './usePlaceQuery';
import { usePlaceService } from './usePlaceService';

const SEARCH_DEBOUNCE_MS = 250;

interface PlaceSearch {
  places: Place[];
  /** `cachedOnly`: the server did not answer, so only places on the phone were searched. */
  status: 'idle' | 'searching' | 'complete' | 'cachedOnly';
}

/** Published places by name: cached ones at once, then the server's. Keep `near` stable. */
export function usePlaceSearch(text: string, near: LatLon | null): PlaceSearch {
  const placeService = usePlaceService();
  const query = text.trim().slice(0, MAX_NAME_LENGTH);
  const loadedPlaces = usePlaceQuery(
    useCallback(
      ({ searchLoadedPlaces }: PlaceService) => searchLoadedPlaces(query, near),
      [query, near],
    ),
  );
  const searchServer = useCallback(
    async (signal: AbortSignal) => {
      if (!query) return null;
      const places = await placeService.searchPlaces(query, near, signal).catch(() => null);
      if (!places && !signal.aborted) await placeService.restoreAllCells();
      return places;
    },
    [placeService, query, near],
  );
  const { result: places, isPending } = useRefresh(searchServer, query ? SEARCH_DEBOUNCE_MS : 0);

  if (!query) return { places: loadedPlaces, status: 'idle' };
  if (isPending) return { places: loadedPlaces, status: 'searching' };
  return places ? { places, status: 'complete' } : { places: loadedPlaces, status: 'cachedOnly' };
}
