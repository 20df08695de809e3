import type { FakeServices } from '../../dev/create-fake-services'
import { screen } from 'expo-router/testing-library'
import { Platform } from 'react-native'
import { commitChange } from '@/storage/commit-change'
import { openDatabase } from '@/storage/database'
import { readStoredEntries } from '../support/backup-phone'
import { createDrink, createFood, createMessage, createReading, createWeight, storeEntries } from '../support/entry-factories'
import { createScreenServices, launchApp, navigateTo } from '../support/render-app'
import { pressButton, setSwitch } from '../support/user-actions'

const IS_IOS = Platform.OS === 'ios'
const ENTRIES = [createMessage({ localDate: '2027-01-06' }), createDrink(), createFood(), createWeight(), createReading()]

/** Android has no iCloud, so there the backup is an exported file. */
async function backUpEntries() {
  const services = createScreenServices({ membership: 'active' })
  storeEntries(services, ENTRIES)
  await launchApp(services, '/backup')
  await pressButton(IS_IOS ? 'Back up now' : 'Export backup file')
  services.fileTransfer.setPickedText(services.fileTransfer.sharedFiles[0]?.text ?? null)
  return services
}

async function deleteEntriesAndRelaunch(services: FakeServices) {
  screen.unmount()
  commitChange(openDatabase(services.openKeyValueStore), { removed: ENTRIES })
  await launchApp(services)
  expect(screen.getByText('Nothing logged today')).toBeOnTheScreen()
}

async function restoreBackup() {
  await navigateTo('/backup')
  await navigateTo('/restore')
  await pressButton(IS_IOS ? /Latest backup · 5 entries/ : 'Import backup file')
}

it('check 11: every entry and message returns after backing up, deleting all entries and restoring', async () => {
  const services = await backUpEntries()
  await deleteEntriesAndRelaunch(services)

  await restoreBackup()

  expect(readStoredEntries(services)).toEqual(ENTRIES)
  await navigateTo('/day/2027-01-06')
  expect(screen.getByText('A good day.')).toBeOnTheScreen()
})

it('check 11: they also return when automatic backup runs between the deletion and the restore', async () => {
  const services = await backUpEntries()
  if (IS_IOS)
    await setSwitch('Back up automatically', true)
  services.clock.setNow('2027-01-12T09:00:00-05:00')
  await deleteEntriesAndRelaunch(services)
  services.clock.setNow('2027-01-13T09:00:00-05:00')
  screen.unmount()
  await launchApp(services)

  await pressButton('Restore')
  await pressButton(IS_IOS ? /Latest backup · 5 entries/ : /Daily copy · 5 entries/)

  expect(readStoredEntries(services)).toEqual(ENTRIES)
})
