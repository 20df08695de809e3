import type { LucideIcon } from 'lucide-react-native'
import type { ReactElement } from 'react'
import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form'
import type { AppTextInputProps } from './app-text-input'
import { useController } from 'react-hook-form'
import { StyleSheet } from 'react-native'
import { sizes, spacing } from '@/theme/metrics'
import { AppText } from './app-text'
import { AppTextInput } from './app-text-input'
import { FormRow } from './form-row'

interface TextFieldRowProps<Fields extends FieldValues, Output> extends AppTextInputProps {
  control: Control<Fields, unknown, Output>
  name: FieldPathByValue<Fields, string>
  icon: LucideIcon
  label: string
  /** Gives the text the whole row; label is then only spoken. */
  isLabelHidden?: boolean
  unit?: string
}

export function TextFieldRow<Fields extends FieldValues, Output>(props: TextFieldRowProps<Fields, Output>): ReactElement {
  const { control, name, icon, label, isLabelHidden, unit, ...inputProps } = props
  const { field: { ref, value, onChange, onBlur }, fieldState } = useController({ control, name })

  return (
    <FormRow icon={icon} label={isLabelHidden ? undefined : label} error={fieldState.error?.message}>
      <AppTextInput
        ref={ref}
        aria-label={label}
        variant={isLabelHidden || value === '' ? 'body' : 'bodyMedium'}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
        style={[styles.input, !isLabelHidden && styles.trailing]}
        {...inputProps}
      />
      {unit !== undefined && value !== '' && <AppText variant="secondary" color="textSecondary">{unit}</AppText>}
    </FormRow>
  )
}

const styles = StyleSheet.create({
  // A fixed base width keeps long text from moving the input to the next line while typing.
  input: { flexGrow: 1, width: 64, minHeight: sizes.touchTarget, paddingVertical: spacing.md },
  trailing: { textAlign: 'right' },
})
