import { languageSchema } from '../../http/common.schema.ts';
import { ApiError } from '../../http/errors.ts';
import type { MediaReferenceResolver } from '../media/mediaReferences.ts';
import { assertInCoverageArea, listMediaPaths } from './placeRules.ts';
import type { CreatePlaceRequest, Place, UpdatePlaceRequest } from './places.schema.ts';

export interface PlaceChangeContext {
  /** Null for an import by the operator. */
  authorId: string | null;
  changedAt: string;
  media: MediaReferenceResolver;
}

/** Returns the validated pending place that a request describes. */
export function createPlaceRecord(
  request: CreatePlaceRequest,
  context: PlaceChangeContext,
): Promise<Place> {
  const place: Place = {
    id: request.id,
    name: request.name,
    category: request.category,
    lat: request.lat,
    lon: request.lon,
    address: request.address ?? '',
    description: request.description ?? '',
    language: request.language ?? 'pl',
    photoCredit: request.photoCredit ?? null,
    textCredit: request.textCredit ?? null,
    translations: {},
    audioPath: null,
    audioDurationS: null,
    photoPath: null,
    status: 'pending',
    rejectReason: null,
    createdBy: context.authorId,
    createdAt: context.changedAt,
    updatedAt: context.changedAt,
  };
  const { translations = {}, audioPath = null, photoPath = null } = request;
  return applyPlaceChanges(place, { translations, audioPath, photoPath }, context);
}

/** Returns the validated result of changes. New media must be the author's own uploads. */
export async function applyPlaceChanges(
  place: Place,
  changes: UpdatePlaceRequest,
  { authorId, changedAt, media }: PlaceChangeContext,
): Promise<Place> {
  const changedPlace = { ...place, ...changes, updatedAt: changedAt };
  assertInCoverageArea(changedPlace);
  if (changedPlace.translations[changedPlace.language]) {
    const message = `Expected no translation into the place's own language=${changedPlace.language}`;
    throw new ApiError('validation_failed', message, {
      issues: [{ path: 'translations', message }],
    });
  }

  const referrer = { ownerId: authorId, currentPaths: listMediaPaths(place) };
  async function getAudioDurationS(audioPath: string | null): Promise<number | null> {
    if (audioPath === null) return null;
    return (await media.resolveReference(audioPath, 'audio', referrer)).audioDurationS;
  }

  if (changedPlace.photoPath)
    await media.resolveReference(changedPlace.photoPath, 'photo', referrer);
  const translations: Place['translations'] = {};
  for (const language of languageSchema.options) {
    const text = changedPlace.translations[language];
    if (!text) continue;
    translations[language] = { ...text, audioDurationS: await getAudioDurationS(text.audioPath) };
  }
  const audioDurationS = await getAudioDurationS(changedPlace.audioPath);
  return { ...changedPlace, translations, audioDurationS };
}
