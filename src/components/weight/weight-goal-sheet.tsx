import type { ReactElement } from 'react'
import type { Control } from 'react-hook-form'
import type { WeightGoalFields } from '@/domain/weight/weight-goal-form'
import type { WeightGoal } from '@/domain/weight/weight-goal-schema'
import { zodResolver } from '@hookform/resolvers/zod'
import CalendarDays from 'lucide-react-native/icons/calendar-days'
import Flag from 'lucide-react-native/icons/flag'
import Weight from 'lucide-react-native/icons/weight'
import { useState } from 'react'
import { useController, useForm, useFormState, useWatch } from 'react-hook-form'
import { AmountField } from '@/components/ui/amount-field'
import { RowCard } from '@/components/ui/card'
import { FormRow } from '@/components/ui/form-row'
import { ListRow } from '@/components/ui/list-row'
import { DateField } from '@/components/ui/picker-fields'
import { SectionTitle } from '@/components/ui/section-title'
import { FormSheet } from '@/components/ui/sheet'
import { SwitchRow } from '@/components/ui/switch-row'
import { TextFieldRow } from '@/components/ui/text-field-row'
import { describeTargetDifference } from '@/domain/weight/describe-goal'
import { WEIGHT_STEP } from '@/domain/weight/weight-form'
import { createWeightGoalFields, createWeightGoalFormSchema, suggestTargetDate } from '@/domain/weight/weight-goal-form'
import { showUndoToast } from '@/hooks/toast'
import { useFormatter, useStores } from '@/hooks/use-app-context'
import { useClockReader, useToday } from '@/hooks/use-clock'
import { useSettings } from '@/hooks/use-settings'
import { useSheet } from '@/hooks/use-sheet'
import { useGoalStatus, useWeightInput } from '@/hooks/use-weight'
import { GoalSummaryCard } from './goal-summary-card'

type GoalControl = Control<WeightGoalFields, unknown, WeightGoal>

function CurrentWeightRow({ control, latestKg }: { control: GoalControl, latestKg: number }): ReactElement {
  const formatter = useFormatter()
  const { weightUnit } = useSettings()
  const targetKg = useWeightInput().parse(useWatch({ control, name: 'target' }))
  return (
    <ListRow
      icon={Weight}
      color="weight"
      title="Current weight"
      subtitle={targetKg === null ? 'Your last weigh-in' : describeTargetDifference(latestKg - targetKg, weightUnit, formatter)}
      quantity={formatter.formatWeight(latestKg)}
    />
  )
}

function TargetDateCard({ control }: { control: GoalControl }): ReactElement {
  const { field, fieldState } = useController({ control, name: 'targetDate' })
  const today = useToday()
  return (
    <RowCard>
      <SwitchRow icon={Flag} color="weight" title="Set a target date" isOn={field.value !== null} onChange={isOn => field.onChange(isOn ? suggestTargetDate(today) : null)} />
      {field.value !== null && (
        <FormRow icon={CalendarDays} label="Reach it by" error={fieldState.error?.message}>
          <DateField label="Target date" value={field.value} onChange={field.onChange} />
        </FormRow>
      )}
    </RowCard>
  )
}

/** latestKg is null when no weight is logged; the form then asks for the starting weight. */
export function WeightGoalSheet({ latestKg }: { latestKg: number | null }): ReactElement {
  const { weightGoal } = useStores()
  const readNow = useClockReader()
  const input = useWeightInput()
  // Saving changes the goal while the sheet is still closing.
  const [status] = useState(useGoalStatus())
  const storedGoal = status?.goal ?? null
  const formContext = { input, storedGoal, latestKg }

  const { control, handleSubmit } = useForm({
    resolver: zodResolver(createWeightGoalFormSchema(formContext, readNow)),
    defaultValues: createWeightGoalFields(formContext),
  })
  const { commitWrite, saveError } = useSheet(useFormState({ control }).isDirty)

  function replaceGoal(goal: WeightGoal | null, message: string): Promise<void> {
    return commitWrite(() => {
      weightGoal.getState().save(goal)
      showUndoToast(message, () => weightGoal.getState().save(storedGoal))
    })
  }

  return (
    <FormSheet
      title="Weight goal"
      saveError={saveError}
      onSave={handleSubmit(goal => replaceGoal(goal, 'Goal saved'))}
      onDelete={storedGoal ? () => replaceGoal(null, 'Goal removed') : undefined}
    >
      {status && <GoalSummaryCard status={status} />}
      <SectionTitle>Target weight</SectionTitle>
      <AmountField control={control} name="target" label="Target weight" input={input} step={WEIGHT_STEP} />
      <RowCard>
        {latestKg === null
          ? <TextFieldRow control={control} name="start" icon={Weight} label="Starting weight" unit={input.unit.label} inputMode="decimal" placeholder={`in ${input.unit.label}`} />
          : <CurrentWeightRow control={control} latestKg={latestKg} />}
      </RowCard>
      <TargetDateCard control={control} />
    </FormSheet>
  )
}
