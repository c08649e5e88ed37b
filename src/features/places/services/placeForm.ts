import type { i18n as I18n } from 'i18next';
import { z } from 'zod';
import { zPlaceCategory, type PlaceCategory } from '@/shared/api';

const MIN_NAME_LENGTH = 2;
export const MAX_NAME_LENGTH = 80;
export const MAX_DESCRIPTION_LENGTH = 2000;
const MAX_ADDRESS_LENGTH = 200;

interface PlaceFieldSchemas {
  name: z.ZodString;
  description: z.ZodString;
  address: z.ZodString;
  /** The form holds null until a category is chosen. */
  category: z.ZodType<PlaceCategory, PlaceCategory | null>;
}

export function createTextSchema(maxLength: number, i18n: I18n): z.ZodString {
  return z
    .string()
    .trim()
    .normalize()
    .max(maxLength, i18n.t('form.tooLong', { ns: 'places', maxLength }));
}

/** The rules of a place's fields, with messages in the user's language. */
export function createPlaceFieldSchemas(i18n: I18n): PlaceFieldSchemas {
  const t = i18n.getFixedT(null, 'places');
  return {
    name: createTextSchema(MAX_NAME_LENGTH, i18n).min(MIN_NAME_LENGTH, t('form.nameTooShort')),
    description: createTextSchema(MAX_DESCRIPTION_LENGTH, i18n),
    address: createTextSchema(MAX_ADDRESS_LENGTH, i18n),
    category: zPlaceCategory
      .nullable()
      .pipe(z.enum(zPlaceCategory.options, t('form.categoryMissing'))),
  };
}
