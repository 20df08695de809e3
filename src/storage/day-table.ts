import type { Day, EntryTables, History } from '@/domain/entries/entry-tables'
import type { LocalDate } from '@/domain/time/local-date'
import type { KeyValueStore } from '@/services/key-value-store/key-value-store'
import { z } from 'zod'
import { countEntries, createEmptyTables, ENTRY_TABLE_NAMES } from '@/domain/entries/entry-tables'
import { parseJson, preserveDamagedText } from './value-store'

const DAY_KEY_PREFIX = 'day/'
const PENDING_WRITES_KEY = 'pendingWrites'

/** The final text of each key; null removes the key. */
const writesSchema = z.record(z.string(), z.string().nullable())
type Writes = z.infer<typeof writesSchema>

export interface DayTable extends History {
  /** Stores all of tablesByDate, or throws and stores none. The caller validates the rows. */
  writeDays: (tablesByDate: Map<LocalDate, EntryTables>) => void
  /** Copies the stored text of localDate to a damaged/ key, which outlives a restore. */
  preserveDay: (localDate: LocalDate) => void
}

function hasEntryTables(value: unknown): value is EntryTables {
  return ENTRY_TABLE_NAMES.every(table => Array.isArray((value as Partial<EntryTables> | null | undefined)?.[table]))
}

function parseDay(localDate: LocalDate, text: string | null | undefined): Day {
  const value = typeof text === 'string' ? parseJson(text) : createEmptyTables()
  const isDamaged = !hasEntryTables(value)
  return { ...(isDamaged ? createEmptyTables() : value), localDate, isDamaged }
}

/** Opens the day/YYYY-MM-DD keys of instance, and completes a multi-key write that an earlier process left unfinished. */
export function openDayTable(instance: KeyValueStore): DayTable {
  // Writes that are committed under PENDING_WRITES_KEY but possibly not applied. Reads see them either way.
  let pendingWrites: Writes | undefined = writesSchema.safeParse(parseJson(instance.getString(PENDING_WRITES_KEY) ?? '')).data

  function readText(key: string): string | null | undefined {
    return pendingWrites && key in pendingWrites ? pendingWrites[key] : instance.getString(key)
  }

  function applyWrites(writes: Writes): void {
    for (const [key, text] of Object.entries(writes)) {
      if (text === null)
        instance.remove(key)
      else
        instance.set(key, text)
    }
  }

  function replayPendingWrites(): void {
    if (!pendingWrites)
      return
    applyWrites(pendingWrites)
    instance.remove(PENDING_WRITES_KEY)
    pendingWrites = undefined
  }

  function tryReplayPendingWrites(): void {
    try {
      replayPendingWrites()
    }
    catch {
      // The change is already committed. The next write or launch replays it.
    }
  }

  function writeDays(tablesByDate: Map<LocalDate, EntryTables>): void {
    replayPendingWrites()

    const writes: Writes = {}
    for (const [localDate, tables] of tablesByDate) {
      const key = DAY_KEY_PREFIX + localDate
      const storedText = instance.getString(key)
      if (storedText !== undefined && parseDay(localDate, storedText).isDamaged)
        preserveDamagedText(instance, key, storedText)
      writes[key] = countEntries(tables) === 0 ? null : JSON.stringify(tables)
    }

    if (tablesByDate.size <= 1) {
      applyWrites(writes)
      return
    }
    instance.set(PENDING_WRITES_KEY, JSON.stringify(writes))
    pendingWrites = writes
    tryReplayPendingWrites()
  }

  function preserveDay(localDate: LocalDate): void {
    const key = DAY_KEY_PREFIX + localDate
    const text = readText(key)
    if (typeof text === 'string')
      preserveDamagedText(instance, key, text)
  }

  function listDates(): LocalDate[] {
    const keys = new Set([...instance.getAllKeys(), ...Object.keys(pendingWrites ?? {})])
    return [...keys]
      .filter(key => key.startsWith(DAY_KEY_PREFIX) && pendingWrites?.[key] !== null)
      .map(key => key.slice(DAY_KEY_PREFIX.length))
      .sort()
  }

  tryReplayPendingWrites()
  return { readDay: localDate => parseDay(localDate, readText(DAY_KEY_PREFIX + localDate)), listDates, writeDays, preserveDay }
}
