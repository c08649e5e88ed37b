import { z } from 'zod';
import { logError } from './errors';

/** A versioned JSON document in the key-value store or the file store. */
export interface StoredFormat<Data> {
  name: string;
  version: number;
  schema: z.ZodType<Data>;
}

const envelopeSchema = z.object({ formatVersion: z.number(), data: z.unknown() });

export function encodeStoredData<Data>(format: StoredFormat<Data>, data: Data): string {
  return JSON.stringify({ formatVersion: format.version, data });
}

/** Returns null for a missing or corrupt document, so that one bad item never blocks the others. */
export function decodeStoredData<Data>(
  format: StoredFormat<Data>,
  text: string | null,
): Data | null {
  if (text === null) return null;
  try {
    const { formatVersion, data } = envelopeSchema.parse(JSON.parse(text));
    if (formatVersion !== format.version) {
      throw new Error(`Expected formatVersion=${format.version}, received ${formatVersion}`);
    }
    return format.schema.parse(data);
  } catch (error) {
    logError(`Decoding stored ${format.name}`, error);
    return null;
  }
}
