import type { ReactElement } from 'react'
import type { ReminderFieldProps } from './reminder-field-props'
import Repeat from 'lucide-react-native/icons/repeat'
import Sunrise from 'lucide-react-native/icons/sunrise'
import Sunset from 'lucide-react-native/icons/sunset'
import { useController, useWatch } from 'react-hook-form'
import { RowCard } from '@/components/ui/card'
import { FormRow } from '@/components/ui/form-row'
import { TimeField } from '@/components/ui/picker-fields'
import { listWaterTimes } from '@/domain/reminders/reminder-plan'
import { IntervalStepper } from './interval-stepper'
import { ReminderSwitch } from './reminder-switch'
import { WaterTimesPreview } from './water-times-preview'

export function WaterReminderCard({ control, onEnable }: ReminderFieldProps): ReactElement {
  const isEnabled = useWatch({ control, name: 'waterEnabled' })
  const { field: start } = useController({ control, name: 'startTime', rules: { deps: 'endTime' } })
  const { field: end, fieldState: { error: endError } } = useController({ control, name: 'endTime' })
  const { field: interval } = useController({ control, name: 'intervalMin' })

  // An error blocks Save also with the switch off, so its fields stay visible.
  const areFieldsVisible = isEnabled || endError !== undefined

  return (
    <RowCard>
      <ReminderSwitch control={control} onEnable={onEnable} kind="water" subtitle="Log a drink right from the notification" />
      {areFieldsVisible && (
        <FormRow icon={Sunrise} label="Start">
          <TimeField label="Start" value={start.value} onChange={start.onChange} />
        </FormRow>
      )}
      {areFieldsVisible && (
        <FormRow icon={Sunset} label="End" error={endError?.message}>
          <TimeField label="End" value={end.value} onChange={end.onChange} />
        </FormRow>
      )}
      {isEnabled && (
        <FormRow icon={Repeat} label="Every">
          <IntervalStepper intervalMin={interval.value} onChange={interval.onChange} />
        </FormRow>
      )}
      {isEnabled && !endError && <WaterTimesPreview times={listWaterTimes({ startTime: start.value, endTime: end.value, intervalMin: interval.value })} />}
    </RowCard>
  )
}
