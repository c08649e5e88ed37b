import { zLanguage, type Language, type Place, type PlaceTranslation } from '@/shared/api';
import { getLocalizedName } from '@/shared/i18n/localizedName';

interface LocalizedPlace extends PlaceTranslation {
  /** The language of the audio or, without audio, of the description. */
  language: Language;
  descriptionLanguage: Language;
  hasAudioInAnyLanguage: boolean;
}

/** The original or its translation, without a fallback to the other language. */
export function findPlaceVersion(place: Place, language: Language): PlaceTranslation | undefined {
  return language === place.language ? place : place.translations[language];
}

/**
 * What a user of `userLanguage` reads and listens to. Texts fall back to another language.
 * Audio in another language is used only when there is no description to speak.
 */
export function localizePlace(place: Place, userLanguage: Language): LocalizedPlace {
  const versions = [userLanguage, ...zLanguage.options].flatMap((language) => {
    const version = findPlaceVersion(place, language);
    return version ? { ...version, language } : [];
  });
  const described = versions.find(({ description }) => description.trim() !== '');
  const recorded = versions.find(({ audioPath }) => audioPath !== null);
  const audible = !described || recorded?.language === userLanguage ? recorded : undefined;
  return {
    name: getLocalizedName(place, userLanguage),
    description: described?.description ?? '',
    audioPath: audible?.audioPath ?? null,
    audioDurationS: audible?.audioDurationS ?? null,
    language: (audible ?? described ?? versions[0] ?? place).language,
    descriptionLanguage: (described ?? place).language,
    hasAudioInAnyLanguage: recorded !== undefined,
  };
}
