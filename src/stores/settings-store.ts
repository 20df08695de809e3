import type { StoreApi } from 'zustand/vanilla'
import type { ClockStore } from './clock-store'
import type { Settings } from '@/domain/settings/settings'
import type { Database } from '@/storage/database'
import { createStore } from 'zustand/vanilla'
import { getLocalDate } from '@/domain/time/timestamp'
import { changeWaterTarget } from '@/domain/water/water-target'
import { SETTINGS } from '@/storage/stored-values'

export type UnitsAndTarget = Pick<Settings, 'waterTargetMl' | 'volumeUnit' | 'weightUnit'>

export interface SettingsState {
  settings: Settings
  /** Merges changes into the stored settings. When it throws, storage and store are unchanged. */
  updateSettings: (changes: Partial<Settings>) => void
  saveUnitsAndTarget: (values: UnitsAndTarget) => void
  completeFirstLaunch: (values: UnitsAndTarget) => void
  /** Publishes settings that a backup procedure wrote directly to storage. */
  reload: () => void
}

export type SettingsStore = StoreApi<SettingsState>

export function createSettingsStore(database: Database, clock: ClockStore): SettingsStore {
  const store = createStore<SettingsState>((set, get) => ({
    settings: database.read(SETTINGS),

    updateSettings(changes) {
      const settings = { ...database.read(SETTINGS), ...changes }
      database.write(SETTINGS, settings)
      set({ settings })
    },

    saveUnitsAndTarget(values) {
      const today = getLocalDate(clock.getState().readNow().timestamp)
      get().updateSettings({ ...values, ...changeWaterTarget(get().settings, values.waterTargetMl, today) })
    },

    completeFirstLaunch(values) {
      get().updateSettings({ ...values, disclaimerAcceptedAt: clock.getState().readNow().timestamp })
    },

    reload: () => set({ settings: database.read(SETTINGS) }),
  }))
  database.subscribeToReplacement(store.getState().reload)
  return store
}
