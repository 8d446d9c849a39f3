import type { TextStyle } from 'react-native';

const LIGHT_COLORS = {
  primary: '#40E0D0',
  onPrimary: '#06302E',
  accent: '#007373',
  onAccent: '#FFFFFF',
  accentMuted: '#A9DBD4',
  background: '#FFFFFF',
  surface: '#F8F9FA',
  surfaceTint: '#E2F9F6',
  text: '#111827',
  textMuted: '#5B6470',
  border: '#DDE2E6',
  inputBorder: '#858E99',
  warning: '#B4491F',
  danger: '#C41236',
  success: '#1B7A35',
  scrim: 'rgba(16, 18, 20, 0.55)',
};

export type ColorName = keyof typeof LIGHT_COLORS;
export type Colors = Record<ColorName, string>;

const DARK_COLORS: Colors = {
  primary: '#40E0D0',
  onPrimary: '#06302E',
  accent: '#40E0D0',
  onAccent: '#06302E',
  accentMuted: '#36514F',
  background: '#101214',
  surface: '#1A1F23',
  surfaceTint: '#12302F',
  text: '#F9FAFB',
  textMuted: '#C7CBD1',
  border: '#2B3137',
  inputBorder: '#6B747E',
  warning: '#F59A6B',
  danger: '#FF7A8A',
  success: '#5FD17C',
  scrim: 'rgba(0, 0, 0, 0.7)',
};

export const PALETTES = { light: LIGHT_COLORS, dark: DARK_COLORS };
export type ThemeName = keyof typeof PALETTES;

export const SPACING = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32 } as const;
export const RADIUS = { input: 12, card: 16, pill: 999 } as const;
export const MIN_TOUCH_SIZE = 44;

// No fontWeight beside it: Android would look for a bolder file of the family and fall back.
const DISPLAY_FONT = 'Comfortaa-Bold';

export const TYPOGRAPHY = {
  hero: { fontFamily: DISPLAY_FONT, fontSize: 40, lineHeight: 50 },
  title: { fontFamily: DISPLAY_FONT, fontSize: 28, lineHeight: 36 },
  figure: { fontFamily: DISPLAY_FONT, fontSize: 24, lineHeight: 32 },
  heading: { fontFamily: DISPLAY_FONT, fontSize: 18, lineHeight: 24 },
  button: { fontFamily: DISPLAY_FONT, fontSize: 16, lineHeight: 22 },
  lead: { fontSize: 18, lineHeight: 26 },
  body: { fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontSize: 16, lineHeight: 22, fontWeight: '700' },
  caption: { fontSize: 14, lineHeight: 20 },
  captionStrong: { fontSize: 14, lineHeight: 20, fontWeight: '700' },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;
