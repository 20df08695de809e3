import type { ReactElement } from 'react'
import Minus from 'lucide-react-native/icons/minus'
import Plus from 'lucide-react-native/icons/plus'
import { AccessibilityInfo, StyleSheet } from 'react-native'
import { AppText } from '@/components/ui/app-text'
import { IconButton } from '@/components/ui/icon-button'
import { clamp } from '@/domain/numbers/arithmetic'
import { INTERVAL_RANGE_MIN } from '@/domain/reminders/reminder-config'
import { formatInterval } from '@/domain/reminders/reminder-summary'

const STEP_MIN = 15

export function IntervalStepper({ intervalMin, onChange }: { intervalMin: number, onChange: (intervalMin: number) => void }): ReactElement {
  const { min, max } = INTERVAL_RANGE_MIN

  function stepInterval(deltaMin: number): void {
    const nextIntervalMin = clamp(intervalMin + deltaMin, min, max)
    onChange(nextIntervalMin)
    AccessibilityInfo.announceForAccessibility(`Every ${formatInterval(nextIntervalMin)}`)
  }

  return (
    <>
      <IconButton icon={Minus} label="Shorter interval" disabled={intervalMin <= min} onPress={() => stepInterval(-STEP_MIN)} />
      <AppText variant="bodyMedium" isCentered isTabular style={styles.value}>{formatInterval(intervalMin)}</AppText>
      <IconButton icon={Plus} label="Longer interval" disabled={intervalMin >= max} onPress={() => stepInterval(STEP_MIN)} />
    </>
  )
}

const styles = StyleSheet.create({
  value: { flexShrink: 1, minWidth: 64 },
})
