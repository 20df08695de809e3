import type { ReactElement } from 'react'
import type { ReminderFieldProps } from './reminder-field-props'
import type { DailyReminderKind } from '@/domain/reminders/reminder-plan'
import { useController, useWatch } from 'react-hook-form'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/ui/app-text'
import { TimeField } from '@/components/ui/picker-fields'
import { spacing } from '@/theme/metrics'
import { REMINDER_LABELS, ReminderSwitch } from './reminder-switch'

/** The switch of a once-a-day reminder and, while it is on, its time. */
export function DailyReminderRows({ control, onEnable, kind }: ReminderFieldProps & { kind: DailyReminderKind }): ReactElement {
  const isEnabled = useWatch({ control, name: `${kind}Enabled` })
  const { field } = useController({ control, name: `${kind}Time` })

  return (
    <View>
      <ReminderSwitch control={control} onEnable={onEnable} kind={kind} />
      {isEnabled && (
        <View style={styles.timeRow}>
          <AppText variant="secondary" color="textSecondary">Every day at</AppText>
          <TimeField label={`${REMINDER_LABELS[kind].title} time`} value={field.value} onChange={field.onChange} />
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  // paddingLeft aligns the text with the title above it.
  timeRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between', paddingLeft: 64, paddingRight: spacing.lg, paddingBottom: spacing.md },
})
