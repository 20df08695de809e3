import backupFixture from '../../../tests/fixtures/backup-v1.json'
import { parseBackupFile } from './parse-backup-file'

const FIXTURE_TEXT = JSON.stringify(backupFixture)

function reverseKeys(_key: string, value: unknown) {
  return value !== null && typeof value === 'object' && !Array.isArray(value) ? Object.fromEntries(Object.entries(value).reverse()) : value
}

it.each([
  ['a byte order mark', `\uFEFF${FIXTURE_TEXT}`],
  ['CRLF line endings', JSON.stringify(backupFixture, null, 2).replaceAll('\n', '\r\n')],
  ['tab indentation', JSON.stringify(backupFixture, null, '\t')],
  ['another key order', JSON.stringify(backupFixture, reverseKeys)],
  ['unknown keys', FIXTURE_TEXT.replace('"bpm":62', '"bpm":62,"source":"watch"')],
])('gives the same file with %s', async (_description, text) => {
  expect(await parseBackupFile(text)).toEqual({ status: 'valid', file: backupFixture })
})

it.each([
  ['', 'The file is empty.'],
  [FIXTURE_TEXT.slice(0, 900), 'The file is incomplete or damaged: it isn’t valid JSON.'],
  ['{}', 'This isn’t a Brimwell backup file.'],
  ['{"tables":{}}', 'This isn’t a Brimwell backup file.'],
  ['null', 'This isn’t a Brimwell backup file.'],
  ['Date,Time,Type', 'This isn’t a Brimwell backup file.'],
  ['{"schemaVersion":39,"panels":[]}', 'This isn’t a Brimwell backup file.'],
])('names the cause for the document at index %#', async (text, reason) => {
  expect(await parseBackupFile(text)).toEqual({ status: 'invalid', reason })
})

it.each([
  ['000000000011"', '000000000010"', 'Two drinks have the same id, 6f1c2a70-0b3e-4c5d-8e9f-000000000010.'],
  ['000000000002","name"', '000000000001","name"', 'Two drink categories have the same id, 6f1c2a70-0b3e-4c5d-8e9f-000000000001.'],
  ['"2027-01-02","kg"', '"2026-12-31","kg"', 'Two weights have the same date, 2026-12-31.'],
  ['"2027-01-02","bpm"', '"2027-02-30","bpm"', 'Heart-rate reading 1 has an impossible date, or one not written like 2027-01-31: localDate is "2027-02-30".'],
  ['"volumeMl":500', '"volumeMl":9000', 'Drink 3 has a value out of range: volumeMl is 9000.'],
  ['"kg":67.25', '"kg":"67.25"', 'Weight 2 has a value of the wrong kind: kg is "67.25".'],
  ['"meal":"snack",', '', 'Food 2 has no meal.'],
  ['"drinkEntries":[', '"drinkEntries":[null,', 'Drink 1 is damaged.'],
  ['"weightEntries"', '"weights"', 'The file’s weights section is missing.'],
  ['"waterTargetMl":2500', '"waterTargetMl":1', 'The settings section has a value out of range: waterTargetMl is 1.'],
  ['"defaultKcal":380', '"defaultKcal":-1', 'Food category 1 has a value out of range: defaultKcal is -1.'],
  ['"endTime":"21:00"', '"endTime":"08:00"', 'The reminders section has an invalid endTime: end must be after start.'],
  ['"weightUnit":"lb"', '"weightUnit":"LB"', 'The settings section has a value other than kg, lb: weightUnit is "LB".'],
  ['"name":"Cola"', '"name":""', 'Drink category 2 has an empty text: name is "".'],
  ['"createdAt"', '"created"', 'The file has no createdAt.'],
  ['"schemaVersion":1', '"schemaVersion":"1"', 'The file has a value of the wrong kind: schemaVersion is "1".'],
])('names the cause when %s becomes %s', async (validText, invalidText, reason) => {
  expect(await parseBackupFile(FIXTURE_TEXT.replace(validText, invalidText))).toEqual({ status: 'invalid', reason })
})

it('reports a newer schemaVersion without reading its tables', async () => {
  expect(await parseBackupFile('{"schemaVersion":2,"tables":{"journal":[]}}')).toEqual({ status: 'newerSchema' })
})
