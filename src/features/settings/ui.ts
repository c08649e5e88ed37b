export { ThemeProvider } from './components/ThemeProvider';
export { useSettings } from './hooks/useSettings';
export { SettingsServiceContext } from './hooks/useSettingsService';
export { useUpdateSettings } from './hooks/useUpdateSettings';
export { AboutScreen } from './screens/AboutScreen';
export { SettingsScreen } from './screens/SettingsScreen';
