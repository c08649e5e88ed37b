export { SettingsServiceContext, useSettingsService } from './hooks/useSettingsService';
