import type { TextStyle } from 'react-native';

/** PostScript names, which both platforms resolve. Each weight is a family of its own. */
export const fontFamilies = {
  serifBold: 'Fraunces-Bold',
  serifSemiBold: 'Fraunces-SemiBold',
  regular: 'PlusJakartaSans-Regular',
  medium: 'PlusJakartaSans-Medium',
  semiBold: 'PlusJakartaSans-SemiBold',
  bold: 'PlusJakartaSans-Bold',
} as const;

export const textStyles = {
  wordmark: { fontFamily: fontFamilies.serifBold, fontSize: 42, lineHeight: 52 },
  display: { fontFamily: fontFamilies.serifBold, fontSize: 32, lineHeight: 38 },
  title: { fontFamily: fontFamilies.serifBold, fontSize: 22, lineHeight: 28 },
  heading: { fontFamily: fontFamilies.serifSemiBold, fontSize: 18, lineHeight: 24 },
  body: { fontFamily: fontFamilies.regular, fontSize: 16, lineHeight: 23 },
  bodySmall: { fontFamily: fontFamilies.regular, fontSize: 15, lineHeight: 21 },
  button: { fontFamily: fontFamilies.bold, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: fontFamilies.semiBold, fontSize: 15, lineHeight: 20 },
  labelSmall: { fontFamily: fontFamilies.semiBold, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: fontFamilies.medium, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fontFamilies.semiBold, fontSize: 13, lineHeight: 18 },
  tab: { fontFamily: fontFamilies.semiBold, fontSize: 11, lineHeight: 16 },
  badge: { fontFamily: fontFamilies.bold, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: fontFamilies.bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textStyles;

export const MAX_FONT_SCALE = 2;
/** The limit for text inside a control of fixed size, such as the tab bar or an avatar. */
export const MAX_COMPACT_FONT_SCALE = 1.2;
