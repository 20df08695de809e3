import type { ReactElement } from 'react'
import type { ReminderConfig } from '@/domain/reminders/reminder-config'
import { zodResolver } from '@hookform/resolvers/zod'
import { useForm, useFormState, useWatch } from 'react-hook-form'
import { useStore } from 'zustand'
import { DailyReminderRows } from '@/components/reminders/daily-reminder-rows'
import { PermissionBanner } from '@/components/reminders/permission-banner'
import { WaterReminderCard } from '@/components/reminders/water-reminder-card'
import { AppText } from '@/components/ui/app-text'
import { RowCard } from '@/components/ui/card'
import { SectionTitle } from '@/components/ui/section-title'
import { FormSheet } from '@/components/ui/sheet'
import { reminderConfigSchema } from '@/domain/reminders/reminder-config'
import { DAILY_REMINDER_KINDS, hasEnabledReminder } from '@/domain/reminders/reminder-plan'
import { useStores } from '@/hooks/use-app-context'
import { useSheet } from '@/hooks/use-sheet'

const SCHEDULING_ERROR_MESSAGE = 'Your phone couldn’t schedule every reminder. Tap Save to try again.'
const INVALID_TIMES_MESSAGE = 'Check the start and end of your water reminders.'

export default function RemindersRoute(): ReactElement {
  const { reminders } = useStores()
  const { config, hasSchedulingError, saveConfig, requestPermission } = useStore(reminders)
  const { control, handleSubmit, reset } = useForm({ resolver: zodResolver(reminderConfigSchema), defaultValues: config, mode: 'onChange' })
  const { isDirty, isSubmitted, errors } = useFormState({ control })
  const isAnyEnabled = useWatch({ control, compute: hasEnabledReminder })
  const { commitWrite, saveError } = useSheet(isDirty)
  const validationError = isSubmitted && errors.endTime ? INVALID_TIMES_MESSAGE : null

  function saveForm(values: ReminderConfig): Promise<void> {
    return commitWrite(async () => {
      await saveConfig(values)
      // The values are stored even when scheduling fails and the sheet stays open.
      reset(values)
      return !reminders.getState().hasSchedulingError
    })
  }

  return (
    <FormSheet title="Reminders" saveError={validationError ?? saveError ?? (hasSchedulingError ? SCHEDULING_ERROR_MESSAGE : null)} onSave={handleSubmit(saveForm)}>
      <PermissionBanner hasEnabledReminder={isAnyEnabled} />
      <WaterReminderCard control={control} onEnable={requestPermission} />
      <SectionTitle>Once a day</SectionTitle>
      <RowCard>
        {DAILY_REMINDER_KINDS.map(kind => <DailyReminderRows key={kind} control={control} onEnable={requestPermission} kind={kind} />)}
      </RowCard>
      <AppText variant="caption" color="textSecondary" isCentered>Reminders stay on this phone and never show your history.</AppText>
    </FormSheet>
  )
}
