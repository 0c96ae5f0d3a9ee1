// Fills keep one value in both schemes, because white text sits on them.
const FILLS = {
  primaryFill: '#2440B3',
  successFill: '#047857',
  dangerFill: '#B91C1C',
  onFill: '#FFFFFF',
  onFillMuted: '#D5DCF8',
  onFillTrack: '#4A61C2',
  accent: '#FBBF24',
  position: '#3B82F6',
};

export const LightColors = {
  ...FILLS,
  primary: '#2440B3',
  primaryTint: '#E8ECFB',
  success: '#047857',
  successTint: '#DDF5EA',
  danger: '#B91C1C',
  dangerTint: '#FDE8E8',
  warning: '#A14A06',
  warningTint: '#FEF3C7',
  promotion: '#7E22CE',
  promotionTint: '#F3E8FF',
  neutral: '#4B5563',
  neutralTint: '#ECEEF1',
  text: '#111827',
  textSecondary: '#4B5563',
  textMuted: '#646B78',
  page: '#F6F7F9',
  surface: '#FFFFFF',
  field: '#F1F2F5',
  border: '#E5E7EB',
  borderStrong: '#C9CDD4',
  inverse: '#111827',
  onInverse: '#FFFFFF',
  backdrop: 'rgba(17, 24, 39, 0.45)',
  series1: '#2440B3',
  series2: '#0E9BB8',
  series3: '#D97706',
  series4: '#9558DE',
  series5: '#DB5C95',
  series6: '#5E8AF0',
  seriesMuted: '#8C94A3',
};

export const DarkColors = {
  ...FILLS,
  primaryFill: '#3450CC',
  onFillMuted: '#E2E7FB',
  onFillTrack: '#5F75D8',
  primary: '#A3B4FF',
  primaryTint: '#232C52',
  success: '#5EDBA8',
  successTint: '#123529',
  danger: '#FF9C9C',
  dangerTint: '#431C20',
  warning: '#FBC94F',
  warningTint: '#3B2D0E',
  promotion: '#D6B0FF',
  promotionTint: '#33204D',
  neutral: '#BEC4CF',
  neutralTint: '#282E3B',
  text: '#F3F4F6',
  textSecondary: '#BEC4CF',
  textMuted: '#9CA4B3',
  page: '#0C0F16',
  surface: '#171B25',
  field: '#232835',
  border: '#2B313F',
  borderStrong: '#4A5263',
  inverse: '#F3F4F6',
  onInverse: '#111827',
  backdrop: 'rgba(0, 0, 0, 0.6)',
  series1: '#A3B4FF',
  series2: '#38C3DE',
  series3: '#FBC94F',
  series4: '#B07AF0',
  series5: '#F28DBB',
  series6: '#4F7BE8',
  seriesMuted: '#6F788A',
};

export const Spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const Radius = { control: 12, card: 18, sheet: 26, pill: 999 };

export const Size = { touchTarget: 44, button: 52, maxContentWidth: 720 };

export const FontFamily = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
};

export const Typography = {
  display: { fontFamily: FontFamily.bold, fontSize: 34, lineHeight: 41, letterSpacing: -0.8 },
  title: { fontFamily: FontFamily.bold, fontSize: 26, lineHeight: 32, letterSpacing: -0.5 },
  heading: { fontFamily: FontFamily.bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  subheading: { fontFamily: FontFamily.bold, fontSize: 16, lineHeight: 22, letterSpacing: -0.1 },
  bodyStrong: {
    fontFamily: FontFamily.semibold,
    fontSize: 16,
    lineHeight: 22,
    letterSpacing: -0.1,
  },
  body: { fontFamily: FontFamily.regular, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: FontFamily.semibold, fontSize: 14, lineHeight: 20 },
  value: { fontFamily: FontFamily.medium, fontSize: 14, lineHeight: 20 },
  detail: { fontFamily: FontFamily.regular, fontSize: 14, lineHeight: 20 },
  captionStrong: { fontFamily: FontFamily.semibold, fontSize: 12, lineHeight: 16 },
  caption: { fontFamily: FontFamily.regular, fontSize: 12, lineHeight: 16 },
};

export const MAX_FONT_SCALE = 1.6;

/** Centres content and caps its width on tablets. */
export const CONTENT_COLUMN = {
  width: '100%',
  maxWidth: Size.maxContentWidth,
  alignSelf: 'center',
};
