import type { ReactElement } from 'react'
import type { TextProps } from 'react-native'
import type { ColorName } from '@/theme/colors'
import type { TextVariant } from '@/theme/typography'
import { StyleSheet, Text } from 'react-native'
import { useColors } from '@/hooks/use-theme'
import { getMaxFontScale, typography } from '@/theme/typography'

interface AppTextProps extends TextProps {
  variant?: TextVariant
  color?: ColorName
  isCentered?: boolean
  /** Gives every digit the same width, for numbers that change. */
  isTabular?: boolean
  /** Set it on text inside another AppText, whose line height then applies. */
  isNested?: boolean
}

export function AppText({ variant = 'body', color = 'text', isCentered, isTabular, isNested, style, ...textProps }: AppTextProps): ReactElement {
  const colors = useColors()
  const { lineHeight, ...font } = typography[variant]
  // iOS cannot shrink a fixed lineHeight, so a frame that rounding leaves slightly shorter would shrink the font to 4 pt.
  const lineStyle = textProps.adjustsFontSizeToFit ? { minHeight: lineHeight } : { lineHeight }

  return (
    <Text
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      style={[font, !isNested && lineStyle, { color: colors[color] }, isCentered && styles.centered, isTabular && styles.tabular, style]}
      {...textProps}
    />
  )
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
})
