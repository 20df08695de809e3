import { LATEST_FILE_NAME, PREVIOUS_FILE_NAME } from '@/backup/backup-files'
import { hasBackupNotice } from '@/domain/backup/backup-status'
import { CloudStoreError } from '@/services/cloud-store/cloud-store'
import { createBackedUpPhone, readFile, readFileEntries, TestPhone } from '../support/backup-phone'
import { createDrink } from '../support/entry-factories'

describe('writing', () => {
  it('records the time and the entry count', async () => {
    const phone = await createBackedUpPhone(3)

    expect(phone.backup.cloud.lastBackup).toEqual({ createdAt: '2027-01-11T15:10:01.000-05:00', entryCount: 3, isUploaded: true })
    expect(phone.settings.lastBackupAt).toBe('2027-01-11T15:10:01.000-05:00')
  })

  it('keeps the previous file as .bak', async () => {
    const phone = await createBackedUpPhone(3)
    phone.addEntries([createDrink()])

    await phone.backUp()

    expect(readFileEntries(phone.cloudStore)).toHaveLength(4)
    expect(readFileEntries(phone.cloudStore, PREVIOUS_FILE_NAME)).toHaveLength(3)
  })

  it('writes nothing for a user who is not a member', async () => {
    const phone = new TestPhone({ membership: 'expired' })

    await phone.backUp()

    expect(phone.cloudStore.files.size).toBe(0)
  })

  it('runs two simultaneous backups one after the other', async () => {
    const phone = await createBackedUpPhone(3)
    const writtenNames: string[] = []
    const { write } = phone.cloudStore
    phone.cloudStore.write = async (name, json) => {
      writtenNames.push(name)
      await write(name, json)
    }

    await Promise.all([phone.backup.backUp('cloud'), phone.backup.backUp('cloud')])

    expect(writtenNames).toEqual([PREVIOUS_FILE_NAME, LATEST_FILE_NAME, PREVIOUS_FILE_NAME, LATEST_FILE_NAME])
  })
})

describe('a backup that this phone neither wrote nor restored', () => {
  it('keeps 900 entries restorable after a fresh install logs one drink and launches on three more days', async () => {
    const oldPhone = await createBackedUpPhone(900)
    const phone = new TestPhone({ cloudStore: oldPhone.cloudStore })
    await phone.enableAutoBackup()
    phone.addEntries([createDrink()])

    await phone.launchNextDay()
    await phone.launchNextDay()
    await phone.launchNextDay()
    expect(phone.backup.cloud.pause?.conflict.missingEntryCount).toBe(900)

    await phone.restore()
    expect(phone.entries).toEqual(oldPhone.entries)
  })

  it('pauses even when the phone has all of its entries', async () => {
    const oldPhone = await createBackedUpPhone(3)
    const phone = new TestPhone({ cloudStore: oldPhone.cloudStore })
    phone.addEntries(oldPhone.entries)

    await phone.backUp()

    expect(phone.backup.cloud.pause?.conflict).toEqual({ newestCreatedAt: '2027-01-11T15:10:01.000-05:00', missingEntryCount: 0, missingCategoryCount: 0 })
  })

  it('is replaced after confirmation, and stays as .bak', async () => {
    const phone = new TestPhone({ cloudStore: (await createBackedUpPhone(30)).cloudStore })
    await phone.backUp()

    await phone.replaceBackup()

    expect(readFileEntries(phone.cloudStore)).toHaveLength(0)
    expect(readFileEntries(phone.cloudStore, PREVIOUS_FILE_NAME)).toHaveLength(30)
  })

  it('pauses again when the other phone has written since the question', async () => {
    const otherPhone = await createBackedUpPhone(3)
    const phone = new TestPhone({ cloudStore: otherPhone.cloudStore })
    await phone.backUp()
    otherPhone.addEntries([createDrink()])
    await otherPhone.backUp()

    await phone.replaceBackup()

    expect(phone.backup.cloud.pause?.conflict.missingEntryCount).toBe(4)
    expect(readFileEntries(phone.cloudStore)).toHaveLength(4)
  })

  it('pauses before overwriting the only file when it is invalid', async () => {
    const phone = new TestPhone()
    phone.cloudStore.files.set(LATEST_FILE_NAME, '{"schemaVersion":1,"tab')

    await phone.backUp()

    expect(phone.cloudStore.files.get(LATEST_FILE_NAME)).toBe('{"schemaVersion":1,"tab')
  })
})

describe('dropping entries', () => {
  it.each([
    { entryCount: 100, deletedCount: 20, isPaused: false },
    { entryCount: 100, deletedCount: 21, isPaused: true },
    { entryCount: 10, deletedCount: 5, isPaused: false },
    { entryCount: 10, deletedCount: 6, isPaused: true },
  ])('after deleting $deletedCount of $entryCount entries, isPaused is $isPaused', async ({ entryCount, deletedCount, isPaused }) => {
    const phone = await createBackedUpPhone(entryCount)
    phone.deleteEntries(phone.entries.slice(0, deletedCount))

    await phone.backUp()

    expect(phone.backup.cloud.pause !== null).toBe(isPaused)
  })

  it('asks again before dropping entries that only .bak holds', async () => {
    const phone = await createBackedUpPhone(30)
    phone.deleteEntries(phone.entries)
    await phone.backUp()
    await phone.replaceBackup()

    await phone.backUp()

    expect(phone.backup.cloud.pause?.conflict.missingEntryCount).toBe(30)
  })

  it('pauses when the stored categories were lost', async () => {
    const phone = new TestPhone({ historyDayCount: 2 })
    await phone.backUp()
    phone.dataInstance.remove('foodCategories')

    await phone.backUp()

    expect(phone.backup.cloud.pause?.conflict.missingCategoryCount).toBe(5)
  })
})

