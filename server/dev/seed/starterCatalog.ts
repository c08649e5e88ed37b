import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { z } from 'zod';

const textSchema = z.strictObject({ name: z.string(), description: z.string() });

const entrySchema = z.strictObject({
  id: z.uuid(),
  slug: z.string(),
  pl: textSchema,
  en: textSchema,
  /** File in the `photos` directory of SAMPLE_DATA_DIR. */
  samplePhotoFileName: z.string().nullable(),
});

const starterPlaceSchema = entrySchema.extend({
  wikidataId: z.string().nullable(),
  /** File in ILLUSTRATION_DIRECTORY. Several places may share one. */
  illustrationFileName: z.string(),
  category: z.enum(['monument', 'nature', 'city', 'other']),
  voivodeship: z.string(),
  lat: z.number(),
  lon: z.number(),
  address: z.string(),
});

const positionSchema = z.tuple([z.number(), z.number()]).transform(([lon, lat]) => ({ lat, lon }));

const starterRouteSchema = entrySchema.extend({
  mode: z.enum(['walk', 'bike']),
  stopSlugs: z.array(z.string()),
  /** One line per pair of consecutive stops. */
  legs: z.array(z.array(positionSchema)),
});

export type StarterPlace = z.output<typeof starterPlaceSchema>;
export type StarterRoute = z.output<typeof starterRouteSchema> & { stops: StarterPlace[] };

export const CLIP_DIRECTORY = join(import.meta.dirname, 'clips');
export const ILLUSTRATION_DIRECTORY = join(import.meta.dirname, 'illustrations');

export function readStarterCatalog(): { places: StarterPlace[]; routes: StarterRoute[] } {
  const places = readJsonDirectory('places', z.array(starterPlaceSchema)).flat();
  const routes = readJsonDirectory('routes', starterRouteSchema).map((route) => ({
    ...route,
    stops: route.stopSlugs.map((stopSlug) => {
      const stop = places.find((place) => place.slug === stopSlug);
      if (!stop) throw new Error(`Route slug=${route.slug} has unknown stopSlug=${stopSlug}`);
      return stop;
    }),
  }));
  return { places, routes };
}

export function getClipFilePath(place: StarterPlace, language: 'pl' | 'en'): string {
  return join(CLIP_DIRECTORY, `${place.slug}.${language}.m4a`);
}

export function getIllustrationFilePath(place: StarterPlace): string {
  return join(ILLUSTRATION_DIRECTORY, place.illustrationFileName);
}

export function getCoverFilePath(route: StarterRoute): string {
  return join(import.meta.dirname, 'covers', `${route.slug}.svg`);
}

function readJsonDirectory<Output>(directoryName: string, schema: z.ZodType<Output>): Output[] {
  const directory = join(import.meta.dirname, directoryName);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.json'))
    .map((fileName) => {
      const result = schema.safeParse(JSON.parse(readFileSync(join(directory, fileName), 'utf8')));
      if (result.success) return result.data;
      throw new Error(`Invalid ${directoryName}/${fileName}: ${z.prettifyError(result.error)}`);
    });
}
