import pLimit from 'p-limit';
import { useEffect, useMemo, useState } from 'react';
import type { PlaceService } from '@/features/places';
import { usePlaceService } from '@/features/places/ui';
import type { Place } from '@/shared/api';
import { createBounds, decodePolyline } from '@/shared/geo';
import { useIsOnline } from '@/shared/hooks/useIsOnline';
import { logRejection } from '@/shared/utils/errors';
import { listPlaceResults, type PlaceResult } from '../services/playbackSummary';
import type { LocalTrip } from '../types';

const TRACK_MARGIN_M = 1000;
const MAX_CONCURRENT_REQUEST_COUNT = 4;

export interface PlaybackLogItem extends PlaceResult {
  /** Undefined while it loads, null when it is not available. */
  place: Place | null | undefined;
}

type PlaceById = Partial<Record<string, Place | null>>;

/** Reports the cached places at once, then each place that needs a request. */
async function loadPlaces(
  placeService: PlaceService,
  placeIds: string[],
  polylines: string[],
  onLoad: (places: PlaceById) => void,
): Promise<void> {
  const points = polylines.flatMap(decodePolyline);
  if (points.length > 0) {
    await placeService.restoreCells(placeService.getCellIds(createBounds(points, TRACK_MARGIN_M)));
  }
  const cachedPlaces = placeIds.flatMap((placeId) => placeService.findPlace(placeId) ?? []);
  const cachedPlaceById = Object.fromEntries(cachedPlaces.map((place) => [place.id, place]));
  onLoad(cachedPlaceById);
  await pLimit(MAX_CONCURRENT_REQUEST_COUNT).map(
    placeIds.filter((placeId) => !cachedPlaceById[placeId]),
    async (placeId) => onLoad({ [placeId]: await placeService.loadPlace(placeId) }),
  );
}

export function usePlaybackLog({
  playbackLog,
  unplayedPlaces,
  previewPolylines,
}: LocalTrip): PlaybackLogItem[] {
  const placeService = usePlaceService();
  const isOnline = useIsOnline();
  const results = useMemo(
    () => listPlaceResults({ playbackLog, unplayedPlaces }),
    [playbackLog, unplayedPlaces],
  );
  const [placeById, setPlaceById] = useState<PlaceById>({});

  useEffect(() => {
    const placeIds = results.map(({ placeId }) => placeId);
    if (placeIds.length === 0) return;
    logRejection(
      'Loading the places of a trip',
      loadPlaces(placeService, placeIds, previewPolylines, (places) =>
        setPlaceById((earlierPlaces) => ({ ...earlierPlaces, ...places })),
      ),
    );
  }, [placeService, results, previewPolylines, isOnline]);

  return useMemo(
    () => results.map((result) => ({ ...result, place: placeById[result.placeId] })),
    [results, placeById],
  );
}
