import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { zLanguage, zTravelMode } from '@/shared/api';
import type { CoreServices } from '@/shared/services/coreServices';
import { decodeStoredData, encodeStoredData, type StoredFormat } from '@/shared/utils/storedFormat';
import type { Settings, SettingsService } from '../types';
import { MAX_TRIGGER_RADIUS_M, MIN_TRIGGER_RADIUS_M } from './triggerRadius';

const STORAGE_KEY = 'settings';

const settingsFormat: StoredFormat<Settings> = {
  name: 'settings',
  version: 1,
  schema: z.object({
    defaultMode: zTravelMode,
    triggerRadiusM: z.int().min(MIN_TRIGGER_RADIUS_M).max(MAX_TRIGGER_RADIUS_M).nullable(),
    language: zLanguage,
    theme: z.enum(['system', 'light', 'dark']),
    shouldReadDescriptions: z.boolean(),
    shouldAnnounceApproach: z.boolean(),
    isOnboardingComplete: z.boolean(),
  }),
};

export function createSettingsService({ adapters, i18n }: CoreServices): SettingsService {
  const { keyValueStore, deviceLanguageCode } = adapters;
  const store = createStore<Settings>(() => ({
    defaultMode: 'bike',
    triggerRadiusM: null,
    language: deviceLanguageCode === 'pl' ? 'pl' : 'en',
    theme: 'system',
    shouldReadDescriptions: false,
    shouldAnnounceApproach: true,
    isOnboardingComplete: false,
  }));

  function applyLanguage({ language }: Settings): void {
    if (i18n.language !== language) void i18n.changeLanguage(language);
  }

  applyLanguage(store.getState());
  store.subscribe(applyLanguage);

  return {
    store,

    async restoreState() {
      const storedSettings = decodeStoredData(
        settingsFormat,
        await keyValueStore.getItem(STORAGE_KEY),
      );
      if (storedSettings) store.setState(storedSettings);
    },

    async updateSettings(changes) {
      store.setState(changes);
      await keyValueStore.setItem(STORAGE_KEY, encodeStoredData(settingsFormat, store.getState()));
    },
  };
}
