import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { z } from 'zod';
import { latitudeSchema, longitudeSchema, timestampSchema } from '../../http/common.schema.ts';
import { ApiError } from '../../http/errors.ts';

const ENTRIES_PER_YIELD = 2000;
const MAX_ENTRY_LENGTH = 1000;
const SIGNATURE_SIZE_BYTES = 64;

// Entries are matched one at a time, because parsing a whole file takes many times its size.
const LINE_PATTERN = /\S.*/g;
const ARRAY_ELEMENT_PATTERN = /\{[^{}]*\}|[^\s,[\]]+/g;
/** What a phone leaves behind when it is killed while appending a point. */
const TRUNCATED_POINT_PATTERN = /^\{[\w":,.+-]{0,200}$/;

const trackPointSchema = z.object({
  t: z.union([timestampSchema, z.number().nonnegative()]),
  lat: latitudeSchema,
  lon: longitudeSchema,
  ele: z.number().nullish(),
  acc: z.number(),
  isAfterGap: z.boolean().optional(),
});
const firstEntrySchema = z.union([z.object({ formatVersion: z.literal(1) }), trackPointSchema]);

export function hasTrackSignature(bytes: Buffer): boolean {
  return /^\s*([{[]|$)/.test(bytes.toString('utf8', 0, SIGNATURE_SIZE_BYTES));
}

/** Accepts JSON lines or a JSON array: an optional version entry, then any number of points. */
export async function validateTrackFile(bytes: Buffer): Promise<void> {
  const text = new TextDecoder().decode(bytes).trimStart();
  const entries = text.matchAll(text.startsWith('[') ? ARRAY_ELEMENT_PATTERN : LINE_PATTERN);
  let index = 0;
  for (const [entry] of entries) {
    if (!isValidEntry(entry, index)) {
      throw new ApiError(
        'invalid_media',
        `Entry ${index + 1} of the track is neither {"formatVersion":1} nor {t, lat, lon, ele, acc}`,
      );
    }
    index += 1;
    if (index % ENTRIES_PER_YIELD === 0) await yieldToEventLoop();
  }
}

function isValidEntry(entry: string, index: number): boolean {
  if (entry.length > MAX_ENTRY_LENGTH) return false;
  if (index > 0 && TRUNCATED_POINT_PATTERN.test(entry)) return true;
  try {
    return (index === 0 ? firstEntrySchema : trackPointSchema).safeParse(JSON.parse(entry)).success;
  } catch {
    return false;
  }
}
