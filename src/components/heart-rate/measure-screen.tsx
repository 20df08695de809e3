import type { ReactElement } from 'react'
import type { MeasurementStatus, MeasurementStore } from '@/stores/measurement-store'
import X from 'lucide-react-native/icons/x'
import { StyleSheet } from 'react-native'
import { useStore } from 'zustand'
import { AppText } from '@/components/ui/app-text'
import { IconButton } from '@/components/ui/icon-button'
import { TabScreen } from '@/components/ui/tab-screen'
import { useMeasurementStore } from '@/hooks/use-measurement-store'
import { spacing } from '@/theme/metrics'
import { MeasuringView } from './measuring-view'
import { ProblemView } from './problem-view'
import { ReadyView } from './ready-view'
import { RecentReadings } from './recent-readings'
import { ResultView } from './result-view'

const DISMISSIBLE_STATUSES: MeasurementStatus[] = ['result', 'noFinger', 'unclear', 'cameraError']
const STATUSES_WITH_HISTORY: MeasurementStatus[] = ['ready', 'requestingPermission', 'denied', 'unsupported']

function StatusView({ store, status }: { store: MeasurementStore, status: MeasurementStatus }): ReactElement | null {
  const result = useStore(store, state => state.result)
  const start = useStore(store, state => state.start)
  const reset = useStore(store, state => state.reset)

  if (status === 'checkingAccess')
    return null
  if (status === 'ready' || status === 'requestingPermission')
    return <ReadyView isRequestingPermission={status === 'requestingPermission'} onStart={start} />
  if (status === 'waitingForFinger' || status === 'measuring' || status === 'paused')
    return <MeasuringView store={store} phase={status} onCancel={reset} />
  if (status === 'result')
    return result && <ResultView store={store} result={result} />
  return <ProblemView status={status} onRetry={start} />
}

export function MeasureScreen(): ReactElement {
  const store = useMeasurementStore()
  const status = useStore(store, state => state.status)
  const dismissButton = <IconButton icon={X} label={status === 'result' ? 'Discard reading' : 'Close'} onPress={() => store.getState().reset()} style={styles.dismiss} />

  return (
    <TabScreen title="Measure" accessory={DISMISSIBLE_STATUSES.includes(status) && dismissButton}>
      <StatusView store={store} status={status} />
      {status !== 'checkingAccess' && (
        <AppText variant="caption" color="textSecondary" isCentered style={styles.disclaimer}>
          For information only. Ask a doctor before making any medical decision.
        </AppText>
      )}
      {STATUSES_WITH_HISTORY.includes(status) && <RecentReadings />}
    </TabScreen>
  )
}

const styles = StyleSheet.create({
  // The button is taller than the title, which must not move when it appears.
  dismiss: { marginVertical: -2 },
  disclaimer: { paddingHorizontal: spacing.xl },
})
