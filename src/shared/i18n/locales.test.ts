import { globSync, readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { ApiError, zErrorCode } from '../api';
import { createI18n } from './createI18n';
import { describeError } from './describeError';
import { englishResources } from './locales/en';
import { polishResources } from './locales/pl';

const SOURCE_DIRECTORY = resolve(__dirname, '../..');
const NAMESPACE_PREFIX = /^\w+\./;
const PLURAL_SUFFIX = /_(one|few|many|other)$/;

function flattenResources(resources, prefix = '') {
  return Object.entries(resources).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenResources(value, `${prefix}${key}.`),
  );
}

function listBaseKeys(texts) {
  return [...new Set([...texts.keys()].map((key) => key.replace(PLURAL_SUFFIX, '')))].sort();
}

function listPlaceholders(text) {
  return [...text.matchAll(/\{\{(\w+)/g)]
    .map(([, name]) => name)
    .filter((name) => name !== 'count')
    .sort()
    .join();
}

/** The literals in `source` that may be keys, as patterns in which a `${}` matches any text. */
function listKeyPatterns(source) {
  const keyPrefixes = [...source.matchAll(/keyPrefix: '([\w.]+)'/g)].map(
    ([, prefix]) => `${prefix}.`,
  );
  const strings = source.matchAll(/'(?:\w+:)?([\w.]+)'/g);
  const templates = source
    .replace(/\$\{[^{}`]*\}/g, '*')
    .matchAll(/`(?:\w+:)?([\w.*]*(?:\w\.|\.\w)[\w.*]*)`/g);
  return [...strings, ...templates]
    .flatMap(([, key]) => ['', ...keyPrefixes].map((prefix) => prefix + key))
    .map((key) => key.replaceAll('.', '\\.').replaceAll('*', '.+'));
}

const englishTexts = new Map(flattenResources(englishResources));
const polishTexts = new Map(flattenResources(polishResources));

test('Polish and English have the same keys', () => {
  expect(listBaseKeys(polishTexts)).toEqual(listBaseKeys(englishTexts));
});

test('Polish and English texts use the same placeholders', () => {
  const mismatches = [...englishTexts].filter(
    ([key, text]) => listPlaceholders(text) !== listPlaceholders(polishTexts.get(key) ?? ''),
  );

  expect(mismatches).toEqual([]);
});

test('the source refers to every key', () => {
  const patterns = globSync('**/*.{ts,tsx}', { cwd: SOURCE_DIRECTORY })
    .filter((path) => !path.includes('.test.'))
    .flatMap((path) => listKeyPatterns(readFileSync(resolve(SOURCE_DIRECTORY, path), 'utf8')));
  const usedKeyPattern = new RegExp(`^(${[...new Set(patterns)].join('|')})$`);

  const unusedKeys = listBaseKeys(englishTexts).filter(
    (key) => !usedKeyPattern.test(key.replace(NAMESPACE_PREFIX, '')),
  );

  expect(unusedKeys).toEqual([]);
});

describe.each([
  { language: 'en', texts: englishTexts, pluralForms: ['one', 'other'] },
  { language: 'pl', texts: polishTexts, pluralForms: ['one', 'few', 'many', 'other'] },
])('language $language', ({ language, texts, pluralForms }) => {
  test('has every plural form', () => {
    const missingKeys = [...texts.keys()]
      .filter((key) => PLURAL_SUFFIX.test(key))
      .flatMap((key) => pluralForms.map((form) => key.replace(PLURAL_SUFFIX, `_${form}`)))
      .filter((key) => !texts.has(key));

    expect(missingKeys).toEqual([]);
  });

  test('translates every API error code', async () => {
    const i18n = createI18n();
    await i18n.changeLanguage(language);

    const untranslatedCodes = zErrorCode.options.filter((code) =>
      describeError(new ApiError({ code }), i18n).includes(`api.${code}`),
    );

    expect(untranslatedCodes).toEqual([]);
  });
});
