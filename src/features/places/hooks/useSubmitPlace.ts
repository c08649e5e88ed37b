import { useState } from 'react';
import { useWatch, type FieldErrors } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { z } from 'zod';
import type { LatLon } from '@/platform';
import { useSyncQueue } from '@/features/sync/ui';
import { zPlace, type ApiErrorCode } from '@/shared/api';
import { useToast } from '@/shared/components';
import { useAsyncAction } from '@/shared/hooks/useAsyncAction';
import { useLanguage } from '@/shared/i18n/useLanguage';
import { useRootNavigation } from '@/shared/navigation/useRootNavigation';
import { toNearbyPlace } from '../services/placeIndex';
import type { NearbyPlace, OwnPlace } from '../types';
import type { AddPlaceForm, AddPlaceValues } from './useAddPlaceForm';
import { usePlaceService } from './usePlaceService';

const duplicateDetailsSchema = z.object({ places: z.array(zPlace) });

export interface Refusal {
  code: ApiErrorCode;
  duplicate?: NearbyPlace;
  /** The name and point that were refused. The refusal lapses when either changes. */
  valuesKey: string;
}

interface PlaceSubmission {
  refusal: Refusal | null;
  isSubmitting: boolean;
  submitForm: () => void;
}

function getValuesKey(name: string, point: LatLon | null): string {
  return JSON.stringify([name.trim().normalize(), point?.lat, point?.lon]);
}

function getQueuedRefusal(ownPlace: OwnPlace | undefined): Refusal | null {
  const code = ownPlace?.submission?.errorCode;
  return code ? { code, valuesKey: getValuesKey(ownPlace.place.name, ownPlace.place) } : null;
}

/** Submits the form and closes the screen, or leaves the form as it is and reports the refusal. */
export function useSubmitPlace(
  form: AddPlaceForm,
  placeId: string,
  reopenedPlace?: OwnPlace,
): PlaceSubmission {
  const { t } = useTranslation('places');
  const navigation = useRootNavigation();
  const placeService = usePlaceService();
  const syncQueue = useSyncQueue();
  const showToast = useToast();
  const userLanguage = useLanguage();
  const [lastRefusal, setLastRefusal] = useState(() => getQueuedRefusal(reopenedPlace));
  const valuesKey = getValuesKey(...useWatch({ control: form.control, name: ['name', 'point'] }));
  const refusal = lastRefusal?.valuesKey === valuesKey ? lastRefusal : null;

  function closeScreen(focusPoint: LatLon): void {
    const isOpenedFromTabs = navigation.getState().routes.at(-2)?.name === 'Tabs';
    if (isOpenedFromTabs) navigation.popTo('Tabs', { screen: 'Map', params: { focusPoint } });
    else navigation.goBack();
  }

  async function submitValues({ point, ...fields }: AddPlaceValues): Promise<void> {
    Keyboard.dismiss();
    const result = await placeService.submitPlace({
      ...fields,
      ...point,
      id: placeId,
      language: reopenedPlace?.place.language ?? userLanguage,
      isDuplicateConfirmed: refusal?.code === 'possible_duplicate',
    });
    if (result.status === 'failed') {
      const { code, details } = result.error;
      const existingPlace = duplicateDetailsSchema.safeParse(details).data?.places[0];
      setLastRefusal({
        code,
        valuesKey,
        duplicate: existingPlace && toNearbyPlace(point, existingPlace),
      });
      // An open form still holds the draft. Otherwise the queue keeps it as "Needs attention".
      if (!reopenedPlace && navigation.isFocused()) await syncQueue.discardItem(placeId);
      return;
    }
    showToast(t(result.status === 'synced' ? 'add.sent' : 'add.queued'));
    if (navigation.isFocused()) closeScreen(point);
  }

  /** An invalid text field takes the focus, but the map and the tiles may be scrolled out of view. */
  function reportInvalidFields({ name, point, category }: FieldErrors<AddPlaceValues>): void {
    const message = point?.message ?? category?.message;
    if (message && !name) showToast(message);
  }

  const { runAction, isPending } = useAsyncAction(() =>
    form.handleSubmit(submitValues, reportInvalidFields)(),
  );
  return { refusal, isSubmitting: isPending, submitForm: runAction };
}
