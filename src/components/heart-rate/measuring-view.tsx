import type { ReactElement } from 'react'
import type { ActivePhase } from '@/domain/heart-rate/measurement'
import type { MeasurementStore } from '@/stores/measurement-store'
import { useKeepAwake } from 'expo-keep-awake'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { useStore } from 'zustand'
import { AppText } from '@/components/ui/app-text'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { ProgressRing } from '@/components/ui/progress-ring'
import { MEASUREMENT_DURATION_S } from '@/domain/heart-rate/measurement'
import { useAnnouncement } from '@/hooks/use-announcement'
import { useColors } from '@/hooks/use-theme'
import { spacing } from '@/theme/metrics'
import { BeatingHeart } from './beating-heart'
import { FingerIllustration } from './finger-illustration'
import { WaveformChart } from './waveform-chart'
import { WAVEFORM_HEIGHT } from './waveform-path'

const HINTS = {
  waitingForFinger: { title: 'Cover lens and flash fully', message: 'The countdown starts with your fingertip.' },
  paused: { title: 'Cover lens and flash fully', message: 'Paused until your fingertip is back.' },
  measuring: { title: 'Finding your pulse…', message: 'Rest your fingertip lightly on the lens.' },
  steady: { title: 'Good signal. Hold still.', message: 'Rest your fingertip lightly on the lens.' },
}

/** Below this window height the ring shrinks, so that the hint and the waveform stay on screen. */
const MIN_TALL_HEIGHT = 720
const RING_LAYOUTS = {
  tall: { size: 240, strokeWidth: 14, heartSize: 40, variant: 'hero', unitVariant: 'secondary' },
  short: { size: 148, strokeWidth: 10, heartSize: 22, variant: 'amount', unitVariant: 'caption' },
} as const

function CountdownRing({ store, isRunning }: { store: MeasurementStore, isRunning: boolean }): ReactElement {
  const colors = useColors()
  const remainingSeconds = useStore(store, state => state.remainingSeconds)
  const { size, strokeWidth, heartSize, variant, unitVariant } = RING_LAYOUTS[useWindowDimensions().height >= MIN_TALL_HEIGHT ? 'tall' : 'short']
  const color = isRunning ? colors.heartRate : colors.textDisabled
  const unit = remainingSeconds === 1 ? 'second left' : 'seconds left'

  return (
    <View accessible role="timer" aria-label={`${remainingSeconds} ${unit}`} style={styles.ring}>
      <ProgressRing progress={1 - remainingSeconds / MEASUREMENT_DURATION_S} size={size} strokeWidth={strokeWidth} gradient={[color, color]}>
        <BeatingHeart store={store} color={color} size={heartSize} />
        <AppText variant={variant} isTabular maxFontSizeMultiplier={1}>{remainingSeconds}</AppText>
        <AppText variant={unitVariant} color="textSecondary" maxFontSizeMultiplier={1.2} style={styles.unit}>{unit}</AppText>
      </ProgressRing>
    </View>
  )
}

interface MeasuringViewProps {
  store: MeasurementStore
  phase: ActivePhase
  onCancel: () => void
}

export function MeasuringView({ store, phase, onCancel }: MeasuringViewProps): ReactElement {
  const isPulseSteady = useStore(store, state => state.isPulseSteady)
  const hint = HINTS[isPulseSteady ? 'steady' : phase]
  // Releasing the wake lock rejects on Android once the activity is gone.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true })
  useAnnouncement(hint.title)

  return (
    <>
      <CountdownRing store={store} isRunning={phase === 'measuring'} />
      <View style={styles.hint}>
        <AppText variant="subheading" isCentered>{hint.title}</AppText>
        <AppText variant="secondary" color="textSecondary" isCentered>{hint.message}</AppText>
      </View>
      <Card style={styles.signalCard}>
        {phase === 'measuring' ? <WaveformChart store={store} /> : <FingerIllustration height={WAVEFORM_HEIGHT + spacing.xl} />}
      </Card>
      <Button label="Cancel" variant="secondary" onPress={onCancel} />
    </>
  )
}

const styles = StyleSheet.create({
  ring: { alignSelf: 'center', marginTop: spacing.xs },
  unit: { marginTop: -spacing.xs, marginBottom: spacing.xs },
  hint: { gap: 2, marginBottom: spacing.xs },
  signalCard: { height: WAVEFORM_HEIGHT + 2 * spacing.xl, alignItems: 'center', justifyContent: 'center', paddingVertical: 0 },
})
