import { describe, expect, it } from 'vitest';
import { foldText, haveSimilarNames } from './placeNames.ts';

describe('foldText', () => {
  it('folds every Polish letter', () => {
    expect(foldText('ZAŻÓŁĆ gęślą jaźń')).toBe('zazolc gesla jazn');
  });

  it('splits words at punctuation, except apostrophes', () => {
    expect(foldText(' St. Mary’s (Kraków-Śródmieście) ')).toBe('st marys krakow srodmiescie');
  });
});

describe('haveSimilarNames', () => {
  it.each([
    ['Sukiennice', 'Sukienice', true],
    ['Wawel', 'Zamek Królewski na Wawelu', true],
    ['Bazylika Mariacka', 'Kościół Mariacki', true],
    ['Barbakan', 'Brama Floriańska', false],
    ['Sukiennice', 'Pomnik Mickiewicza', false],
  ])('%s and %s: %s', (firstName, secondName, expected) => {
    expect(haveSimilarNames({ name: firstName }, { name: secondName })).toBe(expected);
  });

  it('compares translations too', () => {
    const place = { name: 'Sukiennice', translations: { en: { name: 'Cloth Hall' } } };

    expect(haveSimilarNames({ name: 'The cloth hall' }, place)).toBe(true);
  });
});
