import type { ReactElement } from 'react'
import type { ReadingContext } from '@/domain/heart-rate/readings'
import type { MeasurementResult, MeasurementStore } from '@/stores/measurement-store'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/ui/app-text'
import { Button } from '@/components/ui/button'
import { createReading, formatBpm, QUALITY_LABELS } from '@/domain/heart-rate/readings'
import { runWithErrorToast } from '@/hooks/toast'
import { useAnnouncement } from '@/hooks/use-announcement'
import { useServices } from '@/hooks/use-app-context'
import { useUndoableChange } from '@/hooks/use-undoable-change'
import { spacing } from '@/theme/metrics'
import { ContextPicker } from './context-picker'
import { ReadingSummary } from './reading-summary'
import { WaveformChart } from './waveform-chart'

export function ResultView({ store, result }: { store: MeasurementStore, result: MeasurementResult }): ReactElement {
  const { createId } = useServices()
  const applyUndoableChange = useUndoableChange()
  const [context, setContext] = useState<ReadingContext>('resting')
  const bpmText = formatBpm(result.bpm).text
  useAnnouncement(`${bpmText}, ${QUALITY_LABELS[result.quality]}`)

  function saveReading(): void {
    // The second tap of a double tap can arrive before this view unmounts.
    if (store.getState().result !== result)
      return
    applyUndoableChange({ added: [{ table: 'heartRateReadings', row: createReading(result, context, createId()) }] }, `${bpmText} saved`)
    store.getState().reset()
  }

  return (
    <>
      <ReadingSummary heartRate={result}>
        {result.quality === 'fair' && <AppText variant="caption" color="textSecondary" isCentered>The signal was uneven. Retry for a steadier reading.</AppText>}
        <View style={styles.waveform}><WaveformChart store={store} /></View>
      </ReadingSummary>
      <ContextPicker value={context} onChange={setContext} />
      <View style={styles.actions}>
        <Button label="Save" onPress={() => runWithErrorToast(saveReading)} />
        <Button label="Retry" variant="secondary" onPress={() => store.getState().start()} />
      </View>
    </>
  )
}

const styles = StyleSheet.create({
  waveform: { alignSelf: 'stretch', marginTop: spacing.sm, marginBottom: -spacing.sm },
  actions: { gap: spacing.sm, marginTop: spacing.xs },
})
