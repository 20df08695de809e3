import type { BackupContext } from './backup-context'
import type { BackupConflict, BackupContent, ContentKeys } from '@/domain/backup/backup-conflict'
import type { BackupTables, EntryIndex } from '@/domain/backup/backup-file'
import type { DestinationId } from '@/domain/backup/backup-status'
import type { LocalDate } from '@/domain/time/local-date'
import type { CloudStore } from '@/services/cloud-store/cloud-store'
import type { Database } from '@/storage/database'
import { findBackupConflict, isConflictConfirmed } from '@/domain/backup/backup-conflict'
import { indexEntries, listCategoryIds, serializeBackup } from '@/domain/backup/backup-file'
import { ANSWERED_LOCAL_FILES } from '@/storage/backup-values'
import { openDestination } from './backup-context'
import { NewerBackupError } from './backup-errors'
import { LATEST_FILE_NAME, PREVIOUS_FILE_NAME, readStoredFile } from './backup-files'
import { takeCheckedSnapshot } from './corruption'
import { readLastBackup, writeLastBackup } from './last-backup'

interface ExistingFile {
  isInvalid: boolean
  /** null when the file is absent or invalid. */
  content: (BackupContent & { text: string }) | null
}

interface ExistingFiles {
  latest: ExistingFile
  previous: ExistingFile
}

export interface BackupResult {
  /** null when the backup was written. */
  conflict: BackupConflict | null
  damagedDates: LocalDate[]
}

function getContentKeys(tables: BackupTables, entries: EntryIndex): ContentKeys {
  return { entryKeys: new Set(entries.keys()), categoryIds: new Set(listCategoryIds(tables)) }
}

async function readExistingFile(store: CloudStore, fileName: string): Promise<ExistingFile> {
  const storedFile = await readStoredFile(store, fileName)
  if (storedFile?.status === 'newerSchema')
    throw new NewerBackupError(fileName)
  if (storedFile?.status !== 'valid')
    return { isInvalid: storedFile !== null, content: null }

  const { createdAt, tables } = storedFile.file
  return { isInvalid: false, content: { ...getContentKeys(tables, await indexEntries(tables)), createdAt, text: storedFile.text } }
}

function findConflict(database: Database, destinationId: DestinationId, phone: ContentKeys, { latest, previous }: ExistingFiles): BackupConflict | null {
  const answeredFiles = destinationId === 'local' ? database.read(ANSWERED_LOCAL_FILES) : 'none'
  const unansweredFiles = { none: [latest, previous], previous: [latest], both: [] }[answeredFiles]
  const conflict = findBackupConflict({
    phone,
    files: unansweredFiles.flatMap(file => file.content ?? []),
    hasInvalidFile: unansweredFiles.some(file => file.isInvalid),
    lastBackupAt: readLastBackup(database, destinationId)?.createdAt ?? null,
  })

  // No other phone writes the local files, so there is nothing to decide when this phone has all their rows.
  const isNothingMissing = conflict?.missingEntryCount === 0 && conflict.missingCategoryCount === 0
  return destinationId === 'local' && isNothingMissing ? null : conflict
}

/**
 * Rotates the latest file of destinationId into the previous one and writes the phone's data.
 * On a conflict that confirmedConflict does not cover it writes no file. Any unreadable file rejects.
 */
export async function backUp(context: BackupContext, destinationId: DestinationId, confirmedConflict?: BackupConflict): Promise<BackupResult> {
  const { database } = context
  const store = await openDestination(context, destinationId)
  const existingFiles = { latest: await readExistingFile(store, LATEST_FILE_NAME), previous: await readExistingFile(store, PREVIOUS_FILE_NAME) }
  const { tables, entries, damagedDates } = await takeCheckedSnapshot(database)

  const conflict = findConflict(database, destinationId, getContentKeys(tables, entries), existingFiles)
  if (conflict && !isConflictConfirmed(conflict, confirmedConflict))
    return { conflict, damagedDates }

  const createdAt = context.readTimestamp()
  if (existingFiles.latest.content)
    await store.write(PREVIOUS_FILE_NAME, existingFiles.latest.content.text)
  await store.write(LATEST_FILE_NAME, serializeBackup(tables, createdAt))

  writeLastBackup(database, destinationId, { createdAt, entryCount: entries.size, isUploaded: false })
  if (destinationId === 'local')
    database.write(ANSWERED_LOCAL_FILES, conflict || database.read(ANSWERED_LOCAL_FILES) === 'both' ? 'previous' : 'none')
  return { conflict: null, damagedDates }
}
