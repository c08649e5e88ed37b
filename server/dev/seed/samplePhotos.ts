import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { z } from 'zod';

export interface SamplePhoto {
  filePath: string;
  credit: string;
}

const manifestSchema = z.array(
  z.object({ file: z.string(), author: z.string(), licence: z.string() }),
);

/** Returns the photos by file name; none if `sampleDataDirectory` is null or has no photos. */
export async function readSamplePhotos(
  sampleDataDirectory: string | null,
): Promise<Map<string, SamplePhoto>> {
  if (sampleDataDirectory === null) return new Map();
  const photoDirectory = join(sampleDataDirectory, 'photos');
  const manifestPath = join(photoDirectory, 'photos.json');
  if (!existsSync(manifestPath)) return new Map();

  const manifest = manifestSchema.parse(JSON.parse(await readFile(manifestPath, 'utf8')));
  return new Map(
    manifest.map(({ file, author, licence }) => [
      file,
      { filePath: join(photoDirectory, file), credit: `${author} · ${licence}` },
    ]),
  );
}
