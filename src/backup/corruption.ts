import type { Snapshot } from './snapshot'
import type { LocalDate } from '@/domain/time/local-date'
import type { Database } from '@/storage/database'
import { countEntries } from '@/domain/entries/entry-tables'
import { scanHistory } from '@/domain/entries/scan-history'
import { ANSWERED_LOCAL_FILES } from '@/storage/backup-values'
import { adjustExpectedEntryCount } from '@/storage/commit-change'
import { EXPECTED_ENTRY_COUNT } from '@/storage/stored-values'
import { writeLastBackup } from './last-backup'
import { takeSnapshot } from './snapshot'

/**
 * Takes a snapshot and sets expectedEntryCount to its size. When entries are missing it first clears
 * both destinations' timestamps, so that neither backup is replaced without the user's decision.
 */
export async function takeCheckedSnapshot(database: Database): Promise<Snapshot> {
  const snapshot = await takeSnapshot(database)
  const countDelta = snapshot.entries.size - snapshot.expectedEntryCount
  // Without its device instance the phone cannot tell whether entries are missing too.
  const isCountLost = snapshot.expectedEntryCount === 0 && countDelta > 0

  if (countDelta < 0 || isCountLost) {
    writeLastBackup(database, 'cloud', null)
    writeLastBackup(database, 'local', null)
    database.write(ANSWERED_LOCAL_FILES, 'none')
  }
  if (countDelta !== 0)
    adjustExpectedEntryCount(database, countDelta)
  return snapshot
}

/** Counts the stored rows, and validates them only when the count is unexpected. Resolves to the damaged dates. */
export async function checkStoredEntries(database: Database): Promise<LocalDate[]> {
  let entryCount = 0
  let hasDamagedDay = false
  await scanHistory(database, database.listDates(), (day) => {
    entryCount += countEntries(day)
    hasDamagedDay = day.isDamaged
    return !hasDamagedDay
  })
  const isIntact = !hasDamagedDay && entryCount === database.device.read(EXPECTED_ENTRY_COUNT)
  return isIntact ? [] : (await takeCheckedSnapshot(database)).damagedDates
}
