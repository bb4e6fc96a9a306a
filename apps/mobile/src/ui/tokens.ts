const DARK_COLORS = {
  page: '#0A0F16',
  surface: '#121923',
  control: '#1E2835',
  line: '#2C3949',
  text: '#F2F6FA',
  muted: '#A3B2C3',
  accent: '#7FE6F2',
  onAccent: '#06222A',
  toggleOn: '#16363F',
  fresh: '#5FE0A0',
  caution: '#FFC94D',
  danger: '#FF6B66',
  scrim: '#00000080',
};

export type ColorName = keyof typeof DARK_COLORS;
export type Colors = Record<ColorName, string>;
export type ThemeName = 'dark' | 'light';

const LIGHT_COLORS: Colors = {
  page: '#F5F3EE',
  surface: '#FFFFFF',
  control: '#E9E6DE',
  line: '#D9D5CB',
  text: '#131A23',
  muted: '#535E6B',
  accent: '#09647A',
  onAccent: '#FFFFFF',
  toggleOn: '#DCEEF1',
  fresh: '#14703F',
  caution: '#8A5A00',
  danger: '#C4242B',
  scrim: '#131A2359',
};

export const COLORS: Record<ThemeName, Colors> = { dark: DARK_COLORS, light: LIGHT_COLORS };

export const SPACING = { xxs: 4, xs: 6, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export const MARGIN = { map: 12, page: 16 } as const;
export const RADIUS = { field: 12, card: 16, sheet: 24, pill: 999 } as const;
export const SIZE = {
  smallIcon: 16,
  icon: 20,
  chip: 36,
  touchTarget: 44,
  mainButton: 52,
  /** Pages and sheets stop growing at this width on tablets and in wide browsers. */
  maxContentWidth: 640,
} as const;

/** The centred column that holds a page's content. */
export const PAGE_COLUMN = {
  width: '100%',
  maxWidth: SIZE.maxContentWidth,
  alignSelf: 'center',
  paddingHorizontal: MARGIN.page,
} as const;

/** One family per weight, because Android cannot select a weight of a font loaded at run time. */
export const FONT_FAMILY = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export const TYPOGRAPHY = {
  display: { fontSize: 32, lineHeight: 38, fontFamily: FONT_FAMILY.bold, letterSpacing: -0.9 },
  title: { fontSize: 22, lineHeight: 26, fontFamily: FONT_FAMILY.bold, letterSpacing: -0.4 },
  heading: { fontSize: 17, lineHeight: 22, fontFamily: FONT_FAMILY.semibold, letterSpacing: -0.2 },
  body: { fontSize: 15, lineHeight: 20, fontFamily: FONT_FAMILY.regular },
  bodyStrong: { fontSize: 15, lineHeight: 20, fontFamily: FONT_FAMILY.semibold },
  detail: { fontSize: 13, lineHeight: 18, fontFamily: FONT_FAMILY.regular },
  label: { fontSize: 13, lineHeight: 18, fontFamily: FONT_FAMILY.semibold },
  caption: { fontSize: 11, lineHeight: 14, fontFamily: FONT_FAMILY.medium },
} as const;

/** Limits on the system text scale. Controls that share a row over the map get the lower one. */
export const MAX_FONT_SCALE = { content: 2, control: 1.35 } as const;
