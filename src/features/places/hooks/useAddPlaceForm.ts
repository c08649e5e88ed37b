import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { LatLon } from '@/platform';
import type { PlaceCategory } from '@/shared/api';
import { createPlaceFieldSchemas } from '../services/placeForm';
import type { DraftPhoto, OwnPlace, PlaceDraft } from '../types';

interface AddPlaceInput extends Pick<PlaceDraft, 'name' | 'description' | 'address' | 'photo'> {
  point: LatLon | null;
  category: PlaceCategory | null;
}

export interface AddPlaceValues extends AddPlaceInput {
  point: LatLon;
  category: PlaceCategory;
}

export type AddPlaceForm = UseFormReturn<AddPlaceInput, unknown, AddPlaceValues>;

function getDefaultValues(point: LatLon | null, reopenedPlace?: OwnPlace): AddPlaceInput {
  if (!reopenedPlace)
    return { point, name: '', description: '', address: '', category: null, photo: null };
  const { lat, lon, name, description, address, category } = reopenedPlace.place;
  const queuedPhoto = reopenedPlace.submission?.photo;
  const photo = queuedPhoto ? { id: queuedPhoto.id, uri: null } : null;
  return { point: { lat, lon }, name, description, address, category, photo };
}

export function useAddPlaceForm(
  initialPoint: LatLon | null,
  reopenedPlace?: OwnPlace,
): AddPlaceForm {
  const { t, i18n } = useTranslation('places');
  const schema = z.object({
    ...createPlaceFieldSchemas(i18n),
    point: z
      .custom<LatLon | null>()
      .pipe(z.object({ lat: z.number(), lon: z.number() }, t('form.pointMissing'))),
    photo: z.custom<DraftPhoto | null>(),
  });
  return useForm<AddPlaceInput, unknown, AddPlaceValues>({
    resolver: zodResolver(schema),
    defaultValues: getDefaultValues(initialPoint, reopenedPlace),
  });
}
