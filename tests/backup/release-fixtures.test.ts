import { parseBackupFile } from '@/domain/backup/parse-backup-file'
import { createStores } from '@/stores/create-stores'
import backupFixture from '../fixtures/backup-v1.json'
import storageFixture from '../fixtures/storage-v1.json'
import { TestPhone } from '../support/backup-phone'
import { createTestServices } from '../support/test-services'

// The fixtures are what version 1 wrote. Never edit them: a later version must migrate them instead.

describe('backup-v1.json', () => {
  it('parses without losing a field', async () => {
    expect(await parseBackupFile(JSON.stringify(backupFixture))).toEqual({ status: 'valid', file: backupFixture })
  })

  it('restores every table, apart from the device fields', async () => {
    const phone = new TestPhone()
    const { settings, reminderConfig } = backupFixture.tables

    await phone.importText(JSON.stringify(backupFixture))

    expect(await phone.backup.readTables()).toEqual({
      ...backupFixture.tables,
      settings: { ...settings, autoBackup: false, disclaimerAcceptedAt: '2027-01-11T15:10:00.000-05:00', lastBackupAt: null },
      reminderConfig: { ...reminderConfig, scheduledIds: [] },
    })
  })
})

describe('storage-v1.json', () => {
  function openFixture() {
    const services = createTestServices({ historyDayCount: undefined })
    for (const [instanceId, values] of Object.entries(storageFixture))
      Object.entries(values).forEach(([key, text]) => services.openKeyValueStore(instanceId).set(key, text))
    return createStores(services)
  }

  it('opens with every table, completing its pending writes', async () => {
    expect(await openFixture().backup.getState().readTables()).toEqual(backupFixture.tables)
  })

  it('opens with its entitlement', () => {
    expect(openFixture().membership.getState().isMember).toBe(true)
  })

  it('opens with its backup history', () => {
    expect(openFixture().backup.getState()).toMatchObject({
      cloud: { lastBackup: { createdAt: '2027-01-01T08:02:00.000+01:00', entryCount: 5, isUploaded: true }, failure: { code: 'offline' } },
      local: { lastBackup: { createdAt: '2027-01-02T06:09:00.000-05:00' } },
      lastRestore: { preRestoreFileName: 'pre-restore-1.json' },
    })
  })
})
