import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { z } from 'zod';
import { latitudeSchema, longitudeSchema, timestampSchema } from '../../http/common.schema.ts';
import { ApiError } from '../../http/errors.ts';

const LINES_PER_YIELD = 2000;
/** What a phone leaves behind when it is killed while appending a point. */
const TRUNCATED_POINT_PATTERN = /^\{[\w":,.+-]{0,200}$/;

const trackPointSchema = z.object({
  t: timestampSchema,
  lat: latitudeSchema,
  lon: longitudeSchema,
  ele: z.number().nullable(),
  acc: z.number(),
  isAfterGap: z.boolean().optional(),
});
const firstLineSchema = z.union([z.object({ formatVersion: z.literal(1) }), trackPointSchema]);

/** Accepts JSON lines: an optional version line, then any number of points. */
export async function validateTrackFile(bytes: Buffer): Promise<void> {
  for (const [index, line] of bytes.toString().split('\n').entries()) {
    if (!isValidLine(line.trim(), index)) {
      throw new ApiError(
        'invalid_media',
        `Line ${index + 1} of the track is neither {"formatVersion":1} nor {t, lat, lon, ele, acc}`,
      );
    }
    if (index % LINES_PER_YIELD === 0) await yieldToEventLoop();
  }
}

function isValidLine(line: string, index: number): boolean {
  if (line === '' || (index > 0 && TRUNCATED_POINT_PATTERN.test(line))) return true;
  try {
    return (index === 0 ? firstLineSchema : trackPointSchema).safeParse(JSON.parse(line)).success;
  } catch {
    return false;
  }
}
