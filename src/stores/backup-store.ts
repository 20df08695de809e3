import type { StoreApi } from 'zustand/vanilla'
import type { StoreDependencies } from './core-stores'
import type { MembershipStore } from './membership-store'
import { createStore } from 'zustand/vanilla'

export interface BackupState {
  /** Runs after first paint and on every resume. It never rejects. */
  refresh: () => Promise<void>
}

export type BackupStore = StoreApi<BackupState>

export function createBackupStore(_dependencies: StoreDependencies & { membership: MembershipStore }): BackupStore {
  return createStore<BackupState>(() => ({ refresh: async () => {} }))
}