describe('existing files', () => {
  it('does not rotate an invalid file over a valid .bak', async () => {
    const phone = await createBackedUpPhone(3)
    await phone.backUp()
    phone.cloudStore.files.set(LATEST_FILE_NAME, '{"schemaVersion":1,"tab')
    await phone.backUp()

    await phone.replaceBackup()

    expect(readFileEntries(phone.cloudStore)).toHaveLength(3)
    expect(readFileEntries(phone.cloudStore, PREVIOUS_FILE_NAME)).toHaveLength(3)
  })

  it.each([LATEST_FILE_NAME, PREVIOUS_FILE_NAME])('writes nothing when %s has a newer schemaVersion', async (fileName) => {
    const phone = new TestPhone()
    phone.cloudStore.files.set(fileName, '{"schemaVersion":2,"tables":{}}')

    await phone.backUp()

    expect(phone.backup.cloud.failure?.code).toBe('newerSchema')
    expect([...phone.cloudStore.files]).toEqual([[fileName, '{"schemaVersion":2,"tables":{}}']])
  })
})

describe('failures', () => {
  it.each(['signedOut', 'offline', 'notDownloaded', 'failed'] as const)('reports %s and writes nothing', async (cloudState) => {
    const phone = new TestPhone({ cloudState })

    await phone.backUp()

    expect(phone.backup.cloud.failure).toEqual({ code: cloudState, sinceDate: '2027-01-11' })
    expect(phone.cloudStore.files.size).toBe(0)
  })

  it('does not take a file whose existence is unknown for absent, although a write would succeed', async () => {
    const phone = new TestPhone({ cloudStore: (await createBackedUpPhone(30)).cloudStore })
    phone.cloudStore.exists = name => Promise.reject(new CloudStoreError('notDownloaded', `listing timed out: name=${name}`))

    await phone.backUp()

    expect(readFileEntries(phone.cloudStore)).toHaveLength(30)
  })

  it('retries a failed backup at the next launch', async () => {
    const phone = new TestPhone({ cloudState: 'offline' })
    await phone.backUp()
    phone.cloudStore.setState('available')

    await phone.launch()

    expect(phone.backup.cloud).toMatchObject({ failure: null, lastBackup: { entryCount: 0 } })
  })

  it('reports a written file as waiting until it is uploaded', async () => {
    const phone = new TestPhone({ cloudState: 'waiting' })
    await phone.backUp()
    expect(phone.backup.cloud.lastBackup?.isUploaded).toBe(false)

    phone.cloudStore.setState('available')
    await phone.backup.refreshCloudStatus()
    expect(phone.backup.cloud.lastBackup?.isUploaded).toBe(true)
  })

  it('reports a full iCloud until the upload succeeds', async () => {
    const phone = new TestPhone({ cloudState: 'full' })
    await phone.backUp()
    expect(phone.backup.cloud.failure?.code).toBe('full')

    phone.cloudStore.setState('available')
    await phone.backup.refresh()
    expect(phone.backup.cloud.failure).toBeNull()
  })

  it.each(['offline', 'full'] as const)('has a notice on the third day after the first %s failure', async (cloudState) => {
    const phone = new TestPhone({ cloudState })
    await phone.enableAutoBackup()
    await phone.launchNextDay()
    await phone.launchNextDay()
    expect(hasBackupNotice(phone.backup.cloud, '2027-01-13')).toBe(false)

    await phone.launchNextDay()
    expect(hasBackupNotice(phone.backup.cloud, '2027-01-14')).toBe(true)
  })
})

describe('automatic backup', () => {
  it('is off on a new install', async () => {
    const phone = new TestPhone()

    await phone.launch()

    expect(phone.cloudStore.files.size).toBe(0)
  })

  it('runs once on a date', async () => {
    const phone = new TestPhone()
    await phone.enableAutoBackup()
    phone.advanceClock(60_000)

    await phone.launch()

    expect(readFile(phone.cloudStore).createdAt).toBe('2027-01-11T15:10:00.000-05:00')
  })

  it('runs on a resume after midnight', async () => {
    const phone = new TestPhone()
    await phone.enableAutoBackup()
    phone.services.clock.setNow('2027-01-12T00:05:00-05:00')

    await phone.backup.refresh()

    expect(readFile(phone.cloudStore).createdAt).toBe('2027-01-12T00:05:00.000-05:00')
  })

  it('stops when the membership has lapsed', async () => {
    const phone = new TestPhone()
    await phone.enableAutoBackup()
    phone.services.billing.setMembership('expired')
    phone.services.clock.setNow('2027-01-12T09:00:00-05:00')

    await phone.backup.refresh()

    expect(readFile(phone.cloudStore).createdAt).toBe('2027-01-11T15:10:00.000-05:00')
  })
})
