import type { Control } from 'react-hook-form'
import type { ReminderConfig } from '@/domain/reminders/reminder-config'

export interface ReminderFieldProps {
  control: Control<ReminderConfig>
  /** Called when the user turns a reminder on. */
  onEnable: () => void
}
