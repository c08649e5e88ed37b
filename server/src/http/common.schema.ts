import { z } from 'zod';

const MAX_POLYLINE_LENGTH = 500_000;
const MAX_TIMESTAMP_MS = Date.UTC(3000, 0);

export const languageSchema = z.enum(['pl', 'en']).meta({ id: 'Language' });
export type Language = z.infer<typeof languageSchema>;

export const travelModeSchema = z.enum(['walk', 'bike']).meta({ id: 'TravelMode' });
export type TravelMode = z.infer<typeof travelModeSchema>;

export const idSchema = z.uuid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });

export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);

export const timestampSchema = z.iso.datetime({ offset: true }).refine((value) => {
  const timestampMs = Date.parse(value);
  return timestampMs >= 0 && timestampMs < MAX_TIMESTAMP_MS;
}, 'Expected a timestamp between the years 1970 and 2999');

export const tokenSchema = z.string().regex(/^[\w-]{1,128}$/);

export const mediaPathSchema = z
  .string()
  .regex(/^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}\.[a-z0-9]{2,5}$/)
  .describe('A path that POST /media returned: `uuid.ext`.');

export const polylineSchema = z
  .string()
  .max(MAX_POLYLINE_LENGTH)
  .regex(/^[?-~]*$/)
  .describe('Google encoded polyline, precision 5.');

/** Trimmed NFC text that PostgreSQL can store: no NUL character and no lone surrogate. */
export function createTextSchema(minLength: number, maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .normalize()
    .min(minLength)
    .max(maxLength)
    .refine(
      (text) => !text.includes('\0') && text.isWellFormed(),
      'Expected text without NUL characters or lone surrogates',
    );
}

/** Declares `{pl?, en?}`. */
export function createTranslationsSchema<Translation extends z.ZodType>(
  translationSchema: Translation,
): z.ZodObject<Record<Language, z.ZodOptional<Translation>>> {
  return z.object({ pl: translationSchema.optional(), en: translationSchema.optional() });
}

/** Unlike z.coerce.number, it does not read an empty parameter as 0. */
function parseQueryNumber(value: unknown): unknown {
  return typeof value === 'string' && value.trim() ? Number(value) : value;
}

export const positionQuerySchema = z.object({
  lat: z.preprocess(parseQueryNumber, latitudeSchema),
  lon: z.preprocess(parseQueryNumber, longitudeSchema),
});

export const cursorQuerySchema = z.object({
  cursor: createTextSchema(1, 200).optional().describe('`nextCursor` of the previous page.'),
});

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createListSchema<Item>(
  id: string,
  itemSchema: z.ZodType<Item>,
): z.ZodType<Page<Item>> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() }).meta({ id });
}
