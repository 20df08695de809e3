import { createBackedUpPhone, createDrinks, LATEST_LOCAL_FILE, readFileEntries, TestPhone } from '../support/backup-phone'

async function createPhoneWithLocalBackup(entryCount: number) {
  const phone = new TestPhone({ membership: 'none' })
  phone.addEntries(createDrinks(entryCount))
  await phone.launch()
  return phone
}

it('is written at launch for a user who is not a member', async () => {
  const phone = await createPhoneWithLocalBackup(30)

  expect(readFileEntries(phone.services.localFileStore)).toEqual(phone.entries)
})

it('is not written before first launch ends', async () => {
  const phone = new TestPhone({ historyDayCount: undefined })

  await phone.launch()

  expect(phone.services.localFileStore.files.size).toBe(0)
})

it('pauses at the next launch on the same date when one day was lost', async () => {
  const phone = await createPhoneWithLocalBackup(100)
  phone.dataInstance.remove('day/2027-01-10')

  await phone.launch()

  expect(phone.backup.local.pause?.conflict.missingEntryCount).toBe(10)
})

it('is offered during first launch after the whole data instance was lost', async () => {
  const phone = await createPhoneWithLocalBackup(30)
  phone.dataInstance.clearAll()

  await phone.launch()

  expect(phone.backup.recoverableBackup).toEqual({ location: LATEST_LOCAL_FILE, createdAt: '2027-01-11T15:10:00.000-05:00', entryCount: 30 })
})

it('survives a second first launch that ends without a restore', async () => {
  const phone = await createPhoneWithLocalBackup(30)
  phone.dataInstance.clearAll()
  await phone.launch()

  phone.stores.settings.getState().completeFirstLaunch({ waterTargetMl: 2000, volumeUnit: 'ml', weightUnit: 'kg' })
  await phone.launchNextDay()
  await phone.launchNextDay()

  expect(readFileEntries(phone.services.localFileStore)).toHaveLength(30)
})

it('continues when the lost entries were in no local file', async () => {
  const phone = await createPhoneWithLocalBackup(0)
  phone.addEntries(createDrinks(1))
  phone.dataInstance.remove('day/2027-01-10')

  await phone.launchNextDay()

  expect(phone.backup.local).toMatchObject({ pause: null, lastBackup: { createdAt: '2027-01-12T15:10:00.000-05:00' } })
})

it('does not ask again about entries that a confirmed restore dropped', async () => {
  const phone = await createBackedUpPhone(5)
  phone.addEntries(createDrinks(50))
  await phone.launch()
  await phone.restore()

  await phone.launchNextDay()
  await phone.launchNextDay()

  expect(phone.backup.local).toMatchObject({ pause: null, lastBackup: { createdAt: '2027-01-13T15:10:01.000-05:00', entryCount: 5 } })
})

it('asks again when entries are lost after a confirmed restore', async () => {
  const phone = await createPhoneWithLocalBackup(100)
  await phone.restore(LATEST_LOCAL_FILE)
  phone.dataInstance.remove('day/2027-01-10')

  await phone.launchNextDay()

  expect(phone.backup.local.pause?.conflict.missingEntryCount).toBe(10)
})

it('does not ask again on the day after "Replace backup"', async () => {
  const phone = await createPhoneWithLocalBackup(30)
  phone.deleteEntries(phone.entries)
  await phone.launchNextDay()
  await phone.replaceBackup('local')

  await phone.launchNextDay()

  expect(phone.backup.local.pause).toBeNull()
})

it('has its lost entries counted by the restore of another file', async () => {
  const phone = await createBackedUpPhone(5)
  phone.addEntries(createDrinks(12))
  await phone.launch()
  phone.dataInstance.clearAll()
  await phone.launch()

  await phone.restore()

  expect(phone.previews).toMatchObject([{ droppedEntryCount: 0, localOnlyEntryCount: 12 }])
})

it('does not stop the iCloud backup when it fails', async () => {
  const phone = new TestPhone()
  phone.services.localFileStore.setState('failed')

  await phone.enableAutoBackup()

  expect(phone.backup).toMatchObject({ local: { failure: { code: 'failed' } }, cloud: { lastBackup: { entryCount: 0 } } })
})
