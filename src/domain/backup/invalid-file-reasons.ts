import type { z } from 'zod'
import type { BackupTables } from './backup-file'
import type { Entry } from '@/domain/entries/entry-tables'

const MAX_QUOTED_VALUE_LENGTH = 40

/** By the name of the zod string format. */
const DATE_FORMS: Record<string, string> = {
  date: 'date, or one not written like 2027-01-31',
  time: 'time, or one not written like 08:30',
  datetime: 'date or time, or one not written like 2027-01-31T08:30:00+01:00',
}

/** The name of a table, and of one of its rows where it has several. */
const TABLE_LABELS: Record<keyof BackupTables, { table: string, row: string }> = {
  settings: { table: 'settings', row: 'The settings section' },
  beverageCategories: { table: 'drink categories', row: 'Drink category' },
  foodCategories: { table: 'food categories', row: 'Food category' },
  weightGoal: { table: 'weight goal', row: 'The weight goal' },
  reminderConfig: { table: 'reminders', row: 'The reminders section' },
  drinkEntries: { table: 'drinks', row: 'Drink' },
  foodEntries: { table: 'foods', row: 'Food' },
  weightEntries: { table: 'weights', row: 'Weight' },
  heartRateReadings: { table: 'heart-rate readings', row: 'Heart-rate reading' },
  dailyMessages: { table: 'messages', row: 'Message' },
}

function quoteValue(value: unknown): string {
  const characters = Array.from(JSON.stringify(value))
  return characters.slice(0, MAX_QUOTED_VALUE_LENGTH).join('') + (characters.length > MAX_QUOTED_VALUE_LENGTH ? '…' : '')
}

function describeProblem(issue: z.core.$ZodIssue): string {
  const expectedForm = issue.code === 'invalid_format' ? DATE_FORMS[issue.format] : undefined
  if (expectedForm !== undefined)
    return `an impossible ${expectedForm}`
  if (issue.code === 'invalid_value')
    return `a value other than ${issue.values.join(', ')}`
  if (issue.code === 'too_big' || issue.code === 'too_small')
    return issue.origin === 'string' ? 'an empty text' : 'a value out of range'
  return 'a value of the wrong kind'
}

function describeField(subject: string, field: string, issue: z.core.$ZodIssue): string {
  if (issue.input === undefined)
    return `${subject} has no ${field}.`
  if (issue.code === 'custom')
    return `${subject} has an invalid ${field}: ${issue.message.toLowerCase()}.`
  return `${subject} has ${describeProblem(issue)}: ${field} is ${quoteValue(issue.input)}.`
}

/** issue must come from a parse with reportInput. path starts with a top-level key or a table's name. */
export function describeIssue(issue: z.core.$ZodIssue, path: PropertyKey[]): string {
  const [table, ...rowPath] = path
  if (table === 'schemaVersion' || table === 'createdAt')
    return describeField('The file', table, issue)

  const labels = TABLE_LABELS[table as keyof BackupTables]
  if (rowPath.length === 0)
    return `The file’s ${labels.table} section is ${issue.input === undefined ? 'missing' : 'damaged'}.`

  const rowIndex = typeof rowPath[0] === 'number' ? rowPath[0] : null
  const subject = rowIndex === null ? labels.row : `${labels.row} ${rowIndex + 1}`
  const field = rowPath.slice(rowIndex === null ? 0 : 1).join('.')
  return field === '' ? `${subject} is damaged.` : describeField(subject, field, issue)
}

export function describeDuplicateId(table: keyof BackupTables, id: string): string {
  return `Two ${TABLE_LABELS[table].table} have the same id, ${id}.`
}

export function describeDuplicateEntry({ table, row }: Entry): string {
  if (table === 'weightEntries' || table === 'dailyMessages')
    return `Two ${TABLE_LABELS[table].table} have the same date, ${row.localDate}.`
  return describeDuplicateId(table, row.id)
}
