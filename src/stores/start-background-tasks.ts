import type { Stores } from './create-stores'
import type { Services } from '@/services/services'
import { millisecondsInMinute } from 'date-fns/constants'

/** Starts the work that follows first paint and repeats on resume. Returns the function that stops it. */
export function startBackgroundTasks(stores: Stores, { clock, system }: Services): () => void {
  let tickTimer: ReturnType<typeof setTimeout>

  function tickEveryMinute(): void {
    clearTimeout(tickTimer)
    stores.clock.getState().readNow()
    tickTimer = setTimeout(tickEveryMinute, millisecondsInMinute - clock.getEpochMs() % millisecondsInMinute)
  }

  function refreshStores(): void {
    tickEveryMinute()
    void stores.reminders.getState().refresh()
    void stores.membership.getState().refresh()
    void stores.backup.getState().refresh()
  }

  const launchTimer = setTimeout(() => {
    void stores.highlights.getState().refresh()
    refreshStores()
  }, 0)

  const unsubscribe = system.subscribeToAppState((appState) => {
    if (appState !== 'active')
      return
    stores.clock.getState().refreshPreferences()
    refreshStores()
  })

  return () => {
    clearTimeout(launchTimer)
    clearTimeout(tickTimer)
    unsubscribe()
  }
}
