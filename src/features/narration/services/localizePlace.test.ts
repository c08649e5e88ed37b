import { createPlace } from '@test/records';
import { localizePlace } from './localizePlace';

const polishTexts = {
  language: 'pl',
  name: 'Sukiennice',
  description: 'Hala targowa.',
  audioPath: 'pl.m4a',
  audioDurationS: 20,
};
const englishTexts = {
  name: 'Cloth Hall',
  description: 'A market hall.',
  audioPath: 'en.m4a',
  audioDurationS: 25,
};

test("uses the translation in the user's language", () => {
  const place = createPlace({ ...polishTexts, translations: { en: englishTexts } });
  expect(localizePlace(place, 'en')).toMatchObject({ ...englishTexts, language: 'en' });
});

test("prefers a description in the user's language to audio in the other one", () => {
  const place = createPlace({
    ...polishTexts,
    translations: { en: { ...englishTexts, audioPath: null } },
  });
  expect(localizePlace(place, 'en')).toMatchObject({
    description: 'A market hall.',
    audioPath: null,
    language: 'en',
  });
});

test('falls back to the original texts without a translation', () => {
  expect(localizePlace(createPlace(polishTexts), 'en')).toMatchObject({
    name: 'Sukiennice',
    description: 'Hala targowa.',
    language: 'pl',
  });
});

test('uses audio in the other language when there is no description', () => {
  const place = createPlace({ ...polishTexts, description: '' });
  expect(localizePlace(place, 'en')).toMatchObject({ audioPath: 'pl.m4a', language: 'pl' });
});
