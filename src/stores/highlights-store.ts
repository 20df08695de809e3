import type { StoreApi } from 'zustand/vanilla'
import type { ClockStore } from './clock-store'
import type { EntryStore } from './entry-store'
import type { SettingsStore } from './settings-store'
import type { HeartRateReading, WeightEntry } from '@/domain/entries/entry-schemas'
import type { History } from '@/domain/entries/entry-tables'
import { createStore } from 'zustand/vanilla'
import { findLatestWeight, findRecentReadings } from '@/domain/entries/find-latest'
import { countStreakBeforeToday } from '@/domain/water/streak'

/** Values that can lie far back in the history. Each is undefined until its first search ends, after first paint. */
interface Highlights {
  latestWeight: WeightEntry | null | undefined
  /** Newest first. */
  recentReadings: HeartRateReading[] | undefined
  streakBeforeToday: number | undefined
}

export interface HighlightsState extends Highlights {
  refresh: () => Promise<void>
}

export type HighlightsStore = StoreApi<HighlightsState>

interface Dependencies {
  /** Read directly, so that a long search does not evict the entry store's cache. */
  database: History
  clock: ClockStore
  entries: EntryStore
  settings: SettingsStore
}

export function createHighlightsStore({ database, clock, entries, settings }: Dependencies): HighlightsStore {
  const store = createStore<HighlightsState>(() => ({ latestWeight: undefined, recentReadings: undefined, streakBeforeToday: undefined, refresh: refreshAll }))

  /** Returns a function that runs search and publishes its result, unless a newer search has started meanwhile. */
  function createRefresher(search: () => Promise<Partial<Highlights>>): () => Promise<void> {
    let latestSearch: Promise<Partial<Highlights>>
    return async () => {
      const currentSearch = search()
      latestSearch = currentSearch
      const result = await currentSearch
      if (currentSearch === latestSearch)
        store.setState(result)
    }
  }

  const refreshWeight = createRefresher(async () => ({ latestWeight: await findLatestWeight(database) }))
  const refreshReadings = createRefresher(async () => ({ recentReadings: await findRecentReadings(database) }))
  const refreshStreak = createRefresher(async () => ({
    streakBeforeToday: await countStreakBeforeToday(database, settings.getState().settings, clock.getState().today),
  }))

  async function refreshAll(): Promise<void> {
    await Promise.all([refreshWeight(), refreshReadings(), refreshStreak()])
  }

  entries.subscribe(({ lastChange }) => {
    if (lastChange === null) {
      void refreshAll()
      return
    }
    const changedEntries = [...lastChange.removed ?? [], ...lastChange.added ?? []]
    if (changedEntries.some(({ table }) => table === 'weightEntries'))
      void refreshWeight()
    if (changedEntries.some(({ table }) => table === 'heartRateReadings'))
      void refreshReadings()
    if (changedEntries.some(({ table, row }) => table === 'drinkEntries' && row.localDate < clock.getState().today))
      void refreshStreak()
  })

  clock.subscribe((state, previousState) => {
    if (state.today !== previousState.today)
      void refreshStreak()
  })

  return store
}
