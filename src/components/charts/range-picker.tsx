import type { ReactElement } from 'react'
import type { DateRange } from '@/domain/charts/date-range'
import type { RangeKind, RangeSelection } from '@/domain/charts/range-selection'
import Lock from 'lucide-react-native/icons/lock'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/ui/app-text'
import { FieldError } from '@/components/ui/field-error'
import { DateField } from '@/components/ui/picker-fields'
import { changeRangeKind, getRangeError, isRangeLocked } from '@/domain/charts/range-selection'
import { useToday } from '@/hooks/use-clock'
import { openMembership, useIsMember } from '@/hooks/use-membership'
import { spacing } from '@/theme/metrics'
import { ChipGroup } from './chip-group'

const RANGE_LABELS: Record<RangeKind, string> = { week: '7 days', month: '30 days', year: '1 year', custom: 'Custom' }
const LOCKED_MARKER = { icon: Lock, accessibilityHint: 'For members' }

function CustomRangeFields({ range, onChange }: { range: DateRange, onChange: (range: DateRange) => void }): ReactElement {
  const today = useToday()
  return (
    <View style={styles.fields}>
      <View style={styles.field}>
        <AppText variant="secondary" color="textSecondary">Start</AppText>
        <DateField label="Start date" value={range.startDate} maximumDate={today} onChange={startDate => onChange({ ...range, startDate })} />
      </View>
      <View style={styles.field}>
        <AppText variant="secondary" color="textSecondary">End</AppText>
        <DateField label="End date" value={range.endDate} maximumDate={today} onChange={endDate => onChange({ ...range, endDate })} />
      </View>
    </View>
  )
}

interface RangePickerProps {
  selection: RangeSelection
  onChange: (selection: RangeSelection) => void
}

export function RangePicker({ selection, onChange }: RangePickerProps): ReactElement {
  const today = useToday()
  const isMember = useIsMember()

  // A locked range is selected too, so that its chart appears as soon as the purchase completes.
  function selectKind(kind: RangeKind): void {
    onChange(changeRangeKind(selection, kind, today))
    if (isRangeLocked(kind, isMember))
      openMembership('chartRanges')
  }

  return (
    <View style={styles.picker}>
      <ChipGroup options={RANGE_LABELS} value={selection.kind} onChange={selectKind} getMarker={kind => isRangeLocked(kind, isMember) ? LOCKED_MARKER : undefined} />
      {selection.kind === 'custom' && !isRangeLocked(selection.kind, isMember) && (
        <>
          <CustomRangeFields range={selection.range} onChange={range => onChange({ kind: 'custom', range })} />
          <FieldError>{getRangeError(selection, today)}</FieldError>
        </>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  picker: { gap: spacing.md, marginTop: spacing.sm },
  fields: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg, rowGap: spacing.sm },
  field: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
})
