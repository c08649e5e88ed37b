import { DefaultTheme, type Theme } from '@react-navigation/native';
import { themeColors, type ThemeName } from '@/shared/design/tokens';

function createNavigationTheme(themeName: ThemeName): Theme {
  const { primary, background, surface, text, divider, error } = themeColors[themeName];
  return {
    dark: themeName === 'dark',
    fonts: DefaultTheme.fonts,
    colors: { primary, background, text, card: surface, border: divider, notification: error },
  };
}

export const navigationThemes: Record<ThemeName, Theme> = {
  light: createNavigationTheme('light'),
  dark: createNavigationTheme('dark'),
};
