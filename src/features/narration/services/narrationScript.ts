import type { Language, Place, RouteStop } from '@/shared/api';
import { getLocalizedName } from '@/shared/i18n/localizedName';
import type { NarrationScript, Utterance } from '../types';
import { localizePlace } from './localizePlace';

interface PlaceScriptOptions {
  purpose: 'clip' | 'preview';
  userLanguage: Language;
  /** Applies to a place without audio. Speech that replaces audio always has the description. */
  shouldReadDescription: boolean;
}

/** An untranslated name keeps its own voice, because an English voice garbles a Polish name. */
export function createNameUtterance(
  place: Pick<RouteStop, 'name' | 'language' | 'translations'>,
  userLanguage: Language,
): Utterance {
  const text = getLocalizedName(place, userLanguage);
  return { text, language: text === place.name ? place.language : userLanguage };
}

export function createPlaceScript(
  place: Place,
  { purpose, userLanguage, shouldReadDescription }: PlaceScriptOptions,
): NarrationScript {
  const localizedPlace = localizePlace(place, userLanguage);
  const { audioPath, audioDurationS, description, descriptionLanguage } = localizedPlace;
  const utterances = [createNameUtterance(place, userLanguage)];
  if (description && (shouldReadDescription || localizedPlace.hasAudioInAnyLanguage)) {
    utterances.push({ text: description, language: descriptionLanguage });
  }
  const media = audioPath && { path: audioPath, isPrivate: place.status !== 'published' };
  return {
    purpose,
    placeId: place.id,
    language: localizedPlace.language,
    leadInSound: media ? 'silence' : 'chime',
    audio: media ? { media, durationS: audioDurationS } : null,
    utterances,
  };
}

export function createNoticeScript(
  utterances: [Utterance, ...Utterance[]],
  leadInSound: NarrationScript['leadInSound'] = 'silence',
): NarrationScript {
  const [{ language }] = utterances;
  return { purpose: 'notice', placeId: null, language, leadInSound, audio: null, utterances };
}
