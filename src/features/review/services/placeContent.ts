import { findPlaceVersion } from '@/features/narration';
import type { Language, Place, UpdatePlaceRequest } from '@/shared/api';
import type { PlaceFields } from '../types';

export interface PlaceChanges extends Partial<PlaceFields> {
  /** Null removes the clip in that language. */
  audioPaths?: Partial<Record<Language, string | null>>;
}

export function getOtherLanguage(language: Language): Language {
  return language === 'pl' ? 'en' : 'pl';
}

export function getPlaceFields(place: Place): PlaceFields {
  const { language, name, description, category, address, photoPath, lat, lon } = place;
  const translation = place.translations[getOtherLanguage(language)];
  return {
    language,
    name,
    description,
    category,
    address,
    photoPath,
    point: { lat, lon },
    photoCredit: place.photoCredit ?? '',
    translatedName: translation && translation.name !== name ? translation.name : '',
    translatedDescription: translation?.description ?? '',
  };
}

/** A clip stays with its language, also when the language of the original text is corrected. */
export function createUpdateRequest(place: Place, changes: PlaceChanges): UpdatePlaceRequest {
  const { point, photoCredit, translatedName, translatedDescription, audioPaths, ...fields } = {
    ...getPlaceFields(place),
    ...changes,
  };
  const audioPathByLanguage = {
    pl: findPlaceVersion(place, 'pl')?.audioPath ?? null,
    en: findPlaceVersion(place, 'en')?.audioPath ?? null,
    ...audioPaths,
  };
  const otherLanguage = getOtherLanguage(fields.language);
  const translation = {
    name: translatedName || fields.name,
    description: translatedDescription,
    audioPath: audioPathByLanguage[otherLanguage],
  };
  const hasTranslation = Boolean(translatedName || translatedDescription || translation.audioPath);
  return {
    ...fields,
    ...point,
    photoCredit: photoCredit || null,
    audioPath: audioPathByLanguage[fields.language],
    translations: hasTranslation ? { [otherLanguage]: translation } : {},
  };
}
