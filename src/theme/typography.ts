/** PostScript names, which Android also resolves because the files have the same names. */
export const fontFamilies = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
} as const;

export type FontWeight = keyof typeof fontFamilies;

export const typography = {
  display: { fontFamily: fontFamilies.bold, fontSize: 32, lineHeight: 38, letterSpacing: -0.6 },
  title: { fontFamily: fontFamilies.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
  heading: { fontFamily: fontFamilies.semibold, fontSize: 16, lineHeight: 22, letterSpacing: -0.1 },
  // A unit nested in a `display` amount would otherwise inherit its negative letter spacing.
  bodyMedium: { fontFamily: fontFamilies.regular, fontSize: 14, lineHeight: 20, letterSpacing: 0 },
  bodySmall: { fontFamily: fontFamilies.regular, fontSize: 12, lineHeight: 16 },
  labelSmall: { fontFamily: fontFamilies.medium, fontSize: 11, lineHeight: 14 },
} as const;

export type TextVariant = keyof typeof typography;

export const MAX_FONT_SCALE = 1.3;
