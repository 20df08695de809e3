import type { StoreDependencies } from './core-stores'
import type { BackupContext } from '@/backup/backup-context'
import type { BackupLocation } from '@/backup/backup-files'
import type { DestinationId, DestinationStatus } from '@/domain/backup/backup-status'
import type { RunExclusively } from '@/domain/scheduling/task-queue'
import type { LocalDate } from '@/domain/time/local-date'
import type { Timestamp } from '@/domain/time/timestamp'
import type { LastRestore } from '@/storage/backup-values'
import type { Database } from '@/storage/database'
import { readLastBackup } from '@/backup/last-backup'
import { createTaskQueue } from '@/domain/scheduling/task-queue'
import { BACKUP_FAILURES, LAST_RESTORE } from '@/storage/backup-values'

export interface BackupData extends Record<DestinationId, DestinationStatus> {
  isSignedOut: boolean
  isRestoring: boolean
  /** Dates with stored entries that cannot be read, which backups omit. */
  damagedDates: LocalDate[]
  lastRestore: LastRestore | null
  /** The local backup, when first launch shows although this phone has been used before. */
  recoverableBackup: { location: BackupLocation, createdAt: Timestamp, entryCount: number } | null
}

/** What the backup store's actions share. */
export interface BackupRuntime extends StoreDependencies {
  context: BackupContext
  get: () => BackupData
  set: (changes: Partial<BackupData>) => void
  updateDestination: (destinationId: DestinationId, changes: Partial<DestinationStatus>) => void
  /** Runs one backup procedure at a time, and then publishes what it wrote to storage. */
  runExclusively: RunExclusively
}

export function readBackupData(database: Database): BackupData {
  function readStatus(destinationId: DestinationId): DestinationStatus {
    const failure = database.device.read(BACKUP_FAILURES[destinationId])
    return { lastBackup: readLastBackup(database, destinationId), failure, pause: null, isRunning: false, noticeDismissedDate: null }
  }

  return {
    cloud: readStatus('cloud'),
    local: readStatus('local'),
    isSignedOut: false,
    isRestoring: false,
    damagedDates: [],
    lastRestore: database.read(LAST_RESTORE),
    recoverableBackup: null,
  }
}

export function createBackupRuntime(dependencies: StoreDependencies, get: () => BackupData, set: BackupRuntime['set']): BackupRuntime {
  const { services, database, clock, settings } = dependencies
  const enqueueTask = createTaskQueue()

  function updateDestination(destinationId: DestinationId, changes: Partial<DestinationStatus>): void {
    set({ [destinationId]: { ...get()[destinationId], ...changes } })
  }

  function publishStoredState(): void {
    const { cloud, local, lastRestore } = readBackupData(database)
    set({ cloud: { ...get().cloud, lastBackup: cloud.lastBackup }, local: { ...get().local, lastBackup: local.lastBackup }, lastRestore })
    // Reloading the settings renders every screen again.
    if (settings.getState().settings.lastBackupAt !== (cloud.lastBackup?.createdAt ?? null))
      settings.getState().reload()
  }

  return {
    ...dependencies,
    context: { database, cloudStore: services.cloudStore, localFileStore: services.localFileStore, readTimestamp: () => clock.getState().readNow().timestamp },
    get,
    set,
    updateDestination,
    runExclusively: task => enqueueTask(() => task().finally(publishStoredState)),
  }
}
