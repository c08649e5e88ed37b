import { zLanguage, type Language, type Place, type PlaceTranslation } from '@/shared/api';
import { getLocalizedName } from '@/shared/i18n/localizedName';

interface PlaceVersion extends PlaceTranslation {
  language: Language;
}

interface LocalizedPlace extends PlaceTranslation {
  /** The language of the audio or, without audio, of the description. */
  language: Language;
  descriptionLanguage: Language;
  hasAudioInAnyLanguage: boolean;
}

function findVersion(place: Place, language: Language): PlaceVersion | undefined {
  const texts = place.language === language ? place : place.translations[language];
  return texts && { ...texts, language };
}

/**
 * What a user of `userLanguage` reads and listens to. Texts fall back to another language.
 * Audio in another language is used only when there is no description to speak.
 */
export function localizePlace(place: Place, userLanguage: Language): LocalizedPlace {
  const versions = [userLanguage, ...zLanguage.options].flatMap(
    (language) => findVersion(place, language) ?? [],
  );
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
