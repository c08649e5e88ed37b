import { createServiceContext } from '@/shared/services/createServiceContext';
import type { SettingsService } from '../types';

export const [SettingsServiceContext, useSettingsService] =
  createServiceContext<SettingsService>('SettingsService');
