export type ColorScheme = 'light' | 'dark';

const LIGHT_COLORS = {
  primary: '#3C51CD',
  onPrimary: '#FFFFFF',
  primaryContainer: '#DEE0FF',
  onPrimaryContainer: '#0C154B',
  /** Amber means active control and nothing else. */
  tertiary: '#8B5000',
  tertiaryContainer: '#FFDCBE',
  onTertiaryContainer: '#2C1600',
  success: '#006D38',
  successContainer: '#CDF2D6',
  onSuccessContainer: '#00391A',
  error: '#BA1A1A',
  onError: '#FFFFFF',
  errorContainer: '#FFE2DE',
  onErrorContainer: '#410002',
  surface: '#FBF8FE',
  surfaceContainer: '#EFEDF3',
  surfaceContainerHigh: '#E4E1E9',
  onSurface: '#1B1B20',
  onSurfaceVariant: '#454650',
  outline: '#767681',
  outlineVariant: '#C6C5D1',
  inverseSurface: '#303035',
  inverseOnSurface: '#F2EFF6',
  scrim: '#0000007A',
  /** The remaining roles are for drawings, never for text. */
  deviceFrame: '#1C2670',
  deviceScreen: '#FFFFFF',
  illustrationBackdrop: '#E9E9FF',
  illustrationAccent: '#B4BDFF',
  activeEdge: '#E88A00',
};

export type ColorRole = keyof typeof LIGHT_COLORS;
export type Colors = Record<ColorRole, string>;

const DARK_COLORS: Colors = {
  primary: '#BBC3FF',
  onPrimary: '#001D93',
  primaryContainer: '#3A4379',
  onPrimaryContainer: '#DEE0FF',
  tertiary: '#FFB870',
  tertiaryContainer: '#5E3600',
  onTertiaryContainer: '#FFDCBE',
  success: '#7FD999',
  successContainer: '#0C3F22',
  onSuccessContainer: '#B4F2C3',
  error: '#FFB4AB',
  onError: '#690005',
  errorContainer: '#4F1A17',
  onErrorContainer: '#FFDAD6',
  surface: '#131317',
  surfaceContainer: '#1F1F24',
  surfaceContainerHigh: '#313138',
  onSurface: '#E4E1E7',
  onSurfaceVariant: '#C6C5D1',
  outline: '#90909B',
  outlineVariant: '#454650',
  inverseSurface: '#E4E1E7',
  inverseOnSurface: '#303035',
  scrim: '#000000A3',
  deviceFrame: '#7480CC',
  deviceScreen: '#15182E',
  illustrationBackdrop: '#20233D',
  illustrationAccent: '#545F9F',
  activeEdge: '#FFB870',
};

export const COLORS: Record<ColorScheme, Colors> = { light: LIGHT_COLORS, dark: DARK_COLORS };

/** Sizes are dp on the phone and CSS pixels on the PC. */
export const TYPOGRAPHY = {
  code: { fontSize: 45, lineHeight: 52, fontWeight: '400' },
  headline: { fontSize: 28, lineHeight: 36, fontWeight: '500' },
  title: { fontSize: 22, lineHeight: 28, fontWeight: '500' },
  rowTitle: { fontSize: 16, lineHeight: 24, fontWeight: '500' },
  body: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  action: { fontSize: 14, lineHeight: 20, fontWeight: '500' },
  label: { fontSize: 12, lineHeight: 16, fontWeight: '500' },
} as const;

export type TextVariant = keyof typeof TYPOGRAPHY;

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48 } as const;
export const SIZES = { touchTarget: 48, row: 72, maxContentWidth: 640 } as const;
export const RADII = { chip: 8, field: 12, card: 16, sheet: 28, full: 999 } as const;
export const DURATIONS_MS = { feedback: 150, progress: 200, transition: 300 } as const;

export type Tone = 'neutral' | 'primary' | 'active' | 'success' | 'error';

/** The colours of a chip, banner or icon badge in each tone. */
export const TONE_ROLES: Record<Tone, { container: ColorRole; content: ColorRole; accent: ColorRole }> = {
  neutral: { container: 'surfaceContainerHigh', content: 'onSurfaceVariant', accent: 'onSurfaceVariant' },
  primary: { container: 'primaryContainer', content: 'onPrimaryContainer', accent: 'primary' },
  active: { container: 'tertiaryContainer', content: 'onTertiaryContainer', accent: 'tertiary' },
  success: { container: 'successContainer', content: 'onSuccessContainer', accent: 'success' },
  error: { container: 'errorContainer', content: 'onErrorContainer', accent: 'error' },
};
