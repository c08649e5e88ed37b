export type ThemeName = 'light' | 'dark';

const lightColors = {
  background: '#F4F6F3',
  surface: '#FFFFFF',
  surfaceVariant: '#EBEFEA',
  text: '#1B2420',
  textSecondary: '#56615A',
  outline: '#7C877F',
  divider: '#E0E5DF',
  primary: '#2E7D32',
  onPrimary: '#FFFFFF',
  primaryStrong: '#1B5E20',
  primaryContainer: '#E1F1E0',
  secondary: '#1565C0',
  secondaryContainer: '#E4EFFC',
  warning: '#7A4A00',
  warningContainer: '#FFF1D3',
  error: '#B71C1C',
  errorContainer: '#FCE9E7',
  monument: '#A8431C',
  nature: '#00796B',
  city: '#5B4BA8',
  other: '#4F6272',
  mapEarth: '#F4F1EA',
  floatingBorder: '#FFFFFF',
  // The remaining colours are the same in both themes.
  statisticsBand: '#1565C0',
  userPosition: '#1976D2',
  photoShade: '#0B140F',
  brand: '#1B5E20',
  accent: '#FFC64B',
  white: '#FFFFFF',
  black: '#000000',
  scrim: '#0B140F99',
  transparent: '#00000000',
};

export type ColorName = keyof typeof lightColors;
export type ThemeColors = Record<ColorName, string>;

const darkColors: ThemeColors = {
  ...lightColors,
  background: '#111715',
  surface: '#1B2320',
  surfaceVariant: '#2A3430',
  text: '#F2F5F1',
  textSecondary: '#AEB9B1',
  outline: '#7F8C84',
  divider: '#333E39',
  primary: '#81C784',
  onPrimary: '#0B2410',
  primaryStrong: '#B4E2B5',
  primaryContainer: '#234229',
  secondary: '#90CAF9',
  secondaryContainer: '#18334E',
  warning: '#FFD27A',
  warningContainer: '#41320F',
  error: '#FFB4AB',
  errorContainer: '#4A211E',
  monument: '#F4A47C',
  nature: '#63D0BC',
  city: '#BCB0F7',
  other: '#B4C6D3',
  mapEarth: '#323D41',
  floatingBorder: '#56635C',
};

export const themeColors: Record<ThemeName, ThemeColors> = { light: lightColors, dark: darkColors };

/** Foreground and background pairs for buttons, badges, banners and icon tiles. */
export const tones = {
  filled: { foreground: 'onPrimary', background: 'primary' },
  primary: { foreground: 'primaryStrong', background: 'primaryContainer' },
  secondary: { foreground: 'secondary', background: 'secondaryContainer' },
  neutral: { foreground: 'text', background: 'surfaceVariant' },
  warning: { foreground: 'warning', background: 'warningContainer' },
  error: { foreground: 'error', background: 'errorContainer' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof tones;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const radii = { field: 12, card: 16, tourButton: 20, sheet: 24, pill: 999 } as const;

export const heights = { chip: 36, target: 48, button: 56, tourButton: 72 } as const;

export const durationsMs = { arrow: 200, tabUnderline: 250, sheet: 300, camera: 500 } as const;

export const fontFamilies = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semiBold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  mono: 'JetBrainsMono_600SemiBold',
} as const;

export const typography = {
  liveDistance: { fontFamily: fontFamilies.mono, fontSize: 88, lineHeight: 96, letterSpacing: -3 },
  liveFigure: { fontFamily: fontFamilies.mono, fontSize: 44, lineHeight: 50, letterSpacing: -1.5 },
  liveCompact: { fontFamily: fontFamilies.mono, fontSize: 34, lineHeight: 40, letterSpacing: -1.5 },
  display: { fontFamily: fontFamilies.bold, fontSize: 34, lineHeight: 40, letterSpacing: -0.7 },
  headline: { fontFamily: fontFamilies.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  title: { fontFamily: fontFamilies.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
  section: { fontFamily: fontFamilies.bold, fontSize: 18, lineHeight: 24, letterSpacing: -0.1 },
  label: { fontFamily: fontFamilies.semiBold, fontSize: 16, lineHeight: 22, letterSpacing: 0 },
  row: { fontFamily: fontFamilies.medium, fontSize: 16, lineHeight: 22, letterSpacing: 0 },
  body: { fontFamily: fontFamilies.regular, fontSize: 16, lineHeight: 24, letterSpacing: 0 },
  metadata: { fontFamily: fontFamilies.regular, fontSize: 14, lineHeight: 20, letterSpacing: 0 },
  metadataStrong: {
    fontFamily: fontFamilies.semiBold,
    fontSize: 14,
    lineHeight: 20,
    letterSpacing: 0,
  },
  chip: { fontFamily: fontFamilies.medium, fontSize: 13, lineHeight: 20, letterSpacing: 0 },
  caption: { fontFamily: fontFamilies.medium, fontSize: 12, lineHeight: 16, letterSpacing: 0 },
  captionStrong: {
    fontFamily: fontFamilies.semiBold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0,
  },
} as const;

export type TextVariant = keyof typeof typography;
