import { createContext, use } from 'react';
import type { ImageStyle, TextStyle, ViewStyle } from 'react-native';
import { themeColors, type ThemeColors, type ThemeName } from './tokens';

export const ThemeNameContext = createContext<ThemeName>('light');

export function useThemeName(): ThemeName {
  return use(ThemeNameContext);
}

export function useThemeColors(): ThemeColors {
  return themeColors[useThemeName()];
}

/** Builds the styles once for each theme and returns a hook that selects the current ones. */
export function createThemedStyles<
  Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>,
>(createStyles: (colors: ThemeColors) => Styles): () => Styles {
  const styles = { light: createStyles(themeColors.light), dark: createStyles(themeColors.dark) };
  return function useStyles() {
    return styles[useThemeName()];
  };
}

export const FLOATING_SHADOW = '0 2px 10px rgba(0, 0, 0, 0.17)';

/** The surface of a control or card that floats over a map. */
export function createFloatingStyle(
  colors: ThemeColors,
): Pick<ViewStyle, 'backgroundColor' | 'borderColor' | 'borderWidth' | 'boxShadow'> {
  return {
    backgroundColor: colors.surface,
    borderColor: colors.floatingBorder,
    borderWidth: 1,
    boxShadow: FLOATING_SHADOW,
  };
}
