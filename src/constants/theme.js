const BRAND_COLORS = {
  gradientStart: '#0A4FB0',
  gradientEnd: '#1273E6',
  scoreBar: '#1E90FF',
  dangerFill: '#C62828',
  // Text and controls drawn over the gradient, dangerFill or a photo.
  onBrand: '#FFFFFF',
  onBrandFill: 'rgba(6, 11, 22, 0.24)',
  onBrandTrack: 'rgba(255, 255, 255, 0.3)',
  photoControl: 'rgba(17, 24, 39, 0.76)',
  photoShade: '#0B1220',
  backdrop: 'rgba(6, 11, 22, 0.6)',
};

export const LIGHT_COLORS = {
  ...BRAND_COLORS,
  background: '#F5F8FF',
  surface: '#FFFFFF',
  textPrimary: '#14213A',
  textSecondary: '#5B6B82',
  border: '#E2E8F0',
  accent: '#0B68D8',
  accentBackground: '#E8F3FF',
  accentBorder: '#8DB9F2',
  success: '#047857',
  successBackground: '#DCF7EB',
  warning: '#92520A',
  warningBackground: '#FEF1D6',
  neutral: '#475569',
  neutralBackground: '#EAEFF6',
  danger: '#C62828',
  dangerBackground: '#FDEAEA',
  inverse: '#FFFFFF',
  inverseBackground: '#14213A',
};

export const DARK_COLORS = {
  ...BRAND_COLORS,
  background: '#0B1220',
  surface: '#151E2E',
  textPrimary: '#EEF3FB',
  textSecondary: '#9AA9BF',
  border: '#263349',
  accent: '#7DBBFF',
  accentBackground: '#172C4A',
  accentBorder: '#3A6299',
  success: '#6EE7B7',
  successBackground: '#10362B',
  warning: '#FCD34D',
  warningBackground: '#3B2C10',
  neutral: '#C3CEDE',
  neutralBackground: '#222E42',
  danger: '#FF9B9B',
  dangerBackground: '#3C1A1E',
  inverse: '#14213A',
  inverseBackground: '#EEF3FB',
};

// A tone names a color pair: colors[tone] on colors[`${tone}Background`].
export const LEVEL_TONES = {
  High: 'success',
  Medium: 'warning',
  Low: 'neutral',
};

export const ILLUSTRATION_SWATCHES = [
  '#F3EFE7',
  '#C9B79C',
  '#7C8B74',
  '#A9794B',
  '#2F3438',
];

// Each value is a PostScript name (iOS) and a file name without .ttf (Android).
export const FONTS = {
  regular: 'PlusJakartaSans-Regular',
  medium: 'PlusJakartaSans-Medium',
  semiBold: 'PlusJakartaSans-SemiBold',
  bold: 'PlusJakartaSans-Bold',
};

export const TYPOGRAPHY = {
  score: { fontFamily: FONTS.bold, fontSize: 40, lineHeight: 46 },
  title: { fontFamily: FONTS.bold, fontSize: 26, lineHeight: 34 },
  heading: { fontFamily: FONTS.bold, fontSize: 20, lineHeight: 28 },
  section: { fontFamily: FONTS.bold, fontSize: 17, lineHeight: 24 },
  button: { fontFamily: FONTS.bold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: FONTS.semiBold, fontSize: 15, lineHeight: 22 },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: FONTS.semiBold, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: FONTS.medium, fontSize: 12, lineHeight: 16 },
};

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const RADII = {
  tile: 10,
  input: 12,
  button: 14,
  card: 16,
  header: 24,
  sheet: 28,
  pill: 999,
};

export const SIZES = {
  touchTarget: 44,
  input: 48,
  formRow: 60,
  mainButton: 52,
  tabBar: 60,
  iconSmall: 16,
  icon: 20,
  iconLarge: 24,
  iconHero: 36,
  iconTile: 36,
  illustration: 148,
  menuWidth: 232,
  thumbnailWidth: 96,
  thumbnailHeight: 78,
  compactThumbnail: 64,
  compactScreenWidth: 360,
  dialogWidth: 400,
  readableColumn: 640,
};

export const SHADOWS = {
  card: '0px 2px 10px rgba(20, 33, 58, 0.06)',
  tabBar: '0px -2px 12px rgba(20, 33, 58, 0.08)',
  overlay: '0px 8px 24px rgba(6, 11, 22, 0.24)',
};

export const PRESSED_OPACITY = 0.7;
export const MOTION_DURATION_MS = 180;
