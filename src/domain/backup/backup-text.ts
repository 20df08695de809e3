import type { BackupConflict } from './backup-conflict'
import type { DestinationId, FailureCode, LastBackup } from './backup-status'
import type { Formatter } from '@/domain/format/formatter'
import type { Timestamp } from '@/domain/time/timestamp'
import { getLocalDate, getTimeOfDay } from '@/domain/time/timestamp'

export const FAILURE_TEXTS: Record<FailureCode, { title: string, message: string }> = {
  signedOut: { title: 'Sign in to iCloud in Settings', message: 'iCloud Drive must be on for Brimwell, too.' },
  offline: { title: 'You’re offline', message: 'Connect to the internet to reach iCloud.' },
  notDownloaded: { title: 'Still downloading from iCloud', message: 'Your backup hasn’t reached this phone yet. Try again in a minute.' },
  full: { title: 'iCloud storage is full', message: 'Free up iCloud space in Settings. The backup then uploads by itself.' },
  newerSchema: { title: 'Update the app to restore this backup', message: 'It was made by a newer version of Brimwell, so it stays untouched.' },
  failed: { title: 'Backup didn’t finish', message: 'Everything is still on this phone. Check its free storage, then try again.' },
}

export function formatEntryCount(entryCount: number, formatter: Formatter): string {
  return formatter.formatCount(entryCount, 'entry', 'entries')
}

/** Returns, for example, "Today at 8:02 AM". */
export function formatBackupTime(createdAt: Timestamp, formatter: Formatter): string {
  return `${formatter.formatRelativeDate(getLocalDate(createdAt))} at ${formatter.formatTime(getTimeOfDay(createdAt))}`
}

export function describeBackup({ createdAt, entryCount }: Pick<LastBackup, 'createdAt' | 'entryCount'>, formatter: Formatter): string {
  const time = formatBackupTime(createdAt, formatter)
  return entryCount === null ? time : `${time} · ${formatEntryCount(entryCount, formatter)}`
}

export function describeConflict(conflict: BackupConflict, destinationId: DestinationId, formatter: Formatter): string {
  const { missingEntryCount, missingCategoryCount } = conflict
  if (missingEntryCount === 0 && missingCategoryCount === 0)
    return 'iCloud holds a backup that this phone has no record of making.'

  const missingRows = missingEntryCount > 0 ? formatEntryCount(missingEntryCount, formatter) : formatter.formatCount(missingCategoryCount, 'category', 'categories')
  return destinationId === 'cloud'
    ? `Your iCloud backup has ${missingRows} that this phone doesn’t.`
    : `The daily copy on this phone has ${missingRows} that your log doesn’t.`
}
