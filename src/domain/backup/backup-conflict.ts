import type { Timestamp } from '@/domain/time/timestamp'
import { listMissingKeys } from './backup-file'

const MAX_SILENTLY_DROPPED_ENTRY_COUNT = 20

/** The identities of the rows on the phone or in a backup file. */
export interface ContentKeys {
  entryKeys: ReadonlySet<string>
  categoryIds: ReadonlySet<string>
}

export interface BackupContent extends ContentKeys {
  createdAt: Timestamp
}

/** What a backup would replace. It needs the user's confirmation. */
export interface BackupConflict {
  /** createdAt of the newest valid file; null when no file is valid. */
  newestCreatedAt: Timestamp | null
  /** Entries that are in either file and not on the phone. */
  missingEntryCount: number
  missingCategoryCount: number
}

interface ConflictInput {
  phone: ContentKeys
  /** The destination's valid files, newest first. */
  files: BackupContent[]
  hasInvalidFile: boolean
  /** createdAt of the file that this phone last wrote to, or restored from, the destination. */
  lastBackupAt: Timestamp | null
}

function isLargeLoss(missingEntryCount: number, entryCount: number): boolean {
  return missingEntryCount > MAX_SILENTLY_DROPPED_ENTRY_COUNT || missingEntryCount > entryCount / 2
}

/** Returns null when the destination's files may be replaced without asking. */
export function findBackupConflict({ phone, files, hasInvalidFile, lastBackupAt }: ConflictInput): BackupConflict | null {
  const [newest] = files
  const isForeign = newest ? newest.createdAt !== lastBackupAt : hasInvalidFile && lastBackupAt === null
  const losses = files.map(({ entryKeys }) => ({ missingKeys: listMissingKeys(entryKeys, phone.entryKeys), entryCount: entryKeys.size }))
  // Deleting a category keeps its row, so a missing one was lost.
  const missingCategoryCount = listMissingKeys(newest?.categoryIds ?? [], phone.categoryIds).length

  if (!isForeign && missingCategoryCount === 0 && !losses.some(loss => isLargeLoss(loss.missingKeys.length, loss.entryCount)))
    return null
  return {
    newestCreatedAt: newest?.createdAt ?? null,
    missingEntryCount: new Set(losses.flatMap(loss => loss.missingKeys)).size,
    missingCategoryCount,
  }
}

/** A confirmation covers only the file and the counts that the user saw. */
export function isConflictConfirmed(conflict: BackupConflict, confirmedConflict: BackupConflict | undefined): boolean {
  return conflict.newestCreatedAt === confirmedConflict?.newestCreatedAt
    && conflict.missingEntryCount <= confirmedConflict.missingEntryCount
    && conflict.missingCategoryCount <= confirmedConflict.missingCategoryCount
}
