import type { BackupRuntime } from './backup-runtime'
import type { MembershipStore } from './membership-store'
import type { BackupConflict } from '@/domain/backup/backup-conflict'
import type { DestinationId, FailureCode } from '@/domain/backup/backup-status'
import type { LocalDate } from '@/domain/time/local-date'
import { backUp } from '@/backup/back-up'
import { getFailureCode } from '@/backup/backup-errors'
import { findNewestValidFile, LATEST_FILE_NAME } from '@/backup/backup-files'
import { checkStoredEntries } from '@/backup/corruption'
import { writeLastBackup } from '@/backup/last-backup'
import { isBackupDue } from '@/domain/backup/backup-status'
import { countEntries } from '@/domain/entries/entry-tables'
import { getLocalDate } from '@/domain/time/timestamp'
import { BACKUP_FAILURES } from '@/storage/backup-values'

/** No action rejects: a failure or a pause becomes the destination's status. */
export interface BackupActions {
  /** Runs after first paint and on every resume, and makes the backups that are due. */
  refresh: () => Promise<void>
  /** Writes to iCloud only for a member. confirmedConflict is the pause that the user chose to override. */
  backUp: (destinationId: DestinationId, confirmedConflict?: BackupConflict) => Promise<void>
  /** Updates iCloud's sign-in and upload status. */
  refreshCloudStatus: () => Promise<void>
  dismissNotice: (destinationId: DestinationId) => void
}

function recordFailure({ get, updateDestination, database, clock }: BackupRuntime, destinationId: DestinationId, code: FailureCode | null): void {
  const previousFailure = get()[destinationId].failure
  if (code === (previousFailure?.code ?? null))
    return
  const failure = code && { code, sinceDate: previousFailure?.sinceDate ?? clock.getState().today }
  updateDestination(destinationId, { failure })
  try {
    database.device.write(BACKUP_FAILURES[destinationId], failure)
  }
  catch {
    // Full storage can be the failure itself. It is still shown and retried until the app closes.
  }
}

async function checkCloudStatus(runtime: BackupRuntime): Promise<void> {
  const { get, set, database, context: { cloudStore } } = runtime
  if (!cloudStore)
    return
  try {
    set({ isSignedOut: !await cloudStore.isSignedIn() })
    const { lastBackup, failure } = get().cloud
    if (lastBackup === null || lastBackup.isUploaded)
      return

    const uploadStatus = await cloudStore.getUploadStatus(LATEST_FILE_NAME)
    if (uploadStatus === 'full' && failure === null)
      recordFailure(runtime, 'cloud', 'full')
    if (uploadStatus === 'uploaded') {
      writeLastBackup(database, 'cloud', { ...lastBackup, isUploaded: true })
      if (failure?.code === 'full')
        recordFailure(runtime, 'cloud', null)
    }
  }
  catch {
    // The backup keeps showing as waiting to upload until a later check succeeds.
  }
}

async function runBackup(runtime: BackupRuntime, destinationId: DestinationId, confirmedConflict?: BackupConflict): Promise<void> {
  const { get, set, updateDestination, context, clock } = runtime
  updateDestination(destinationId, { isRunning: true })
  try {
    const { conflict, damagedDates } = await backUp(context, destinationId, confirmedConflict)
    set({ damagedDates })
    updateDestination(destinationId, { pause: conflict && { conflict, localDate: clock.getState().today } })
    // A write to a full iCloud succeeds, so only a finished upload ends that failure.
    if (conflict || destinationId === 'local' || get().cloud.failure?.code !== 'full')
      recordFailure(runtime, destinationId, null)
  }
  catch (error) {
    updateDestination(destinationId, { pause: null })
    recordFailure(runtime, destinationId, getFailureCode(error))
  }
}

/** Once per launch. */
async function checkPhone({ set, services, database }: BackupRuntime): Promise<void> {
  set({ damagedDates: await checkStoredEntries(database) })
  services.fileTransfer.deleteSharedFiles()
}

async function findRecoverableBackup({ set, services }: BackupRuntime): Promise<void> {
  const localBackup = await findNewestValidFile(services.localFileStore)
  if (localBackup && countEntries(localBackup.file.tables) > 0) {
    const { fileName, file } = localBackup
    set({ recoverableBackup: { location: { destinationId: 'local', fileName }, createdAt: file.createdAt, entryCount: countEntries(file.tables) } })
  }
}

export function createBackupActions(runtime: BackupRuntime, membership: MembershipStore): BackupActions {
  const { get, updateDestination, runExclusively, context, clock, settings } = runtime
  const readToday = (): LocalDate => getLocalDate(context.readTimestamp())
  const isDue = (destinationId: DestinationId): boolean => isBackupDue(get()[destinationId], destinationId === 'local' || settings.getState().settings.autoBackup, readToday())
  const refreshCloudStatus = (): Promise<void> => runExclusively(() => checkCloudStatus(runtime))
  let hasCheckedPhone = false

  /** shouldRun is evaluated when the backup's turn comes, after the procedures queued before it. */
  async function enqueueBackup(destinationId: DestinationId, shouldRun: () => boolean, confirmedConflict?: BackupConflict): Promise<void> {
    await runExclusively(async () => {
      if (shouldRun() && (destinationId === 'local' || membership.getState().isMember))
        await runBackup(runtime, destinationId, confirmedConflict)
    })
    if (destinationId === 'cloud')
      await refreshCloudStatus()
    updateDestination(destinationId, { isRunning: false })
  }

  return {
    refreshCloudStatus,

    async refresh() {
      if (!hasCheckedPhone) {
        hasCheckedPhone = true
        // Every backup repeats this check, and reports its own failure.
        await runExclusively(() => checkPhone(runtime)).catch(() => {})
      }
      if (settings.getState().settings.disclaimerAcceptedAt === null) {
        // The Restore screen reports unreadable local files.
        await runExclusively(() => findRecoverableBackup(runtime)).catch(() => {})
        return
      }

      await enqueueBackup('local', () => isDue('local'))
      if (context.cloudStore === null)
        return
      if (isDue('cloud'))
        await membership.getState().refresh()
      await enqueueBackup('cloud', () => isDue('cloud'))
    },

    backUp(destinationId, confirmedConflict) {
      updateDestination(destinationId, { isRunning: true })
      return enqueueBackup(destinationId, () => true, confirmedConflict)
    },

    dismissNotice: destinationId => updateDestination(destinationId, { noticeDismissedDate: clock.getState().today }),
  }
}
