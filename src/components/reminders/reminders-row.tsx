import type { ReactElement } from 'react'
import type { ReminderState } from '@/stores/reminder-store'
import { router } from 'expo-router'
import Bell from 'lucide-react-native/icons/bell'
import { useStore } from 'zustand'
import { ListRow } from '@/components/ui/list-row'
import { hasEnabledReminder } from '@/domain/reminders/reminder-plan'
import { summarizeReminders } from '@/domain/reminders/reminder-summary'
import { useStores } from '@/hooks/use-app-context'

function selectStatusText({ config, permission, hasSchedulingError }: ReminderState): string {
  if (hasSchedulingError)
    return 'Needs attention'
  const isBlocked = permission !== null && permission !== 'granted' && hasEnabledReminder(config)
  return isBlocked ? 'Not allowed' : summarizeReminders(config)
}

export function RemindersRow(): ReactElement {
  const statusText = useStore(useStores().reminders, selectStatusText)
  return <ListRow icon={Bell} color="heartRate" title="Reminders" value={statusText} onPress={() => router.navigate('/reminders')} />
}
