import type { HapticKind } from './haptics'
import type { MeasurementStatus, MeasurementStore } from '@/stores/measurement-store'
import { useIsFocused } from 'expo-router'
import { useEffect, useState } from 'react'
import { createMeasurementStore } from '@/stores/measurement-store'
import { playHaptic } from './haptics'
import { useServices, useStores } from './use-app-context'

const STATUS_HAPTICS: Partial<Record<MeasurementStatus, HapticKind>> = {
  measuring: 'impact',
  paused: 'impact',
  result: 'success',
  noFinger: 'error',
  unclear: 'error',
  cameraError: 'error',
}

/** Creates the calling screen's store, and stops its camera when the screen is hidden or the app leaves the foreground. */
export function useMeasurementStore(): MeasurementStore {
  const { pulseCamera, system } = useServices()
  const { clock } = useStores()
  const isFocused = useIsFocused()
  const [store] = useState(() => createMeasurementStore(pulseCamera, clock))

  useEffect(() => {
    if (!isFocused)
      return
    const { refreshAccess, handleAppState, leaveScreen } = store.getState()
    void refreshAccess()
    const unsubscribe = system.subscribeToAppState(handleAppState)
    return () => {
      unsubscribe()
      leaveScreen()
    }
  }, [isFocused, store, system])

  useEffect(() => store.subscribe(({ status }, previousState) => {
    const haptic = STATUS_HAPTICS[status]
    if (haptic && status !== previousState.status)
      playHaptic(haptic)
  }), [store])

  return store
}
