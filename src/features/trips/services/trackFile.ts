import { z } from 'zod';
import type { TrackPoint } from '../types';

const FORMAT_VERSION = 1;

export const TRACK_FILE_HEADER = JSON.stringify({ formatVersion: FORMAT_VERSION });

const headerSchema = z.object({ formatVersion: z.number() });

const trackPointSchema = z.object({
  t: z.iso.datetime({ offset: true }),
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
  ele: z.number().nullable(),
  acc: z.number(),
  isAfterGap: z.boolean().optional(),
});

/** Each point starts with a line break, so it never joins a line that a kill truncated. */
export function encodeTrackPoints(points: readonly TrackPoint[]): string {
  return points
    .map(({ t, lat, lon, ele, acc, isAfterGap }) => {
      return `\n${JSON.stringify({ t, lat, lon, ele, acc, isAfterGap: isAfterGap || undefined })}`;
    })
    .join('');
}

export function encodeTrackFile(points: readonly TrackPoint[]): string {
  return TRACK_FILE_HEADER + encodeTrackPoints(points);
}

function parseLine<Value>(line: string, schema: z.ZodType<Value>): Value | undefined {
  try {
    return schema.parse(JSON.parse(line));
  } catch {
    return undefined;
  }
}

/** Skips corrupt lines. Throws if the header names another format version. */
export function decodeTrackFile(text: string): TrackPoint[] {
  const lines = text.split('\n');
  const header = parseLine(lines[0] ?? '', headerSchema);
  if (header && header.formatVersion !== FORMAT_VERSION) {
    throw new Error(`Expected formatVersion=${FORMAT_VERSION}, received ${header.formatVersion}`);
  }
  return lines.flatMap((line) => parseLine(line, trackPointSchema) ?? []);
}
