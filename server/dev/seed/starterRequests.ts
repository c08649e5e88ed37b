import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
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
  getIllustrationFilePath,
  type StarterPlace,
  type StarterRoute,
} from './starterCatalog.ts';
import type { SvgImporter } from './svgImporter.ts';

export interface MediaContext {
  media: MediaService;
  samplePhotos: Map<string, SamplePhoto>;
  importSvg: SvgImporter;
}

/** Uploads the place's clips and its photo or else its illustration, and returns its request. */
export async function preparePlaceRequest(
  place: StarterPlace,
  { media, samplePhotos, importSvg }: MediaContext,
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
    photoPath: photo
      ? await uploadFile(media, photo.filePath)
      : await importSvg(getIllustrationFilePath(place)),
    photoCredit: photo?.credit,
  } satisfies CreatePlaceRequest);
}

/** Uploads the route's photo or else its illustration, and returns the request that references it. */
export async function prepareRouteRequest(
  route: StarterRoute,
  { media, samplePhotos, importSvg }: MediaContext,
): Promise<CreateRouteRequest> {
  const photo = samplePhotos.get(route.samplePhotoFileName ?? '');
  return {
    id: route.id,
    mode: route.mode,
    language: 'pl',
    ...route.pl,
    translations: { en: route.en },
    stopIds: route.stops.map(({ id }) => id),
    legs: route.legs.map((leg) => ({ polyline: encodePolyline(leg), source: 'imported' })),
    coverPath: photo
      ? await uploadFile(media, photo.filePath)
      : await importSvg(getCoverFilePath(route)),
    coverCredit: photo?.credit,
  };
}

async function uploadFileIfExists(media: MediaService, filePath: string): Promise<string | null> {
  return existsSync(filePath) ? uploadFile(media, filePath) : null;
}

async function uploadFile(media: MediaService, filePath: string): Promise<string> {
  const bytes = await readFile(filePath);
  return (await media.upload({ ownerId: null, bytes })).record.path;
}
