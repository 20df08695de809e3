import type { ReactElement } from 'react'
import type { Day } from '@/domain/entries/entry-tables'
import { zodResolver } from '@hookform/resolvers/zod'
import { useController, useForm } from 'react-hook-form'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/ui/app-text'
import { AppTextInput } from '@/components/ui/app-text-input'
import { Card } from '@/components/ui/card'
import { FieldError } from '@/components/ui/field-error'
import { FormSheet } from '@/components/ui/sheet'
import { MAX_MESSAGE_LENGTH } from '@/domain/entries/entry-schemas'
import { createMessageChange, messageFormSchema } from '@/domain/messages/message-change'
import { countCodePoints } from '@/domain/text/text-schema'
import { useFormatter, useStores } from '@/hooks/use-app-context'
import { useToday } from '@/hooks/use-clock'
import { useSheet } from '@/hooks/use-sheet'
import { useUndoableChange } from '@/hooks/use-undoable-change'
import { spacing } from '@/theme/metrics'
import { getMessagePrompt } from './message-prompt'

export function MessageEditor({ day }: { day: Day }): ReactElement {
  const { clock } = useStores()
  const formatter = useFormatter()
  const today = useToday()
  const applyUndoableChange = useUndoableChange()
  const storedText = day.dailyMessages[0]?.text

  const { control, handleSubmit } = useForm({ resolver: zodResolver(messageFormSchema), defaultValues: { text: storedText ?? '' }, mode: 'onChange' })
  const { field: { ref, value, onChange, onBlur }, fieldState } = useController({ control, name: 'text' })
  const { commitWrite, saveError } = useSheet(fieldState.isDirty)
  const characterCount = countCodePoints(value.trim())

  function saveText(text: string | null): Promise<void> {
    return commitWrite(() => {
      const change = createMessageChange(day, text, clock.getState().readNow().timestamp)
      if (change)
        applyUndoableChange(change, text === null ? 'Message deleted' : 'Message saved')
    })
  }

  return (
    <FormSheet
      title="Daily message"
      saveError={saveError}
      onSave={handleSubmit(({ text }) => saveText(text))}
      onDelete={storedText === undefined ? undefined : () => saveText(null)}
    >
      <Card style={styles.card}>
        <View style={styles.header}>
          <AppText variant="labelStrong" color="success">{formatter.formatDate(day.localDate, 'longWithYear')}</AppText>
          <AppText
            aria-label={`${characterCount} of ${MAX_MESSAGE_LENGTH} characters`}
            variant="caption"
            color={fieldState.invalid ? 'error' : 'textSecondary'}
            isTabular
          >
            {`${formatter.formatNumber(characterCount)} / ${formatter.formatNumber(MAX_MESSAGE_LENGTH)}`}
          </AppText>
        </View>
        <FieldError>{fieldState.error?.message}</FieldError>
        <AppTextInput
          ref={ref}
          aria-label="Message"
          value={value}
          onChangeText={onChange}
          onBlur={onBlur}
          placeholder={getMessagePrompt(day.localDate, today)}
          multiline
          autoFocus
          style={styles.input}
        />
      </Card>
      {storedText !== undefined && characterCount === 0 && (
        <AppText variant="secondary" color="textSecondary" style={styles.hint}>Saving without text deletes this message.</AppText>
      )}
    </FormSheet>
  )
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between', columnGap: spacing.sm },
  // Longer text scrolls inside the field, which keeps the count and the error in view above the keyboard.
  input: { height: 200, lineHeight: 24, textAlignVertical: 'top' },
  hint: { paddingHorizontal: spacing.xs },
})
