import type { BackupTables } from './backup-file'
import Papa from 'papaparse'
import { createEmptyTables } from '@/domain/entries/entry-tables'
import backupFixture from '../../../tests/fixtures/backup-v1.json'
import { createDrink } from '../../../tests/support/entry-factories'
import { createSpreadsheet } from './spreadsheet'

const TABLES = backupFixture.tables as BackupTables

it('writes every entry in chronological order, in the user’s units, after a byte order mark', async () => {
  expect((await createSpreadsheet(TABLES, '.')).split('\r\n')).toEqual([
    '\uFEFFDate,Time,Type,Name,Volume (ml),Meal,Portion,Energy (kcal),Weight (lb),Heart rate (bpm),Context,Note',
    '2026-12-31,,Message,,,,,,,,,"Last day of the year.\nFelt great."',
    '2026-12-31,07:15,Weight,,,,,,153.2,,,',
    '2026-12-31,08:00,Food,Oatmeal,,Breakfast,1 bowl,380,,,,',
    '2026-12-31,09:30,Drink,Thé vert,250,,,,,,,Café du coin ☕🙂',
    '2026-12-31,23:50,Drink,(deleted category),330,,,,,,,',
    '2027-01-02,06:10,Drink,Water,500,,,,,,,',
    '2027-01-02,07:15,Weight,,,,,,148.3,,,',
    '2027-01-02,07:40,Heart rate,,,,,,,62,Resting,',
    '2027-01-02,15:00,Food,Other food,,Snack,,,,,,"Airport, ""small"" bag"',
    '',
  ])
})

it('uses semicolons with a decimal comma', async () => {
  expect(await createSpreadsheet(TABLES, ',')).toContain('\r\n2026-12-31;07:15;Weight;;;;;;153,2;;;\r\n')
})

it.each(['=1+1', '+49 30', '-2 kg', '@home', '=1+1\nsecond line'])('keeps the note %j as text', async (note) => {
  const csv = await createSpreadsheet({ ...TABLES, ...createEmptyTables(), drinkEntries: [createDrink({ note }).row] }, '.')

  expect(Papa.parse<{ Note: string }>(csv, { header: true }).data[0]?.Note).toBe(`'${note}`)
})
