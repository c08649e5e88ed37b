import { useEffect, useEffectEvent, useState } from 'react';
import type { LocationPermission } from '@/platform';
import { useAsyncAction } from '@/shared/hooks/useAsyncAction';
import { useIsVisible } from '@/shared/hooks/useVisibleStore';
import { isLocationAvailable, type LocationService } from '@/shared/location/location.service';
import { useRootNavigation } from '@/shared/navigation/useRootNavigation';
import { useCoreServices } from '@/shared/services/useCoreServices';
import type { TourOptions } from '../types';
import type { StartReadiness } from '../services/startReadiness';
import { useTourController } from './useTourController';

interface TourStart {
  requestStart: () => void;
  /** The tour starts by itself once its download is complete. */
  isScheduled: boolean;
  isStarting: boolean;
}

const TOUR_PERMISSIONS: LocationPermission[] = ['foreground', 'background', 'notifications'];

/** Resolves to whether location is available afterwards. */
async function requestMissingPermissions({
  store,
  requestPermission,
}: LocationService): Promise<boolean> {
  for (const permission of TOUR_PERMISSIONS) {
    if (store.getState().access[permission] === 'undetermined') await requestPermission(permission);
    if (!isLocationAvailable(store.getState().access)) return false;
  }
  return true;
}

export function useTourStart(options: TourOptions, readiness: StartReadiness): TourStart {
  const { locationService } = useCoreServices();
  const tourController = useTourController();
  const navigation = useRootNavigation();
  const [schedule, setSchedule] = useState<'now' | 'whenReady' | null>(null);

  const start = useAsyncAction(async () => {
    setSchedule(null);
    const result = await tourController.startTour(options);
    if (result !== 'locationUnavailable') navigation.replace('ActiveTour');
  });

  const request = useAsyncAction(async () => {
    // Without location until now, a Free Ride's download has not begun.
    const shouldWait =
      readiness === 'waiting' || !isLocationAvailable(locationService.store.getState().access);
    if (await requestMissingPermissions(locationService))
      setSchedule(shouldWait ? 'whenReady' : 'now');
  });

  // Android starts a location service only while the app is visible.
  const isDue =
    useIsVisible() && (schedule === 'now' || (schedule === 'whenReady' && readiness === 'ready'));
  const startTour = useEffectEvent(start.runAction);
  useEffect(() => {
    if (isDue) startTour();
  }, [isDue]);

  return {
    requestStart: request.runAction,
    isScheduled: schedule === 'whenReady',
    isStarting: request.isPending || start.isPending,
  };
}
