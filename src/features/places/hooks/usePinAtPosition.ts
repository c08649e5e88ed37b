import { useFocusEffect } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { LatLon } from '@/platform';
import { useToast } from '@/shared/components';
import { useAsyncAction } from '@/shared/hooks/useAsyncAction';
import { isLocationAvailable } from '@/shared/location/location.service';
import { useCoreServices } from '@/shared/services/useCoreServices';
import type { AddPlaceForm } from './useAddPlaceForm';

const MAX_FIX_AGE_MS = 10_000;

interface PinActions {
  movePin: (point: LatLon) => void;
  movePinToPosition: () => void;
}

/** Puts the pin at one current fix. It then stays there, although the user may be riding on. */
export function usePinAtPosition({ setValue }: AddPlaceForm, hasChosenPoint: boolean): PinActions {
  const { t } = useTranslation('places');
  const { locationService, adapters } = useCoreServices();
  const showToast = useToast();
  const [isAwaitingFix, setIsAwaitingFix] = useState(() => {
    const fixTimeMs = locationService.store.getState().position?.timeMs ?? -Infinity;
    return !hasChosenPoint && adapters.clock.getTimeMs() - fixTimeMs > MAX_FIX_AGE_MS;
  });
  useFocusEffect(locationService.watchPosition);

  useEffect(() => {
    if (!isAwaitingFix) return;
    return locationService.store.subscribe(({ position }) => {
      if (!position) return;
      setIsAwaitingFix(false);
      setValue('point', position, { shouldValidate: true });
    });
  }, [isAwaitingFix, locationService, setValue]);

  function movePin(point: LatLon): void {
    setIsAwaitingFix(false);
    setValue('point', point, { shouldValidate: true, shouldDirty: true });
  }

  const { runAction: movePinToPosition } = useAsyncAction(async () => {
    const access = await locationService.requestPermission('foreground');
    const { position } = locationService.store.getState();
    if (position) return movePin(position);
    setIsAwaitingFix(isLocationAvailable(access));
    showToast(t(isLocationAvailable(access) ? 'add.awaitingFix' : 'add.locationOff'));
  });

  return { movePin, movePinToPosition };
}
