import { LATEST_FILE_NAME } from '@/backup/backup-files'
import { parseBackupFile } from '@/domain/backup/parse-backup-file'
import { createBackedUpPhone, createDrinks, readFileEntries, TestPhone } from '../support/backup-phone'
import { createDrink } from '../support/entry-factories'

describe('logging during a backup', () => {
  /** Starts a backup of 60 days, and resolves between the first two chunks of its snapshot. */
  async function startBackup() {
    const phone = new TestPhone()
    phone.addEntries(createDrinks(600))
    await phone.stores.membership.getState().refresh()
    const completion = phone.backup.backUp('cloud')
    await new Promise(resolve => setTimeout(resolve, 0))
    return { phone, completion }
  }

  it('includes an entry added to a date that was already read', async () => {
    const { phone, completion } = await startBackup()
    const drink = createDrink({ localDate: '2026-11-12' })

    phone.addEntries([drink])
    await completion

    expect(readFileEntries(phone.cloudStore)).toContainEqual(drink)
  })

  it.each([{ index: 0, localDate: '2027-01-10' }, { index: 599, localDate: '2026-11-12' }])('includes an entry moved to $localDate exactly once', async ({ index, localDate }) => {
    const { phone, completion } = await startBackup()
    const entry = phone.entries[index]!
    const movedEntry = createDrink({ ...entry.row, localDate })

    phone.stores.entries.getState().applyChange({ removed: [entry], added: [movedEntry] })
    await completion

    expect(readFileEntries(phone.cloudStore)).toHaveLength(600)
    expect(readFileEntries(phone.cloudStore)).toContainEqual(movedEntry)
  })
})

describe('damaged storage', () => {
  it.each([
    { damage: 'unreadable text', alterText: (text: string) => text.slice(0, 20), entryCount: 20 },
    { damage: 'an invalid row', alterText: (text: string) => text.replace('"volumeMl":250', '"volumeMl":-1'), entryCount: 29 },
  ])('writes a valid file without $damage, and names its date', async ({ alterText, entryCount }) => {
    const phone = new TestPhone()
    phone.addEntries(createDrinks(30))
    phone.dataInstance.set('day/2027-01-09', alterText(phone.dataInstance.getString('day/2027-01-09')!))

    await phone.backUp()

    expect((await parseBackupFile(phone.cloudStore.files.get(LATEST_FILE_NAME)!)).status).toBe('valid')
    expect(readFileEntries(phone.cloudStore)).toHaveLength(entryCount)
    expect(phone.backup.damagedDates).toEqual(['2027-01-09'])
  })

  it('pauses when even a few entries were lost without being deleted', async () => {
    const phone = await createBackedUpPhone(101)
    phone.dataInstance.remove('day/2026-12-31')

    await phone.backUp()

    expect(phone.backup.cloud.pause?.conflict.missingEntryCount).toBe(1)
  })

  it('pauses when expectedEntryCount was lost together with entries', async () => {
    const phone = await createBackedUpPhone(101)
    phone.dataInstance.remove('day/2026-12-31')
    phone.services.openKeyValueStore('device').clearAll()

    await phone.backUp()

    expect(phone.backup.cloud.pause?.conflict.missingEntryCount).toBe(1)
  })
})
