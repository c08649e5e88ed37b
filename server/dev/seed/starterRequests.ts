import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import type { MediaService } from '../../src/features/media/media.service.ts';
import {
  createPlaceRequestSchema,
  type CreatePlaceRequest,
} from '../../src/features/places/places.schema.ts';
import type { CreateRouteRequest } from '../../src/features/routes/routes.schema.ts';
import { encodePolyline } from '../../src/geo/polyline.ts';
import type { SamplePhoto } from './samplePhotos.ts';
import {
  getClipFilePath,
  getCoverFilePath,
  type StarterPlace,
  type StarterRoute,
} from './starterCatalog.ts';

export interface MediaContext {
  media: MediaService;
  samplePhotos: Map<string, SamplePhoto>;
}

/** Three pixels per SVG unit, the pixel ratio of a high-density phone screen. */
const COVER_DENSITY_DPI = 3 * 72;

/** Uploads the place's clips and photo, and returns the request that references them. */
export async function preparePlaceRequest(
  place: StarterPlace,
  { media, samplePhotos }: MediaContext,
): Promise<CreatePlaceRequest> {
  const { id, category, lat, lon, address } = place;
  const photo = samplePhotos.get(place.samplePhotoFileName ?? '');
  return createPlaceRequestSchema.parse({
    id,
    category,
    lat,
    lon,
    address,
    language: 'pl',
    ...place.pl,
    audioPath: await uploadFileIfExists(media, getClipFilePath(place, 'pl')),
    translations: {
      en: { ...place.en, audioPath: await uploadFileIfExists(media, getClipFilePath(place, 'en')) },
    },
    photoPath: photo && (await uploadBytes(media, await readFile(photo.filePath))),
    photoCredit: photo?.credit,
  } satisfies CreatePlaceRequest);
}

/** Uploads the route's photo or else its illustration, and returns the request that references it. */
export async function prepareRouteRequest(
  route: StarterRoute,
  { media, samplePhotos }: MediaContext,
): Promise<CreateRouteRequest> {
  const photo = samplePhotos.get(route.samplePhotoFileName ?? '');
  const coverBytes = photo
    ? await readFile(photo.filePath)
    : await sharp(getCoverFilePath(route), { density: COVER_DENSITY_DPI }).png().toBuffer();
  return {
    id: route.id,
    mode: route.mode,
    language: 'pl',
    ...route.pl,
    translations: { en: route.en },
    stopIds: route.stops.map(({ id }) => id),
    legs: route.legs.map((leg) => ({ polyline: encodePolyline(leg), source: 'imported' })),
    coverPath: await uploadBytes(media, coverBytes),
    coverCredit: photo?.credit,
  };
}

async function uploadFileIfExists(media: MediaService, filePath: string): Promise<string | null> {
  return existsSync(filePath) ? uploadBytes(media, await readFile(filePath)) : null;
}

async function uploadBytes(media: MediaService, bytes: Buffer): Promise<string> {
  return (await media.upload({ ownerId: null, bytes })).record.path;
}
