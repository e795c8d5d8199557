import type {TextStyle} from 'react-native';

/**
 * PostScript names of the files in assets/fonts. On Android, never combine one
 * with `fontWeight` or `fontStyle`: the text falls back to the system font.
 */
export const fonts = {
  sans: 'Inter-Regular',
  sansSemiBold: 'Inter-SemiBold',
  sansBold: 'Inter-Bold',
  serif: 'Literata-Regular',
  serifItalic: 'Literata-Italic',
  serifSemiBold: 'Literata-SemiBold',
} as const;

export const typography = {
  display: {fontFamily: fonts.serifSemiBold, fontSize: 40, lineHeight: 50},
  tabTitle: {fontFamily: fonts.serifSemiBold, fontSize: 26, lineHeight: 34},
  titleLarge: {fontFamily: fonts.serifSemiBold, fontSize: 24, lineHeight: 31},
  title: {fontFamily: fonts.serifSemiBold, fontSize: 20, lineHeight: 27},
  sectionTitle: {fontFamily: fonts.serifSemiBold, fontSize: 18, lineHeight: 24},
  name: {fontFamily: fonts.serifSemiBold, fontSize: 16, lineHeight: 22},
  nameSmall: {fontFamily: fonts.serifSemiBold, fontSize: 14, lineHeight: 19},
  handle: {fontFamily: fonts.serifItalic, fontSize: 14, lineHeight: 19},
  reading: {fontFamily: fonts.serif, fontSize: 15, lineHeight: 23},
  quotation: {fontFamily: fonts.serifItalic, fontSize: 15, lineHeight: 23},
  tagline: {fontFamily: fonts.serifItalic, fontSize: 19, lineHeight: 27},
  headerTitle: {fontFamily: fonts.sansBold, fontSize: 17, lineHeight: 22},
  bodyLarge: {fontFamily: fonts.sans, fontSize: 17, lineHeight: 25},
  body: {fontFamily: fonts.sans, fontSize: 15, lineHeight: 21},
  bodyStrong: {fontFamily: fonts.sansSemiBold, fontSize: 15, lineHeight: 21},
  label: {fontFamily: fonts.sansSemiBold, fontSize: 14, lineHeight: 21},
  secondary: {fontFamily: fonts.sans, fontSize: 13, lineHeight: 18},
  secondaryStrong: {
    fontFamily: fonts.sansSemiBold,
    fontSize: 13,
    lineHeight: 18,
  },
  caption: {fontFamily: fonts.sans, fontSize: 12, lineHeight: 16},
  captionStrong: {fontFamily: fonts.sansSemiBold, fontSize: 12, lineHeight: 16},
  tabLabel: {fontFamily: fonts.sansSemiBold, fontSize: 11, lineHeight: 14},
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** Text in bars and badges stops scaling here, so that their controls still fit. */
export const BAR_MAX_FONT_SCALE = 1.3;

export const MAX_FONT_SIZE_INCREASE = typography.body.fontSize;

/** Body text doubles; titles grow less, as in both platforms' own apps, so their words still fit. */
export const getMaxFontScale = (variant: TextVariant): number =>
  1 + MAX_FONT_SIZE_INCREASE / typography[variant].fontSize;
