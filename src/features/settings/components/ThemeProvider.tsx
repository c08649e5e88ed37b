import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { paperThemes } from '@/shared/design/paperTheme';
import { ThemeNameContext } from '@/shared/design/theme';
import { useSettings } from '../hooks/useSettings';

export function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const preference = useSettings((settings) => settings.theme);
  const systemThemeName = useColorScheme() === 'dark' ? 'dark' : 'light';
  const themeName = preference === 'system' ? systemThemeName : preference;
  return (
    <ThemeNameContext value={themeName}>
      <StatusBar style={themeName === 'dark' ? 'light' : 'dark'} />
      <PaperProvider theme={paperThemes[themeName]}>{children}</PaperProvider>
    </ThemeNameContext>
  );
}
