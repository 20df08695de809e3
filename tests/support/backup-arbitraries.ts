import type { BackupTables } from '@/domain/backup/backup-file'
import fc from 'fast-check'
import { DEFAULT_REMINDER_CONFIG } from '@/domain/reminders/reminder-config'
import { addDays } from '@/domain/time/local-date'

function createText(maxLength: number) {
  return fc.string({ unit: 'binary', minLength: 1, maxLength })
}

function createTable<Row>(row: fc.Arbitrary<Row>, selector: (row: Row) => string) {
  return fc.uniqueArray(row, { selector, maxLength: 8 })
}

function selectId(row: { id: string }) {
  return row.id
}

function selectDate(row: { localDate: string }) {
  return row.localDate
}

const localDate = fc.oneof(fc.integer({ min: -3, max: 0 }), fc.integer({ min: -20_000, max: 0 })).map(offset => addDays('2027-01-11', offset))
const timestamp = fc.tuple(localDate, fc.constantFrom('T00:00:00.000+14:00', 'T23:59:59.999-09:30', 'T12:00:00Z')).map(parts => parts.join(''))
const volumeMl = fc.integer({ min: 1, max: 3000 })
const kcal = fc.option(fc.integer({ min: 0, max: 5000 }))
const kg = fc.integer({ min: 2000, max: 30_000 }).map(hundredths => hundredths / 100)
const targetMl = fc.integer({ min: 500, max: 10_000 })
const timedRow = { id: fc.uuid(), at: timestamp, localDate }
const categorizedRow = { ...timedRow, categoryId: fc.option(fc.uuid()), note: fc.option(createText(200)) }
const category = { id: fc.uuid(), name: createText(30), icon: createText(40), sortOrder: fc.integer(), deletedAt: fc.option(timestamp) }

/** Valid tables whose device fields are those of a TestPhone. */
export const backupTablesArbitrary: fc.Arbitrary<BackupTables> = fc.record({
  settings: fc.record({
    waterTargetMl: targetMl,
    previousWaterTargets: fc.array(fc.record({ untilDate: localDate, targetMl }), { maxLength: 2 }),
    volumeUnit: fc.constantFrom('ml', 'flOz'),
    weightUnit: fc.constantFrom('kg', 'lb'),
    appearance: fc.constantFrom('system', 'light', 'dark'),
    disclaimerAcceptedAt: fc.constant('2027-01-11T15:10:00.000-05:00'),
    autoBackup: fc.constant(false),
    lastBackupAt: fc.constant(null),
  }),
  beverageCategories: createTable(fc.record({ ...category, defaultMl: volumeMl }), selectId),
  foodCategories: createTable(fc.record({ ...category, defaultKcal: kcal }), selectId),
  weightGoal: fc.option(fc.record({ targetKg: kg, startKg: kg, targetDate: fc.option(localDate), setAt: timestamp })),
  reminderConfig: fc.record({ waterEnabled: fc.boolean(), intervalMin: fc.integer({ min: 30, max: 240 }) }).map(fields => ({ ...DEFAULT_REMINDER_CONFIG, ...fields })),
  drinkEntries: createTable(fc.record({ ...categorizedRow, volumeMl }), selectId),
  foodEntries: createTable(fc.record({ ...categorizedRow, meal: fc.constantFrom('breakfast', 'lunch', 'dinner', 'snack'), portion: fc.option(createText(60)), kcal }), selectId),
  weightEntries: createTable(fc.record({ ...timedRow, kg }), selectDate),
  heartRateReadings: createTable(fc.record({
    ...timedRow,
    bpm: fc.integer({ min: 40, max: 200 }),
    quality: fc.constantFrom('good', 'fair'),
    context: fc.constantFrom('resting', 'exercise', 'other'),
    durationS: fc.integer({ min: 1, max: 60 }),
  }), selectId),
  dailyMessages: createTable(fc.record({ localDate, text: createText(1000), updatedAt: timestamp }), selectDate),
})
