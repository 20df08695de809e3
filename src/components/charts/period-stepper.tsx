import type { ReactElement } from 'react'
import type { RangeSelection } from '@/domain/charts/range-selection'
import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/ui/app-text'
import { IconButton } from '@/components/ui/icon-button'
import { formatPeriod } from '@/domain/charts/chart-text'
import { resolveRange, stepSelection } from '@/domain/charts/range-selection'
import { useFormatter } from '@/hooks/use-app-context'
import { useToday } from '@/hooks/use-clock'
import { spacing } from '@/theme/metrics'

interface PeriodStepperProps {
  selection: RangeSelection
  onChange: (selection: RangeSelection) => void
}

export function PeriodStepper({ selection, onChange }: PeriodStepperProps): ReactElement {
  const formatter = useFormatter()
  const today = useToday()
  const previous = stepSelection(selection, -1, today)
  const next = stepSelection(selection, 1, today)

  return (
    <View style={styles.stepper}>
      <IconButton icon={ChevronLeft} label="Previous period" isPlain disabled={!previous} onPress={() => onChange(previous ?? selection)} />
      <AppText variant="label" isCentered aria-live="polite" style={styles.period}>{formatPeriod(resolveRange(selection, today), today, formatter)}</AppText>
      <IconButton icon={ChevronRight} label="Next period" isPlain disabled={!next} onPress={() => onChange(next ?? selection)} />
    </View>
  )
}

const styles = StyleSheet.create({
  // The negative margins overlap the empty edges of the 44 pt buttons.
  stepper: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', marginHorizontal: -spacing.lg },
  period: { flexShrink: 1, marginHorizontal: -spacing.sm, pointerEvents: 'none' },
})
