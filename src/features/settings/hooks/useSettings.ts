import { useStore } from 'zustand';
import type { Settings } from '../types';
import { useSettingsService } from './useSettingsService';

export function useSettings<Selection>(selector: (settings: Settings) => Selection): Selection {
  return useStore(useSettingsService().store, selector);
}
