import type { TextStyle } from 'react-native'

export const fonts = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semiBold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const

export const typography = {
  hero: { fontFamily: fonts.bold, fontSize: 76, lineHeight: 88, letterSpacing: -2.5 },
  amount: { fontFamily: fonts.bold, fontSize: 48, lineHeight: 58, letterSpacing: -1.5 },
  title: { fontFamily: fonts.bold, fontSize: 32, lineHeight: 40, letterSpacing: -0.9 },
  figure: { fontFamily: fonts.bold, fontSize: 26, lineHeight: 32, letterSpacing: -0.6 },
  heading: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.4 },
  subheading: { fontFamily: fonts.semiBold, fontSize: 18, lineHeight: 24, letterSpacing: -0.3 },
  bodyStrong: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 22, letterSpacing: -0.1 },
  bodyMedium: { fontFamily: fonts.medium, fontSize: 16, lineHeight: 22, letterSpacing: -0.1 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22, letterSpacing: -0.1 },
  labelStrong: { fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 20, letterSpacing: -0.1 },
  label: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 20, letterSpacing: -0.1 },
  secondary: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20, letterSpacing: -0.1 },
  captionStrong: { fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 16 },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
} as const satisfies Record<string, TextStyle>

export type TextVariant = keyof typeof typography

/** Returns the largest text scale of variant: 200% for reading sizes, less for display sizes, which are large already. */
export function getMaxFontScale(variant: TextVariant): number {
  return typography[variant].fontSize > 20 ? 1.3 : 2
}
