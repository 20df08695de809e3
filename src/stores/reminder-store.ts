import type { StoreApi } from 'zustand/vanilla'
import type { StoreDependencies } from './core-stores'
import { createStore } from 'zustand/vanilla'

export interface ReminderState {
  /** Runs after first paint and on every resume. It never rejects. */
  refresh: () => Promise<void>
}

export type ReminderStore = StoreApi<ReminderState>

export function createReminderStore(_dependencies: StoreDependencies): ReminderStore {
  return createStore<ReminderState>(() => ({ refresh: async () => {} }))
}
