import type { LucideIcon } from 'lucide-react-native'
import type { ReactElement } from 'react'
import type { ReminderFieldProps } from './reminder-field-props'
import type { ReminderKind } from '@/domain/reminders/reminder-plan'
import type { ColorName } from '@/theme/colors'
import Croissant from 'lucide-react-native/icons/croissant'
import Droplet from 'lucide-react-native/icons/droplet'
import Heart from 'lucide-react-native/icons/heart'
import Sandwich from 'lucide-react-native/icons/sandwich'
import Soup from 'lucide-react-native/icons/soup'
import Weight from 'lucide-react-native/icons/weight'
import { useController } from 'react-hook-form'
import { SwitchRow } from '@/components/ui/switch-row'

export const REMINDER_LABELS: Record<ReminderKind, { title: string, icon: LucideIcon, color: ColorName }> = {
  water: { title: 'Water', icon: Droplet, color: 'water' },
  weight: { title: 'Weight', icon: Weight, color: 'weight' },
  heartRate: { title: 'Heart rate', icon: Heart, color: 'heartRate' },
  breakfast: { title: 'Breakfast', icon: Croissant, color: 'food' },
  lunch: { title: 'Lunch', icon: Sandwich, color: 'food' },
  dinner: { title: 'Dinner', icon: Soup, color: 'food' },
}

export function ReminderSwitch({ control, onEnable, kind, subtitle }: ReminderFieldProps & { kind: ReminderKind, subtitle?: string }): ReactElement {
  const { field } = useController({ control, name: `${kind}Enabled` })

  function setEnabled(isEnabled: boolean): void {
    field.onChange(isEnabled)
    if (isEnabled)
      onEnable()
  }

  return <SwitchRow {...REMINDER_LABELS[kind]} subtitle={subtitle} isOn={field.value} onChange={setEnabled} />
}
