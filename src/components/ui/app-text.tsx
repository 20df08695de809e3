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
}

export function AppText({ variant = 'body', color = 'text', isCentered, isTabular, style, ...textProps }: AppTextProps): ReactElement {
  const colors = useColors()
  return (
    <Text
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      style={[typography[variant], { color: colors[color] }, isCentered && styles.centered, isTabular && styles.tabular, style]}
      {...textProps}
    />
  )
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
})
