import type { Language } from '../../http/common.schema.ts';

export interface NamedPlace {
  name: string;
  translations?: Partial<Record<Language, { name: string }>>;
}

/** Low, because a false match only costs the contributor one confirmation. */
const MIN_SIMILARITY = 0.4;

/** Reduces text to lower-case words without diacritics: `Kościół św. Anny` is `kosciol sw anny`. */
export function foldText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\p{Mark}'’]/gu, '')
    .replaceAll('ł', 'l') // The only Polish letter that NFD does not decompose.
    .replace(/[^\p{Letter}\p{Number}]+/gu, ' ')
    .trim();
}

/** Returns the distinct folded names of a place in all its languages. */
export function listFoldedNames(place: NamedPlace): string[] {
  const texts = [place, ...Object.values(place.translations ?? {})];
  return [...new Set(texts.map(({ name }) => foldText(name)))];
}

/** Returns the folded names with a space before each word, so ` term` matches a word's start. */
export function createSearchText(place: NamedPlace): string {
  return ` ${listFoldedNames(place).join(' ')}`;
}

export function haveEqualNames(first: NamedPlace, second: NamedPlace): boolean {
  const secondNames = listFoldedNames(second);
  return listFoldedNames(first).some((name) => secondNames.includes(name));
}

export function haveSimilarNames(first: NamedPlace, second: NamedPlace): boolean {
  const secondNames = listFoldedNames(second);
  return listFoldedNames(first).some((firstName) =>
    secondNames.some((secondName) => measureSimilarity(firstName, secondName) >= MIN_SIMILARITY),
  );
}

/** Returns the share of the shorter name's trigrams that the other name has too, from 0 to 1. */
function measureSimilarity(firstName: string, secondName: string): number {
  const firstTrigrams = collectTrigrams(firstName);
  const secondTrigrams = collectTrigrams(secondName);
  const sharedCount = [...firstTrigrams].filter((trigram) => secondTrigrams.has(trigram)).length;
  return sharedCount / Math.min(firstTrigrams.size, secondTrigrams.size);
}

function collectTrigrams(foldedName: string): Set<string> {
  const trigrams = new Set<string>();
  for (const word of foldedName.split(' ')) {
    const paddedWord = `  ${word} `;
    for (let index = 0; index + 3 <= paddedWord.length; index++) {
      trigrams.add(paddedWord.slice(index, index + 3));
    }
  }
  return trigrams;
}
