import { createPlace } from '@test/records';
import { createUpdateRequest } from './placeContent';

const polishVersion = { name: 'Sukiennice', description: 'Hala targowa.', audioPath: 'pl.m4a' };
const translatedPlace = createPlace({
  audioPath: 'en.m4a',
  translations: { pl: { ...polishVersion, audioDurationS: 20 } },
});

test('editing a translation keeps its audio', () => {
  const { translations } = createUpdateRequest(translatedPlace, {
    translatedDescription: 'Kramy.',
  });

  expect(translations).toEqual({ pl: { ...polishVersion, description: 'Kramy.' } });
});

test('audio in an untranslated language creates a translation with the original name', () => {
  const request = createUpdateRequest(createPlace(), { audioPaths: { pl: 'pl.m4a' } });

  expect(request).toMatchObject({
    audioPath: null,
    translations: { pl: { name: 'Cloth Hall', description: '', audioPath: 'pl.m4a' } },
  });
});

test('a translation without its own name follows a corrected original name', () => {
  const place = createPlace({ translations: { pl: { ...polishVersion, name: 'Cloth Hall' } } });

  const { translations } = createUpdateRequest(place, { name: 'The Cloth Hall' });

  expect(translations.pl.name).toBe('The Cloth Hall');
});

test('a translation without text or audio is removed', () => {
  const changes = { translatedName: '', translatedDescription: '', audioPaths: { pl: null } };

  expect(createUpdateRequest(translatedPlace, changes).translations).toEqual({});
});

test('clips keep their languages when the original language is corrected', () => {
  const request = createUpdateRequest(translatedPlace, { language: 'pl' });

  expect(request.audioPath).toBe('pl.m4a');
  expect(request.translations).toEqual({ en: expect.objectContaining({ audioPath: 'en.m4a' }) });
});
