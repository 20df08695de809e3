import type { BackupRuntime } from './backup-runtime'
import type { BackupLocation } from '@/backup/backup-files'
import type { ListedBackup } from '@/backup/list-backups'
import type { RestoreRequest } from '@/backup/restore'
import type { BackupFile, BackupTables } from '@/domain/backup/backup-file'
import type { DestinationId } from '@/domain/backup/backup-status'
import { loadPickedFile, loadStoredFile } from '@/backup/backup-files'
import { listBackups } from '@/backup/list-backups'
import { recordChanges } from '@/backup/record-changes'
import { restoreFile } from '@/backup/restore'
import { takeSnapshot } from '@/backup/snapshot'

export type ConfirmRestore = RestoreRequest['confirm']

/** When an action rejects, the phone's data is unchanged. A restore resolves to false when the user cancels. */
export interface RestoreActions {
  /** Reads the files outside the queue, so that a slow iCloud does not delay a restore of a local file. */
  listBackups: (destinationId: DestinationId) => Promise<ListedBackup[]>
  restoreBackup: (location: BackupLocation, confirm: ConfirmRestore) => Promise<boolean>
  importFile: (confirm: ConfirmRestore) => Promise<boolean>
  /** Resolves to every valid row on the phone, for an export. */
  readTables: () => Promise<BackupTables>
}

export function createRestoreActions({ set, updateDestination, runExclusively, context, services, database }: BackupRuntime): RestoreActions {
  async function runRestore(loadFile: () => Promise<BackupFile>, location: BackupLocation | null, confirm: ConfirmRestore): Promise<boolean> {
    set({ isRestoring: true })
    try {
      // Recording starts before the queue and the download, so that everything logged from now on is kept.
      return await recordChanges(database, changedEntries => runExclusively(async () => {
        const isRestored = await restoreFile(context, { file: await loadFile(), location, confirm }, changedEntries)
        if (isRestored) {
          set({ damagedDates: [], recoverableBackup: null })
          updateDestination('cloud', { pause: null })
          updateDestination('local', { pause: null })
        }
        return isRestored
      }))
    }
    finally {
      set({ isRestoring: false })
    }
  }

  return {
    async listBackups(destinationId) {
      const { entries } = await runExclusively(() => takeSnapshot(database))
      return listBackups(context, destinationId, entries)
    },

    restoreBackup: (location, confirm) => runRestore(() => loadStoredFile(context, location), location, confirm),

    async importFile(confirm) {
      const pickedFile = await services.fileTransfer.pickFile()
      return pickedFile !== null && runRestore(() => loadPickedFile(pickedFile), null, confirm)
    },

    async readTables() {
      const { tables, damagedDates } = await runExclusively(() => takeSnapshot(database))
      set({ damagedDates })
      return tables
    },
  }
}
