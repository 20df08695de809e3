import type { BackupContext } from './backup-context'
import type { BackupLocation } from './backup-files'
import type { ChangedEntries } from './record-changes'
import type { Snapshot } from './snapshot'
import type { BackupFile, EntryIndex } from '@/domain/backup/backup-file'
import type { Entry } from '@/domain/entries/entry-tables'
import type { LocalDate } from '@/domain/time/local-date'
import type { Timestamp } from '@/domain/time/timestamp'
import type { DataInstance } from '@/storage/database'
import { DAYS_PER_CHUNK, indexEntries, listMissingKeys, serializeBackup } from '@/domain/backup/backup-file'
import { planChange } from '@/domain/entries/entry-change'
import { getEntryKey, groupEntriesByTable } from '@/domain/entries/entry-tables'
import { forEachInChunks } from '@/domain/scheduling/for-each-in-chunks'
import { ANSWERED_LOCAL_FILES, LAST_RESTORE, PRE_RESTORE_FILE_NAMES } from '@/storage/backup-values'
import { adjustExpectedEntryCount, tryRaiseExpectedEntryCount } from '@/storage/commit-change'
import { BEVERAGE_CATEGORIES, EXPECTED_ENTRY_COUNT, FOOD_CATEGORIES, REMINDER_CONFIG, SETTINGS, WEIGHT_GOAL } from '@/storage/stored-values'
import { findNewestValidFile } from './backup-files'
import { takeCheckedSnapshot } from './corruption'
import { readLastBackup, writeLastBackup } from './last-backup'

/** What the user confirms before a restore. */
export interface RestorePreview {
  createdAt: Timestamp
  entryCount: number
  /** Entries that are on the phone and not in the file. */
  droppedEntryCount: number
  /** Entries that the phone has lost and the file lacks, which only the local backup still holds. */
  localOnlyEntryCount: number
  isUndoable: boolean
}

export interface RestoreRequest {
  file: BackupFile
  /** null for an imported file. */
  location: BackupLocation | null
  confirm: (preview: RestorePreview) => Promise<boolean>
}

/** A confirmed restore lets the next local backup replace its files, so the dialog counts what only they hold. */
async function countLocalOnlyEntries({ database, localFileStore }: BackupContext, phoneEntries: EntryIndex, fileEntries: EntryIndex): Promise<number> {
  const isLocalBackupCurrent = readLastBackup(database, 'local') !== null || database.read(ANSWERED_LOCAL_FILES) === 'both'
  const localBackup = isLocalBackupCurrent ? null : await findNewestValidFile(localFileStore)
  if (!localBackup)
    return 0
  const localEntries = await indexEntries(localBackup.file.tables)
  return listMissingKeys(listMissingKeys(localEntries.keys(), phoneEntries), fileEntries).length
}

/** Overwrites the oldest pre-restore file that is not the one being restored, and resolves to its name. */
async function savePreRestoreFile(context: BackupContext, snapshot: Snapshot, location: BackupLocation | null): Promise<string> {
  const fileName = context.database.device.read(PRE_RESTORE_FILE_NAMES).filter(name => name !== location?.fileName).pop()!
  await context.localFileStore.write(fileName, serializeBackup(snapshot.tables, context.readTimestamp()))
  return fileName
}

async function writeEntries(instance: DataInstance, entries: EntryIndex): Promise<void> {
  const entriesByDate = new Map<LocalDate, Entry[]>()
  for (const entry of entries.values()) {
    const dayEntries = entriesByDate.get(entry.row.localDate) ?? []
    dayEntries.push(entry)
    entriesByDate.set(entry.row.localDate, dayEntries)
  }
  await forEachInChunks(entriesByDate, 2 * DAYS_PER_CHUNK, ([localDate, dayEntries]) => {
    instance.writeDays(new Map([[localDate, groupEntriesByTable(dayEntries)]]))
  })
}

