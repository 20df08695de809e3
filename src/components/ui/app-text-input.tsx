import type { ReactElement, Ref } from 'react'
import type { TextInputProps } from 'react-native'
import type { TextVariant } from '@/theme/typography'
import { StyleSheet, TextInput } from 'react-native'
import { useColors } from '@/hooks/use-theme'
import { getMaxFontScale, typography } from '@/theme/typography'

export interface AppTextInputProps extends TextInputProps {
  variant?: TextVariant
  ref?: Ref<TextInput>
}

export function AppTextInput({ variant = 'body', style, ...inputProps }: AppTextInputProps): ReactElement {
  const colors = useColors()
  // lineHeight is omitted because it shifts the text of a single-line input on iOS.
  const { fontFamily, fontSize } = typography[variant]

  return (
    <TextInput
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.water}
      style={[styles.input, { fontFamily, fontSize, color: colors.text }, style]}
      {...inputProps}
    />
  )
}

const styles = StyleSheet.create({
  input: { padding: 0 },
})
