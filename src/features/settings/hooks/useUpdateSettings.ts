import { useTranslation } from 'react-i18next';
import { useToast } from '@/shared/components';
import { describeError } from '@/shared/i18n/describeError';
import type { Settings } from '../types';
import { useSettingsService } from './useSettingsService';

/** Returns a function that changes settings and shows a toast if they cannot be stored. */
export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  const { i18n } = useTranslation();
  const settingsService = useSettingsService();
  const showToast = useToast();

  return function updateSettings(changes) {
    settingsService
      .updateSettings(changes)
      .catch((error: unknown) => showToast(describeError(error, i18n)));
  };
}
