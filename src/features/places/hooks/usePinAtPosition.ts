import { useFocusEffect } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { LatLon, LocationFix } from '@/platform';
import { useToast } from '@/shared/components';
import { useAsyncAction } from '@/shared/hooks/useAsyncAction';
import { isLocationAvailable } from '@/shared/location/location.service';
import { useCoreServices } from '@/shared/services/useCoreServices';
import type { AddPlaceForm } from './useAddPlaceForm';

const MAX_FIX_AGE_MS = 10_000;
const MAX_FIX_ACCURACY_M = 50;

interface PinActions {
  movePin: (point: LatLon) => void;
  movePinToPosition: () => void;
}

function canPositionPin(fix: LocationFix | null, nowMs: number): boolean {
  return (
    fix !== null && nowMs - fix.timeMs <= MAX_FIX_AGE_MS && fix.accuracyM <= MAX_FIX_ACCURACY_M
  );
}

/** Puts the pin at the first usable fix. It then stays there, although the user may be riding on. */
export function usePinAtPosition({ setValue }: AddPlaceForm, hasChosenPoint: boolean): PinActions {
  const { t } = useTranslation('places');
  const {
    locationService,
    adapters: { clock },
  } = useCoreServices();
  const showToast = useToast();
  const [isAwaitingFix, setIsAwaitingFix] = useState(
    () =>
      !hasChosenPoint &&
      !canPositionPin(locationService.store.getState().position, clock.getTimeMs()),
  );
  useFocusEffect(locationService.watchPosition);

  useEffect(() => {
    if (!isAwaitingFix) return;
    return locationService.store.subscribe(({ position }) => {
      if (!position) return;
      setIsAwaitingFix(!canPositionPin(position, clock.getTimeMs()));
      setValue('point', position, { shouldValidate: true });
    });
  }, [isAwaitingFix, locationService, clock, setValue]);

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
