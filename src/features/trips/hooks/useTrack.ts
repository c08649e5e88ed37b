import { useEffect, useState } from 'react';
import { useIsOnline } from '@/shared/hooks/useIsOnline';
import { logUnexpectedError } from '@/shared/utils/errors';
import type { TrackPoint } from '../types';
import { useTripService } from './useTripService';

/** Null while the track loads, and while another device's track cannot be downloaded. */
export function useTrack(tripId: string): TrackPoint[] | null {
  const tripService = useTripService();
  const isOnline = useIsOnline();
  const [points, setPoints] = useState<TrackPoint[] | null>(null);

  useEffect(() => {
    if (points) return;
    tripService.loadTrack(tripId).then(setPoints, (error: unknown) => {
      logUnexpectedError(`Loading the track of tripId=${tripId}`, error);
    });
  }, [tripService, tripId, points, isOnline]);

  return points;
}
