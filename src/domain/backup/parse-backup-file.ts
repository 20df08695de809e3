import type { BackupFile, ValueTables } from './backup-file'
import type { Entry, EntryTableName, EntryTables } from '@/domain/entries/entry-tables'
import { z } from 'zod'
import { ENTRY_TABLE_NAMES, getEntryKey, groupEntriesByTable } from '@/domain/entries/entry-tables'
import { forEachInChunks } from '@/domain/scheduling/for-each-in-chunks'
import { timestampSchema } from '@/domain/time/timestamp'
import { BACKUP_SCHEMA_VERSION, getRowSchema, ROWS_PER_CHUNK, valueTablesSchema } from './backup-file'
import { describeDuplicateEntry, describeDuplicateId, describeIssue } from './invalid-file-reasons'

export type ParsedBackupFile
  = | { status: 'valid', file: BackupFile }
    | { status: 'newerSchema' }
    /** reason is a sentence for the user. */
    | { status: 'invalid', reason: string }

const NOT_A_BACKUP_REASON = 'This isn’t a Brimwell backup file.'

/** The keys that every schemaVersion has. They distinguish a newer backup from another app's JSON. */
const envelopeSchema = z.looseObject({ schemaVersion: z.unknown().nonoptional(), tables: z.record(z.string(), z.unknown()) })
const rowListSchema = z.custom<unknown[]>(Array.isArray)

class InvalidFileError extends Error {}

function parseDocument(text: string): unknown {
  // trim also removes a byte order mark.
  const json = text.trim()
  if (json === '')
    throw new InvalidFileError('The file is empty.')
  try {
    return JSON.parse(json)
  }
  catch {
    throw new InvalidFileError(json.startsWith('{') ? 'The file is incomplete or damaged: it isn’t valid JSON.' : NOT_A_BACKUP_REASON)
  }
}

function parseValue<Value>(schema: z.ZodType<Value>, value: unknown, path: PropertyKey[]): Value {
  const result = schema.safeParse(value, { reportInput: true })
  if (result.success)
    return result.data
  const issue = result.error.issues[0]!
  throw new InvalidFileError(describeIssue(issue, [...path, ...issue.path]))
}

function parseValueTables(tables: Record<string, unknown>): ValueTables {
  const valueTables = parseValue(valueTablesSchema, tables, [])
  for (const table of ['beverageCategories', 'foodCategories'] as const) {
    const ids = valueTables[table].map(category => category.id)
    const duplicateId = ids.find((id, index) => ids.indexOf(id) !== index)
    if (duplicateId !== undefined)
      throw new InvalidFileError(describeDuplicateId(table, duplicateId))
  }
  return valueTables
}

async function parseEntryTables(tables: Record<string, unknown>): Promise<EntryTables> {
  const entries: Entry[] = []
  const entryKeys = new Set<string>()

  function addRow(table: EntryTableName, row: unknown, rowIndex: number): void {
    const entry = { table, row: parseValue(getRowSchema(table), row, [table, rowIndex]) } as Entry
    const key = getEntryKey(entry)
    if (entryKeys.has(key))
      throw new InvalidFileError(describeDuplicateEntry(entry))
    entryKeys.add(key)
    entries.push(entry)
  }

  for (const table of ENTRY_TABLE_NAMES)
    await forEachInChunks(parseValue(rowListSchema, tables[table], [table]), ROWS_PER_CHUNK, (row, rowIndex) => addRow(table, row, rowIndex))
  return groupEntriesByTable(entries)
}

/** Validates every table and row of text, yielding to the event loop between chunks. Unknown keys are dropped. */
export async function parseBackupFile(text: string): Promise<ParsedBackupFile> {
  try {
    const envelope = envelopeSchema.safeParse(parseDocument(text)).data
    if (!envelope)
      return { status: 'invalid', reason: NOT_A_BACKUP_REASON }
    const schemaVersion = parseValue(z.int().min(1), envelope.schemaVersion, ['schemaVersion'])
    if (schemaVersion > BACKUP_SCHEMA_VERSION)
      return { status: 'newerSchema' }

    const createdAt = parseValue(timestampSchema, envelope.createdAt, ['createdAt'])
    const tables = { ...parseValueTables(envelope.tables), ...await parseEntryTables(envelope.tables) }
    return { status: 'valid', file: { schemaVersion, createdAt, tables } }
  }
  catch (error) {
    if (error instanceof InvalidFileError)
      return { status: 'invalid', reason: error.message }
    throw error
  }
}
