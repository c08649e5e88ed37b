import { useCallback, useEffect, useState } from 'react';
import type { LatLon } from '@/platform';
import type { Place } from '@/shared/api';
import { useIsOnline } from '@/shared/hooks/useIsOnline';
import { logRejection } from '@/shared/utils/errors';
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
  const isOnline = useIsOnline();
  const query = text.trim().slice(0, MAX_NAME_LENGTH);
  const [response, setResponse] = useState<{ query: string; places: Place[] | null }>();
  const loadedPlaces = usePlaceQuery(
    useCallback(
      ({ searchLoadedPlaces }: PlaceService) => searchLoadedPlaces(query, near),
      [query, near],
    ),
  );

  // `isOnline` is a dependency so that the search is repeated on reconnection.
  useEffect(() => {
    if (!query) return;
    const abortController = new AbortController();
    const { signal } = abortController;

    async function searchServer(): Promise<void> {
      const places = await placeService.searchPlaces(query, near, signal).catch(() => null);
      if (!places && !signal.aborted) await placeService.restoreAllCells();
      if (!signal.aborted) setResponse({ query, places });
    }

    const timer = setTimeout(
      () => logRejection('Searching places', searchServer()),
      SEARCH_DEBOUNCE_MS,
    );
    return () => {
      clearTimeout(timer);
      abortController.abort();
    };
  }, [placeService, query, near, isOnline]);

  if (!query) return { places: loadedPlaces, status: 'idle' };
  if (response?.query !== query) return { places: loadedPlaces, status: 'searching' };
  return {
    places: response.places ?? loadedPlaces,
    status: response.places ? 'complete' : 'cachedOnly',
  };
}
