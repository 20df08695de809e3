import type { ReactElement } from 'react'
import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form'
import type { AmountInput } from '@/domain/units/amount-input'
import Minus from 'lucide-react-native/icons/minus'
import Plus from 'lucide-react-native/icons/plus'
import { useController } from 'react-hook-form'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { spacing } from '@/theme/metrics'
import { getMaxFontScale, typography } from '@/theme/typography'
import { AppText } from './app-text'
import { AppTextInput } from './app-text-input'
import { Card } from './card'
import { Chip } from './chip'
import { FieldError } from './field-error'
import { IconButton } from './icon-button'

/** The advance width of a tabular digit of Inter Bold, as a fraction of the font size. */
const DIGIT_WIDTH_RATIO = 0.66

interface AmountFieldProps<Fields extends FieldValues, Output> {
  control: Control<Fields, unknown, Output>
  name: FieldPathByValue<Fields, string>
  label: string
  input: AmountInput
  /** step and presets are in the displayed unit. */
  step: number
  presets?: number[]
  autoFocus?: boolean
}

/** The large number of a form, with a stepper, a keypad and optional presets. */
export function AmountField<Fields extends FieldValues, Output>(props: AmountFieldProps<Fields, Output>): ReactElement {
  const { control, name, label, input, step, presets, autoFocus } = props
  const { field: { ref, value, onChange, onBlur }, fieldState } = useController({ control, name })
  const text: string = value
  const { width: windowWidth, fontScale } = useWindowDimensions()
  const variant = text.length > 4 && windowWidth < 360 ? 'title' : 'amount'
  const digitWidth = typography[variant].fontSize * Math.min(fontScale, getMaxFontScale(variant)) * DIGIT_WIDTH_RATIO
  const textWidth = digitWidth * (Math.max(text.length, 1) - (/[.,]/.test(text) ? 0.5 : 0)) + spacing.xs

  return (
    <Card style={styles.card}>
      <View style={styles.stepper}>
        <IconButton icon={Minus} label={`Decrease ${label.toLowerCase()}`} onPress={() => onChange(input.step(text, -step))} />
        <View style={styles.amount}>
          <AppTextInput
            ref={ref}
            aria-label={`${label} in ${input.unit.label}`}
            variant={variant}
            value={text}
            onChangeText={onChange}
            onBlur={onBlur}
            inputMode={input.unit.inputFractionDigits > 0 ? 'decimal' : 'numeric'}
            placeholder="0"
            selectTextOnFocus
            autoFocus={autoFocus}
            hitSlop={spacing.xxl}
            style={[styles.input, { width: textWidth }]}
          />
          <AppText variant="subheading" color="textSecondary" maxFontSizeMultiplier={1.3} style={styles.unit}>{input.unit.label}</AppText>
        </View>
        <IconButton icon={Plus} label={`Increase ${label.toLowerCase()}`} onPress={() => onChange(input.step(text, step))} />
      </View>
      <FieldError>{fieldState.error?.message}</FieldError>
      {presets && (
        <View style={styles.presets}>
          {presets.map(String).map(preset => (
            <Chip key={preset} label={preset} aria-label={`${preset} ${input.unit.label}`} isSelected={preset === text} onPress={() => onChange(preset)} style={styles.preset} />
          ))}
        </View>
      )}
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  stepper: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  amount: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
  input: { flexShrink: 1, minHeight: 60, textAlign: 'center', fontVariant: ['tabular-nums'] },
  unit: { marginTop: spacing.xl, fontFamily: typography.body.fontFamily },
  presets: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6, rowGap: spacing.sm },
  preset: { flexGrow: 1, paddingHorizontal: spacing.sm },
})
