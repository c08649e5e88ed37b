export { useSettings } from './hooks/useSettings';
export { SettingsServiceContext } from './hooks/useSettingsService';
export { useUpdateSettings } from './hooks/useUpdateSettings';
