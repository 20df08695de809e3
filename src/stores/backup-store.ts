import type { StoreApi } from 'zustand/vanilla'
import type { BackupActions } from './backup-actions'
import type { BackupData } from './backup-runtime'
import type { StoreDependencies } from './core-stores'
import type { MembershipStore } from './membership-store'
import type { RestoreActions } from './restore-actions'
import { createStore } from 'zustand/vanilla'
import { createBackupActions } from './backup-actions'
import { createBackupRuntime, readBackupData } from './backup-runtime'
import { createRestoreActions } from './restore-actions'

interface BackupState extends BackupData, BackupActions, RestoreActions {}

export type BackupStore = StoreApi<BackupState>

export function createBackupStore({ membership, ...dependencies }: StoreDependencies & { membership: MembershipStore }): BackupStore {
  const store = createStore<BackupState>((set, get) => {
    const runtime = createBackupRuntime(dependencies, get, set)
    return { ...readBackupData(dependencies.database), ...createBackupActions(runtime, membership), ...createRestoreActions(runtime) }
  })

  dependencies.settings.subscribe(({ settings }, { settings: previousSettings }) => {
    const hasEnabledAutoBackup = settings.autoBackup && !previousSettings.autoBackup
    const hasEndedFirstLaunch = settings.disclaimerAcceptedAt !== previousSettings.disclaimerAcceptedAt
    if (hasEnabledAutoBackup || hasEndedFirstLaunch)
      void store.getState().refresh()
  })
  return store
}
