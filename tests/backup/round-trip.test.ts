import type { BackupTables } from '@/domain/backup/backup-file'
import fc from 'fast-check'
import { MAX_IMPORT_SIZE_BYTES } from '@/backup/backup-files'
import { serializeBackup } from '@/domain/backup/backup-file'
import { getEntryKey, groupEntriesByTable, listEntries } from '@/domain/entries/entry-tables'
import { openDatabase } from '@/storage/database'
import { BEVERAGE_CATEGORIES, EXPECTED_ENTRY_COUNT, FOOD_CATEGORIES, REMINDER_CONFIG, SETTINGS, WEIGHT_GOAL } from '@/storage/stored-values'
import { createStores } from '@/stores/create-stores'
import { backupTablesArbitrary } from '../support/backup-arbitraries'
import { TestPhone } from '../support/backup-phone'

function createPhoneWithTables(tables: BackupTables) {
  const phone = new TestPhone()
  const database = openDatabase(phone.services.openKeyValueStore)
  database.write(SETTINGS, tables.settings)
  database.write(BEVERAGE_CATEGORIES, tables.beverageCategories)
  database.write(FOOD_CATEGORIES, tables.foodCategories)
  database.write(WEIGHT_GOAL, tables.weightGoal)
  database.write(REMINDER_CONFIG, tables.reminderConfig)
  phone.addEntries(listEntries(tables))
  return phone
}

/** Omits what a restore may change: the order of the entries, lastBackupAt and scheduledIds. */
function normalizeTables(tables: BackupTables) {
  const entries = listEntries(tables).sort((first, second) => getEntryKey(first).localeCompare(getEntryKey(second)))
  return {
    ...tables,
    ...groupEntriesByTable(entries),
    settings: { ...tables.settings, lastBackupAt: null },
    reminderConfig: { ...tables.reminderConfig, scheduledIds: [] },
  }
}

function readTablesAfterRestart(phone: TestPhone) {
  return createStores(phone.services).backup.getState().readTables()
}

it.each(['cloud', 'local'] as const)('returns any valid data unchanged from the %s backup', async (destinationId) => {
  await fc.assert(fc.asyncProperty(backupTablesArbitrary, async (tables) => {
    const oldPhone = createPhoneWithTables(tables)
    await oldPhone.backUp(destinationId)
    const phone = new TestPhone({ cloudStore: oldPhone.cloudStore })
    oldPhone.services.localFileStore.files.forEach((text, name) => phone.services.localFileStore.files.set(name, text))

    await phone.restore({ destinationId, fileName: 'brimwell-backup.json' })

    expect(normalizeTables(await readTablesAfterRestart(phone))).toEqual(normalizeTables(tables))
  }), { seed: 11, numRuns: 50 })
})

it('leaves the old data or the new, whole, when a restore fails at any write', async () => {
  await fc.assert(fc.asyncProperty(backupTablesArbitrary, backupTablesArbitrary, async (oldTables, newTables) => {
    let isRestored = false
    for (let successCount = 0; !isRestored; successCount += 1) {
      const phone = createPhoneWithTables(oldTables)
      phone.services.storage.failAfterWrites(successCount)

      isRestored = await phone.importText(serializeBackup(newTables, '2027-01-02T20:00:00.000-05:00')).catch(() => false)
      phone.services.storage.stopFailing()

      expect(normalizeTables(await readTablesAfterRestart(phone))).toEqual(normalizeTables(isRestored ? newTables : oldTables))
      expect(openDatabase(phone.services.openKeyValueStore).device.read(EXPECTED_ENTRY_COUNT)).toBeLessThanOrEqual(phone.entries.length)
    }
  }), { seed: 12, numRuns: 6 })
})

it('keeps ten years of heavy use, with every text at its maximum length in ASCII, under the import limit', async () => {
  const phone = new TestPhone({ historyDayCount: 10, historyProfile: 'heavy', now: '2027-01-11T23:00:00-05:00' })
  const tables = await phone.backup.readTables()
  tables.drinkEntries.forEach(drink => drink.note = 'n'.repeat(200))
  tables.foodEntries.forEach(food => Object.assign(food, { note: 'n'.repeat(200), portion: 'p'.repeat(60) }))
  tables.dailyMessages.forEach(message => message.text = 'm'.repeat(1000))

  const tenDaySizeBytes = new TextEncoder().encode(serializeBackup(tables, '2027-01-11T23:00:00.000-05:00')).length

  expect(tenDaySizeBytes * 365).toBeLessThan(MAX_IMPORT_SIZE_BYTES)
})
