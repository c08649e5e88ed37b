import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';
import { fontFamilies, radii, themeColors, type ThemeColors, type ThemeName } from './tokens';

const fonts = configureFonts({
  config: { fontFamily: fontFamilies.regular, fontWeight: 'normal', letterSpacing: 0 },
});

function createPaperTheme(baseTheme: MD3Theme, colors: ThemeColors): MD3Theme {
  return {
    ...baseTheme,
    fonts,
    roundness: radii.field,
    colors: {
      ...baseTheme.colors,
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      primaryContainer: colors.primaryContainer,
      onPrimaryContainer: colors.primaryStrong,
      secondary: colors.secondary,
      onSecondary: colors.surface,
      secondaryContainer: colors.secondaryContainer,
      onSecondaryContainer: colors.secondary,
      error: colors.error,
      errorContainer: colors.errorContainer,
      background: colors.surface,
      onBackground: colors.text,
      surface: colors.surface,
      onSurface: colors.text,
      surfaceVariant: colors.surfaceVariant,
      onSurfaceVariant: colors.textSecondary,
      inverseSurface: colors.text,
      inverseOnSurface: colors.surface,
      inversePrimary: colors.primaryContainer,
      outline: colors.outline,
      outlineVariant: colors.divider,
      backdrop: colors.scrim,
    },
  };
}

export const paperThemes: Record<ThemeName, MD3Theme> = {
  light: createPaperTheme(MD3LightTheme, themeColors.light),
  dark: createPaperTheme(MD3DarkTheme, themeColors.dark),
};
