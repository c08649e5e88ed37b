import { useTranslation } from 'react-i18next';
import type { Language } from '../api';
import { getLanguage } from './format';

export function useLanguage(): Language {
  return getLanguage(useTranslation().i18n);
}
