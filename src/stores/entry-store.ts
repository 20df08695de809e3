import type { StoreApi } from 'zustand/vanilla'
import type { EntryChange } from '@/domain/entries/entry-change'
import type { Day, History } from '@/domain/entries/entry-tables'
import type { LocalDate } from '@/domain/time/local-date'
import type { Database } from '@/storage/database'
import { createStore } from 'zustand/vanilla'
import { commitChange } from '@/storage/commit-change'

/** Holds a year's chart and its neighbours; a longer read does not keep the whole history in memory. */
const MAX_CACHED_DAY_COUNT = 400

export interface EntryState {
  /** A new object after every change, so that it works as a dependency of memoized computations. */
  history: History
  /** The change that produced history; null after launch and after a restore. */
  lastChange: EntryChange | null
  /** Stores change and returns its inverse, which undoes it. When it throws, nothing has changed. */
  applyChange: (change: EntryChange) => EntryChange
}

export type EntryStore = StoreApi<EntryState>

export function createEntryStore(database: Database): EntryStore {
  const dayCache = new Map<LocalDate, Day>()

  function readDay(localDate: LocalDate): Day {
    const cachedDay = dayCache.get(localDate)
    if (cachedDay)
      return cachedDay
    if (dayCache.size >= MAX_CACHED_DAY_COUNT)
      dayCache.clear()
    const day = database.readDay(localDate)
    dayCache.set(localDate, day)
    return day
  }

  const createHistory = (): History => ({ readDay, listDates: database.listDates })

  const store = createStore<EntryState>((set, get) => ({
    history: createHistory(),
    lastChange: null,

    applyChange(change) {
      const { tablesByDate, inverse } = commitChange(database, change, get().history)
      // Unchanged rows keep their identity, so their list items do not render again.
      for (const [localDate, tables] of tablesByDate)
        dayCache.set(localDate, { ...tables, localDate, isDamaged: false })
      set({ history: createHistory(), lastChange: change })
      return inverse
    },
  }))

  database.subscribeToReplacement(() => {
    dayCache.clear()
    store.setState({ history: createHistory(), lastChange: null })
  })
  return store
}
