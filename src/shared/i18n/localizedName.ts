import type { Language } from '../api';

interface TranslatedRecord {
  name: string;
  translations: Partial<Record<Language, { name: string }>>;
}

/** The name of a place, stop or route in `language`, or its original name without a translation. */
export function getLocalizedName(record: TranslatedRecord, language: Language): string {
  return record.translations[language]?.name ?? record.name;
}
