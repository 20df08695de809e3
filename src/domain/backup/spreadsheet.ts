import type { BackupTables } from './backup-file'
import type { Entry } from '@/domain/entries/entry-tables'
import type { Unit } from '@/domain/units/units'
import Papa from 'papaparse'
import { getCategoryLabel } from '@/domain/categories/category-rules'
import { listEntries } from '@/domain/entries/entry-tables'
import { HEART_RATE_CONTEXT_LABELS, MEAL_LABELS } from '@/domain/entries/labels'
import { formatNumber } from '@/domain/format/number-format'
import { forEachInChunks } from '@/domain/scheduling/for-each-in-chunks'
import { getTimeOfDay } from '@/domain/time/timestamp'
import { convertFromStored, UNITS } from '@/domain/units/units'
import { ROWS_PER_CHUNK } from './backup-file'

/** Excel reads a CSV file without it in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF'

/** Papa Parse's default pattern does not match text that contains a line break. */
const FORMULA_PATTERN = /^[=+\-@\t\r]/

type Column = 'date' | 'time' | 'type' | 'name' | 'volume' | 'meal' | 'portion' | 'kcal' | 'weight' | 'bpm' | 'context' | 'note'
type SpreadsheetRow = Partial<Record<Column, string | number | null>>

function createRow({ table, row }: Entry, tables: BackupTables, decimalSeparator: string): SpreadsheetRow {
  function formatAmount(storedValue: number, unit: Unit): string {
    return formatNumber(convertFromStored(storedValue, unit), { decimal: decimalSeparator, grouping: '' }, { maxFractionDigits: unit.displayFractionDigits })
  }

  if (table === 'dailyMessages')
    return { date: row.localDate, type: 'Message', note: row.text }

  const wallClock = { date: row.localDate, time: getTimeOfDay(row.at) }
  switch (table) {
    case 'drinkEntries': {
      const { name } = getCategoryLabel('drink', tables.beverageCategories, row.categoryId)
      return { ...wallClock, type: 'Drink', name, volume: formatAmount(row.volumeMl, UNITS[tables.settings.volumeUnit]), note: row.note }
    }
    case 'foodEntries': {
      const { name } = getCategoryLabel('food', tables.foodCategories, row.categoryId)
      return { ...wallClock, type: 'Food', name, meal: MEAL_LABELS[row.meal], portion: row.portion, kcal: row.kcal, note: row.note }
    }
    case 'weightEntries':
      return { ...wallClock, type: 'Weight', weight: formatAmount(row.kg, UNITS[tables.settings.weightUnit]) }
    case 'heartRateReadings':
      return { ...wallClock, type: 'Heart rate', bpm: row.bpm, context: HEART_RATE_CONTEXT_LABELS[row.context] }
  }
}

/**
 * Returns CSV text with one row per entry, in chronological order and in the user's units.
 * With a decimal comma the delimiter is a semicolon, which spreadsheets expect in those regions.
 */
export async function createSpreadsheet(tables: BackupTables, decimalSeparator: string): Promise<string> {
  const header: Record<Column, string> = {
    date: 'Date',
    time: 'Time',
    type: 'Type',
    name: 'Name',
    volume: `Volume (${UNITS[tables.settings.volumeUnit].label})`,
    meal: 'Meal',
    portion: 'Portion',
    kcal: 'Energy (kcal)',
    weight: `Weight (${UNITS[tables.settings.weightUnit].label})`,
    bpm: 'Heart rate (bpm)',
    context: 'Context',
    note: 'Note',
  }
  const config = { columns: Object.keys(header), header: false, delimiter: decimalSeparator === ',' ? ';' : ',', escapeFormulae: FORMULA_PATTERN }

  const lines: string[] = []
  await forEachInChunks(listEntries(tables), ROWS_PER_CHUNK, (entry) => {
    lines.push(Papa.unparse([createRow(entry, tables, decimalSeparator)], config))
  })
  // Each line starts with its date and time, so string order is chronological order.
  return `${BYTE_ORDER_MARK}${[Papa.unparse([header], config), ...lines.sort()].join('\r\n')}\r\n`
}
