export const colors = {
  primaryDark: '#0B3C49',
  primary: '#17697A',
  primaryLight: '#BFE5EA',
  primarySurface: '#E5F2F4',
  headerGradientEnd: '#14524B',
  accent: '#D9A441',
  accentLight: '#F3C969',
  background: '#FAF7F0',
  surface: '#FFFFFF',
  surfaceMuted: '#EEEBE4',
  surfaceSelected: '#F3F9FA',
  border: '#E7E1D4',
  inputBorder: '#879191',
  text: '#1B2326',
  textSecondary: '#5C686C',
  textOnDark: '#FFFFFF',
  success: '#1E7048',
  successSurface: '#E1F3E8',
  warning: '#84560A',
  warningSurface: '#FDF0CF',
  danger: '#B0352A',
  dangerSurface: '#FCE7E3',
  surfaceOnDark: 'rgba(255, 255, 255, 0.14)',
  scrim: 'rgba(6, 28, 34, 0.55)',
  mediaBackground: '#1F2D32',
  qrCode: '#000000',
  mapLand: '#DDE9CD',
};

/** A foreground and the background on which it keeps a contrast of at least 4.5. */
export const tones = {
  primary: {foreground: 'primary', background: 'primarySurface'},
  success: {foreground: 'success', background: 'successSurface'},
  warning: {foreground: 'warning', background: 'warningSurface'},
  danger: {foreground: 'danger', background: 'dangerSurface'},
  neutral: {foreground: 'textSecondary', background: 'surfaceMuted'},
};

export const fonts = {
  regular: 'DMSans-Regular',
  bold: 'DMSans-Bold',
  serif: 'PlayfairDisplay-Bold',
};

// Playfair's default figures are old-style, which misalign in a title.
const serifText = {fontFamily: fonts.serif, fontVariant: ['lining-nums']};

export const textStyles = {
  title: {...serifText, fontSize: 26, lineHeight: 32},
  heading: {...serifText, fontSize: 19, lineHeight: 26},
  display: {fontFamily: fonts.bold, fontSize: 40, lineHeight: 48},
  numericValue: {fontFamily: fonts.bold, fontSize: 22, lineHeight: 28},
  subheading: {fontFamily: fonts.bold, fontSize: 17, lineHeight: 22},
  body: {fontFamily: fonts.regular, fontSize: 15, lineHeight: 21},
  bodyStrong: {fontFamily: fonts.bold, fontSize: 15, lineHeight: 21},
  caption: {fontFamily: fonts.regular, fontSize: 13, lineHeight: 18},
  captionStrong: {fontFamily: fonts.bold, fontSize: 13, lineHeight: 18},
  label: {fontFamily: fonts.bold, fontSize: 12, lineHeight: 16},
};

export const spacing = {none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24};

export const radii = {input: 12, banner: 14, card: 18, sheet: 24, full: 999};

export const sizes = {touchTarget: 44, control: 52, tabBar: 64};

export const shadows = {
  raised: '0 1px 3px rgba(11, 60, 73, 0.16)',
  floating: '0 6px 20px rgba(11, 60, 73, 0.18)',
};
