/** The app's design tokens, for the sign-in mail and the landing pages. */
export const LIGHT_COLORS = {
  background: '#F4F6F3',
  surface: '#FFFFFF',
  text: '#1B2420',
  textSecondary: '#56615A',
  divider: '#E0E5DF',
  primary: '#2E7D32',
  onPrimary: '#FFFFFF',
  primaryStrong: '#1B5E20',
  primaryContainer: '#E1F1E0',
};

export const DARK_COLORS: typeof LIGHT_COLORS = {
  background: '#111715',
  surface: '#1B2320',
  text: '#F2F5F1',
  textSecondary: '#AEB9B1',
  divider: '#333E39',
  primary: '#81C784',
  onPrimary: '#0B2410',
  primaryStrong: '#B4E2B5',
  primaryContainer: '#234229',
};

export const SANS_FONTS = "Inter, -apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif";
export const MONOSPACE_FONTS = "'JetBrains Mono', ui-monospace, Menlo, Consolas, monospace";
