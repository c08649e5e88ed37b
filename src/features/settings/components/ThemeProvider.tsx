import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { paperThemes } from '@/shared/design/paperTheme';
import { ThemeNameContext } from '@/shared/design/theme';
import { useCoreServices } from '@/shared/services/useCoreServices';
import { useSettings } from '../hooks/useSettings';

export function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const { setColorScheme } = useCoreServices().adapters;
  const preference = useSettings((settings) => settings.theme);
  const systemThemeName = useColorScheme() === 'dark' ? 'dark' : 'light';
  const themeName = preference === 'system' ? systemThemeName : preference;

  // The keyboard and native dialogs follow the setting too.
  useEffect(() => {
    setColorScheme(preference);
  }, [setColorScheme, preference]);

  return (
    <ThemeNameContext value={themeName}>
      <StatusBar style={themeName === 'dark' ? 'light' : 'dark'} />
      <PaperProvider theme={paperThemes[themeName]}>{children}</PaperProvider>
    </ThemeNameContext>
  );
}