/** Adds the entries logged or edited during the restore to instance. Returns the number of entries that it then holds. */
function writeChangedEntries(instance: DataInstance, fileEntries: EntryIndex, changedEntries: ChangedEntries): number {
  const added = [...changedEntries.values()].filter(entry => entry !== null)
  const removed = added.flatMap(entry => fileEntries.get(getEntryKey(entry)) ?? [])
  instance.writeDays(planChange(instance, { removed, added }).tablesByDate)
  return fileEntries.size + added.length - removed.length
}

/** The device fields keep the phone's values. A restore during first launch ends first launch. */
function writeValueTables(instance: DataInstance, { database, readTimestamp }: BackupContext, { tables }: BackupFile): void {
  const { autoBackup, disclaimerAcceptedAt } = database.read(SETTINGS)
  instance.write(SETTINGS, { ...tables.settings, autoBackup, disclaimerAcceptedAt: disclaimerAcceptedAt ?? readTimestamp(), lastBackupAt: null })
  instance.write(REMINDER_CONFIG, { ...tables.reminderConfig, scheduledIds: database.read(REMINDER_CONFIG).scheduledIds })
  instance.write(BEVERAGE_CATEGORIES, tables.beverageCategories)
  instance.write(FOOD_CATEGORIES, tables.foodCategories)
  instance.write(WEIGHT_GOAL, tables.weightGoal)
}

function recordRestore(instance: DataInstance, { database, readTimestamp }: BackupContext, { location }: RestoreRequest, preRestoreFileName: string | null): void {
  instance.write(ANSWERED_LOCAL_FILES, 'both')
  if (preRestoreFileName === null)
    return
  const olderFileNames = database.device.read(PRE_RESTORE_FILE_NAMES).filter(name => name !== preRestoreFileName)
  database.device.write(PRE_RESTORE_FILE_NAMES, [preRestoreFileName, ...olderFileNames])

  const isUndo = location !== null && location.fileName === database.read(LAST_RESTORE)?.preRestoreFileName
  if (!isUndo)
    instance.write(LAST_RESTORE, { restoredAt: readTimestamp(), preRestoreFileName })
}

/**
 * Replaces the phone's data with request.file plus changedEntries, in one switch. On rejection the data is unchanged.
 * Resolves to false when the user declines.
 */
export async function restoreFile(context: BackupContext, request: RestoreRequest, changedEntries: ChangedEntries): Promise<boolean> {
  const { database } = context
  const { file, location } = request
  const fileEntries = await indexEntries(file.tables)
  const snapshot = await takeCheckedSnapshot(database)
  // A phone that is still in first launch and has no entries has nothing worth a pre-restore file.
  const isUndoable = snapshot.entries.size > 0 || snapshot.tables.settings.disclaimerAcceptedAt !== null

  const isConfirmed = await request.confirm({
    createdAt: file.createdAt,
    entryCount: fileEntries.size,
    droppedEntryCount: listMissingKeys(listMissingKeys(snapshot.entries.keys(), fileEntries), changedEntries).length,
    localOnlyEntryCount: await countLocalOnlyEntries(context, snapshot.entries, fileEntries),
    isUndoable,
  })
  if (!isConfirmed)
    return false

  const preRestoreFileName = isUndoable ? await savePreRestoreFile(context, snapshot, location) : null
  snapshot.damagedDates.forEach(database.preserveDay)

  // expectedEntryCount is a lower bound: it falls before the switch and rises after it.
  let countDelta = 0
  await database.replaceData(instance => writeEntries(instance, fileEntries), (instance) => {
    countDelta = writeChangedEntries(instance, fileEntries, changedEntries) - database.device.read(EXPECTED_ENTRY_COUNT)
    writeValueTables(instance, context, file)
    if (location?.destinationId === 'cloud')
      writeLastBackup(instance, 'cloud', { createdAt: file.createdAt, entryCount: fileEntries.size, isUploaded: true })
    recordRestore(instance, context, request, preRestoreFileName)
    if (countDelta < 0)
      adjustExpectedEntryCount(database, countDelta)
  })
  tryRaiseExpectedEntryCount(database, countDelta)
  return true
}
