import type { i18n as I18n } from 'i18next';
import { z } from 'zod';
import { createPlaceFieldSchemas, createTextSchema } from '@/features/places';
import { zLanguage, zPlaceCategory, type Place } from '@/shared/api';
import type { LocalFile, PlaceFormValues } from '../types';
import { getPlaceFields } from './placeContent';

export const MAX_REASON_LENGTH = 500;
const MAX_CREDIT_LENGTH = 500;

export function createReasonFormSchema(i18n: I18n): z.ZodObject<{ reason: z.ZodString }> {
  const missingMessage = i18n.t('reason.missing', { ns: 'review' });
  return z.object({ reason: createTextSchema(MAX_REASON_LENGTH, i18n).min(1, missingMessage) });
}

export function createPlaceFormSchema(i18n: I18n): z.ZodType<PlaceFormValues, PlaceFormValues> {
  const { name, description, address } = createPlaceFieldSchemas(i18n);
  return z.object({
    name,
    description,
    address,
    translatedName: z
      .string()
      .trim()
      .superRefine((text, context) => {
        const issue = text ? name.safeParse(text).error?.issues[0] : undefined;
        if (issue) context.addIssue(issue.message);
      }),
    translatedDescription: description,
    language: zLanguage,
    category: zPlaceCategory,
    point: z.object({ lat: z.number(), lon: z.number() }),
    photoPath: z.string().nullable(),
    photoCredit: createTextSchema(MAX_CREDIT_LENGTH, i18n),
    newPhoto: z.custom<LocalFile | null>(),
  });
}

export function getFormValues(place: Place): PlaceFormValues {
  return { ...getPlaceFields(place), newPhoto: null };
}

export function selectChangedValues(
  values: PlaceFormValues,
  initialValues: Record<string, unknown> = {},
): Partial<PlaceFormValues> {
  return Object.fromEntries(
    Object.entries(values).filter(
      ([fieldName, value]) => JSON.stringify(value) !== JSON.stringify(initialValues[fieldName]),
    ),
  );
}
