import type { BackupConflict } from './backup-conflict'
import type { LocalDate } from '@/domain/time/local-date'
import { z } from 'zod'
import { countDaysBetween, localDateSchema } from '@/domain/time/local-date'
import { getLocalDate, timestampSchema } from '@/domain/time/timestamp'

const FAILURE_NOTICE_DAY_COUNT = 3

/** iCloud, or the app's own directory on the phone. */
export type DestinationId = 'cloud' | 'local'

export const lastBackupSchema = z.object({
  createdAt: timestampSchema,
  /** null when the stored count was lost. */
  entryCount: z.int().min(0).nullable(),
  isUploaded: z.boolean(),
})

export const backupFailureSchema = z.object({
  code: z.enum(['signedOut', 'offline', 'notDownloaded', 'full', 'newerSchema', 'failed']),
  /** The date of the first of the consecutive failures. */
  sinceDate: localDateSchema,
})

export type LastBackup = z.infer<typeof lastBackupSchema>
export type BackupFailure = z.infer<typeof backupFailureSchema>
export type FailureCode = BackupFailure['code']

export interface DestinationStatus {
  lastBackup: LastBackup | null
  failure: BackupFailure | null
  /** Set while backups wait for the user's decision. */
  pause: { conflict: BackupConflict, localDate: LocalDate } | null
  isRunning: boolean
  /** The date on which the user chose "Not now". */
  noticeDismissedDate: LocalDate | null
}

/** A daily backup runs once per date. A failed backup, daily or manual, is retried until it succeeds or pauses. */
export function isBackupDue({ lastBackup, failure, pause }: DestinationStatus, isDaily: boolean, today: LocalDate): boolean {
  // iCloud itself retries the upload of a written file.
  const isAwaitingQuota = failure?.code === 'full' && lastBackup?.isUploaded === false
  if (failure !== null && !isAwaitingQuota)
    return true
  if (pause !== null)
    return isDaily && pause.localDate !== today
  return isDaily && (lastBackup === null || getLocalDate(lastBackup.createdAt) !== today)
}

/** True when Today shows a banner: the backup is paused, or has failed for three days. */
export function hasBackupNotice({ failure, pause, noticeDismissedDate }: DestinationStatus, today: LocalDate): boolean {
  const isStalled = failure !== null && countDaysBetween(failure.sinceDate, today) >= FAILURE_NOTICE_DAY_COUNT
  return (pause !== null || isStalled) && noticeDismissedDate !== today
}
