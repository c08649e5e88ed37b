// Hermes has no Intl.PluralRules, which Polish plurals need.
import 'intl-pluralrules';
import { createInstance, type i18n as I18n } from 'i18next';
import { englishResources } from './locales/en';
import { polishResources } from './locales/pl';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof englishResources;
  }
}

export function createI18n(): I18n {
  const i18n = createInstance();
  void i18n.init({
    resources: { en: englishResources, pl: polishResources },
    lng: 'en',
    defaultNS: 'common',
    initAsync: false,
    // Translations are rendered as native text, never as HTML.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
