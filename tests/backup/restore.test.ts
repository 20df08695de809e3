import { PREVIOUS_FILE_NAME } from '@/backup/backup-files'
import { openDatabase } from '@/storage/database'
import { EXPECTED_ENTRY_COUNT, REMINDER_CONFIG } from '@/storage/stored-values'
import backupFixture from '../fixtures/backup-v1.json'
import { createBackedUpPhone, createDrinks, LATEST_CLOUD_FILE, readFileEntries, TestPhone } from '../support/backup-phone'
import { createDrink } from '../support/entry-factories'

const FIXTURE_TEXT = JSON.stringify(backupFixture)

describe('confirmation', () => {
  it('counts the entries that the file has and those that the phone would lose', async () => {
    const phone = await createBackedUpPhone(5)
    phone.addEntries(createDrinks(2))

    await phone.restore()

    expect(phone.previews).toEqual([{ createdAt: '2027-01-11T15:10:01.000-05:00', entryCount: 5, droppedEntryCount: 2, localOnlyEntryCount: 0, isUndoable: true }])
  })

  it('changes nothing when the user cancels', async () => {
    const phone = await createBackedUpPhone(5)
    phone.addEntries(createDrinks(2))

    expect(await phone.restore(LATEST_CLOUD_FILE, false)).toBe(false)
    expect(phone.entries).toHaveLength(7)
    expect(phone.services.localFileStore.files.size).toBe(0)
  })
})

describe('device fields', () => {
  it('keeps the phone’s autoBackup and disclaimerAcceptedAt', async () => {
    const phone = new TestPhone()

    await phone.importText(FIXTURE_TEXT)

    expect(phone.settings).toMatchObject({ waterTargetMl: 2500, autoBackup: false, disclaimerAcceptedAt: '2027-01-11T15:10:00.000-05:00' })
  })

  it('does not take scheduledIds from the file', async () => {
    const phone = new TestPhone()

    await phone.importText(FIXTURE_TEXT)

    expect(openDatabase(phone.services.openKeyValueStore).read(REMINDER_CONFIG)).toMatchObject({ intervalMin: 120, scheduledIds: [] })
  })

  it('lets a new phone back up without asking after it restores the latest iCloud file', async () => {
    const phone = new TestPhone({ cloudStore: (await createBackedUpPhone(30)).cloudStore })
    await phone.restore()
    phone.addEntries([createDrink()])

    await phone.backUp()

    expect(readFileEntries(phone.cloudStore)).toHaveLength(31)
  })

  it('asks before the next iCloud backup after restoring .bak', async () => {
    const phone = await createBackedUpPhone(30)
    phone.addEntries([createDrink()])
    await phone.backUp()
    await phone.restore({ destinationId: 'cloud', fileName: PREVIOUS_FILE_NAME })

    await phone.backUp()

    expect(phone.backup.cloud.pause?.conflict.missingEntryCount).toBe(1)
  })

  it('clears lastBackupAt after an import', async () => {
    const phone = await createBackedUpPhone(3)

    await phone.importText(FIXTURE_TEXT)

    expect(phone.settings.lastBackupAt).toBeNull()
  })

  it('ends first launch, with nothing to undo', async () => {
    const phone = new TestPhone({ historyDayCount: undefined })

    await phone.importText(FIXTURE_TEXT)

    expect(phone.settings.disclaimerAcceptedAt).toBe('2027-01-11T15:10:00.000-05:00')
    expect(phone.backup.lastRestore).toBeNull()
  })

  it.each([2, 40])('sets expectedEntryCount on a phone that had %i entries', async (entryCount) => {
    const phone = new TestPhone()
    phone.addEntries(createDrinks(entryCount))

    await phone.importText(FIXTURE_TEXT)

    expect(openDatabase(phone.services.openKeyValueStore).device.read(EXPECTED_ENTRY_COUNT)).toBe(9)
  })
})

describe('pre-restore files', () => {
  async function listPreRestoreEntryCounts(phone: TestPhone) {
    const backups = await phone.backup.listBackups('local')
    return backups.flatMap(backup => backup.kind === 'preRestore' && backup.status === 'valid' ? backup.entryCount : [])
  }

  async function createPhoneAfterFourRestores() {
    const phone = await createBackedUpPhone(0)
    for (const entryCount of [1, 2, 3, 4]) {
      phone.addEntries(createDrinks(entryCount))
      await phone.restore()
    }
    return phone
  }

  it('lets undo bring back the data from before the restore', async () => {
    const phone = new TestPhone({ historyDayCount: 5 })
    const tables = await phone.backup.readTables()
    await phone.importText(FIXTURE_TEXT)

    await phone.undoRestore()

    expect(await phone.backup.readTables()).toEqual(tables)
    expect(phone.backup.lastRestore).toBeNull()
  })

  it('keeps the newest three', async () => {
    expect(await listPreRestoreEntryCounts(await createPhoneAfterFourRestores())).toEqual([4, 3, 2])
  })

  it('does not overwrite the one being restored', async () => {
    const phone = await createPhoneAfterFourRestores()
    const oldestBackup = (await phone.backup.listBackups('local')).at(-1)!

    await phone.restore(oldestBackup.location)

    expect(await listPreRestoreEntryCounts(phone)).toEqual([0, 4, 2])
  })

  it('stops the restore when the file cannot be written', async () => {
    const phone = new TestPhone()
    phone.addEntries(createDrinks(2))
    await phone.launch()
    phone.services.localFileStore.setState('failed')

    await expect(phone.importText(FIXTURE_TEXT)).rejects.toThrow('pre-restore-1.json')
    expect(phone.entries).toHaveLength(2)
  })

  it('keeps the raw text of a damaged day, which no file holds', async () => {
    const phone = new TestPhone()
    phone.dataInstance.set('day/2027-01-09', '{"drinkEnt')

    await phone.importText(FIXTURE_TEXT)

    expect(phone.dataInstance.getString('damaged/day/2027-01-09/0')).toBe('{"drinkEnt')
  })
})

