import type { ReactElement } from 'react'
import type { Control } from 'react-hook-form'
import type { FoodFields, FoodValues } from '@/domain/logging/entry-forms'
import Flame from 'lucide-react-native/icons/flame'
import Utensils from 'lucide-react-native/icons/utensils'
import { RowCard } from '@/components/ui/card'
import { EntryTimeRow } from '@/components/ui/entry-time-row'
import { TextFieldRow } from '@/components/ui/text-field-row'
import { NoteRow } from './note-row'

interface FoodFieldsCardProps {
  control: Control<FoodFields, unknown, FoodValues>
  isAmountFocused: boolean
}

export function FoodFieldsCard({ control, isAmountFocused }: FoodFieldsCardProps): ReactElement {
  return (
    <RowCard>
      <TextFieldRow control={control} name="portion" icon={Utensils} label="Portion" placeholder="Optional" />
      <TextFieldRow control={control} name="kcal" icon={Flame} label="Calories" unit="kcal" placeholder="Optional" inputMode="numeric" selectTextOnFocus autoFocus={isAmountFocused} />
      <EntryTimeRow control={control} name="time" />
      <NoteRow control={control} name="note" />
    </RowCard>
  )
}