describe('logging during a restore', () => {
  it('keeps an entry logged at every turn of the event loop', async () => {
    const phone = await createBackedUpPhone(1200)
    const loggedDrinks = [createDrink()]
    const completion = phone.restore()
    phone.addEntries(loggedDrinks)

    while (phone.backup.isRestoring) {
      const drink = createDrink()
      loggedDrinks.push(drink)
      phone.addEntries([drink])
      await new Promise(resolve => setTimeout(resolve, 0))
    }
    await completion

    expect(loggedDrinks.length).toBeGreaterThan(5)
    expect(phone.entries.slice(1200)).toEqual(loggedDrinks)
  })

  it('keeps one row for an entry that is moved while the file has it on a third date', async () => {
    const phone = new TestPhone()
    const drink = createDrink({ localDate: '2027-01-05' })
    const [movedDrink, movedAgainDrink] = ['2027-01-06', '2027-01-07'].map(localDate => createDrink({ ...drink.row, localDate }))
    phone.addEntries([drink])
    await phone.backUp()
    phone.stores.entries.getState().applyChange({ removed: [drink], added: [movedDrink!] })

    const completion = phone.restore()
    phone.stores.entries.getState().applyChange({ removed: [movedDrink!], added: [movedAgainDrink!] })
    await completion

    expect(phone.entries).toEqual([movedAgainDrink])
  })
})

describe('listing', () => {
  it('gives each file’s date, entry count and the phone’s entries that it lacks', async () => {
    const phone = await createBackedUpPhone(3)
    phone.addEntries(createDrinks(1))
    await phone.backUp()
    phone.addEntries(createDrinks(2))

    expect(await phone.backup.listBackups('cloud')).toMatchObject([
      { kind: 'latest', createdAt: '2027-01-11T15:10:02.000-05:00', entryCount: 4, droppedEntryCount: 2 },
      { kind: 'previous', createdAt: '2027-01-11T15:10:01.000-05:00', entryCount: 3, droppedEntryCount: 3 },
    ])
  })

  it('lists a damaged file beside a valid one', async () => {
    const phone = new TestPhone({ cloudBackupDayCount: 2, cloudBackupFault: 'truncated' })

    expect(await phone.backup.listBackups('cloud')).toMatchObject([{ status: 'invalid' }, { status: 'valid' }])
  })

  it('rejects when iCloud has not downloaded its files', async () => {
    const phone = new TestPhone({ cloudState: 'notDownloaded' })

    await expect(phone.backup.listBackups('cloud')).rejects.toMatchObject({ code: 'notDownloaded' })
  })
})

describe('import', () => {
  it('writes nothing for an invalid file', async () => {
    const phone = new TestPhone({ historyDayCount: 2 })
    const { writeCount } = phone.services.storage.getWriteStatistics()

    await expect(phone.importText(FIXTURE_TEXT.replace('"bpm":62', '"bpm":620'))).rejects.toMatchObject({ name: 'InvalidBackupError' })
    expect(phone.services.storage.getWriteStatistics().writeCount).toBe(writeCount)
  })

  it('refuses a file over 50 MB without reading it, and releases it', async () => {
    const phone = new TestPhone()
    const [readText, release] = [jest.fn(), jest.fn()]
    phone.services.fileTransfer.setPickedText('', { sizeBytes: 52_428_801, readText, release })

    await expect(phone.backup.importFile(async () => true)).rejects.toMatchObject({ reason: 'The file is larger than 50 MB, the most that Brimwell can import.' })
    expect(readText).not.toHaveBeenCalled()
    expect(release).toHaveBeenCalledTimes(1)
  })

  it('names the encoding when the file is not UTF-8', async () => {
    const phone = new TestPhone()
    phone.services.fileTransfer.setPickedText('', { readText: () => Promise.reject(new TypeError('invalid byte: offset=0')) })

    await expect(phone.backup.importFile(async () => true)).rejects.toMatchObject({ reason: expect.stringContaining('UTF-8') })
  })

  it('resolves to false when the picker is cancelled', async () => {
    expect(await new TestPhone().backup.importFile(async () => true)).toBe(false)
  })
})
