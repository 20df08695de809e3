import { screen } from 'expo-router/testing-library'
import { groupEntriesByTable } from '@/domain/entries/entry-tables'
import backupFixture from '../fixtures/backup-v1.json'
import { readFileEntries, readStoredEntries } from '../support/backup-phone'
import { createDrink, storeEntries } from '../support/entry-factories'
import { advanceTime, createScreenServices, launchApp, navigateTo, renderApp, resumeApp } from '../support/render-app'
import { pressButton, setSwitch } from '../support/user-actions'

const FIXTURE_TEXT = JSON.stringify(backupFixture)
const BACKUP_SCREEN = { initialUrl: '/backup', membership: 'active' } as const

describe('backup screen', () => {
  it('shows the time and the entry count of a finished backup', async () => {
    const services = createScreenServices({ membership: 'active' })
    storeEntries(services, [createDrink(), createDrink()])
    await launchApp(services, '/backup')

    await pressButton('Back up now')

    expect(screen.getByRole('heading', { name: 'Backed up to iCloud' })).toBeOnTheScreen()
    expect(screen.getByText(/^Today at 3:10\sPM · 2 entries$/)).toBeOnTheScreen()
  })

  it('follows an upload until it finishes', async () => {
    const services = await renderApp({ ...BACKUP_SCREEN, cloudState: 'waiting' })
    await pressButton('Back up now')
    expect(screen.getByRole('heading', { name: 'Waiting to upload' })).toBeOnTheScreen()

    services.cloudStore?.setState('available')
    await advanceTime(3000)

    expect(screen.getByRole('heading', { name: 'Backed up to iCloud' })).toBeOnTheScreen()
  })

  it('asks a signed-out member to sign in', async () => {
    await renderApp({ ...BACKUP_SCREEN, cloudState: 'signedOut' })

    expect(screen.getByRole('heading', { name: 'Sign in to iCloud in Settings' })).toBeOnTheScreen()
  })

  it('opens Membership when a free user turns on automatic backup', async () => {
    await renderApp({ initialUrl: '/backup' })

    await setSwitch('Back up automatically', true)

    expect(screen).toHavePathnameWithParams('/membership?gate=cloudBackup')
  })

  it('counts the entries at stake before replacing another phone’s backup', async () => {
    const services = await renderApp(BACKUP_SCREEN)
    services.cloudStore?.files.set('brimwell-backup.json', FIXTURE_TEXT)
    await pressButton('Back up now')

    await pressButton('Replace backup')

    expect(services.system.confirmations[0]?.message).toBe('Your iCloud backup has 9 entries that this phone doesn’t. Anything that is only in the backup will be lost.')
    expect(readFileEntries(services.cloudStore!)).toEqual([])
  })

  it('shares a spreadsheet for a free user', async () => {
    const services = await renderApp({ initialUrl: '/backup', historyDayCount: 2 })

    await pressButton('Export as spreadsheet')

    expect(services.fileTransfer.sharedFiles).toEqual([{ name: 'brimwell-2027-01-11.csv', mimeType: 'text/csv', text: expect.stringContaining('2027-01-10,') }])
  })

  it('reports a failed export', async () => {
    await renderApp({ initialUrl: '/backup', fileTransferOutcome: 'error' })

    await pressButton('Export backup file')

    expect(screen.getByText(/^Couldn’t export/)).toBeOnTheScreen()
  })

  it('refuses to import a newer schema', async () => {
    const services = await renderApp({ initialUrl: '/backup' })
    services.fileTransfer.setPickedText(JSON.stringify({ ...backupFixture, schemaVersion: 2 }))

    await pressButton('Import backup file')

    expect(screen.getByRole('alert')).toHaveTextContent('Update the app to restore this backup')
  })

  it('undoes a restore', async () => {
    const services = createScreenServices()
    const drink = createDrink()
    storeEntries(services, [drink])
    services.fileTransfer.setPickedText(FIXTURE_TEXT)
    await launchApp(services, '/backup')
    await pressButton('Import backup file')

    await pressButton(/^Undo restore/)

    expect(readStoredEntries(services)).toEqual([drink])
  })

  it('offers automatic backup after a member’s restore', async () => {
    const services = await renderApp(BACKUP_SCREEN)
    services.fileTransfer.setPickedText(FIXTURE_TEXT)

    await pressButton('Import backup file')

    expect(services.system.confirmations.map(confirmation => confirmation.title)).toEqual(['Restore this backup?', 'Back up automatically?'])
    expect(readFileEntries(services.cloudStore!)).toHaveLength(9)
  })
})

describe('banner on Today', () => {
  it('hides the banner of a paused backup until the next day after "Not now"', async () => {
    const services = await renderApp({ ...BACKUP_SCREEN, cloudBackupDayCount: 2 })
    await setSwitch('Back up automatically', true)
    await navigateTo('/')

    await pressButton('Not now')
    expect(screen.queryByText('Backup is paused')).toBeNull()

    services.clock.setNow('2027-01-12T09:00:00-05:00')
    await resumeApp(services)
    expect(screen.getByText('Backup is paused')).toBeOnTheScreen()
  })
})

describe('first launch', () => {
  it('ends with a free user’s restore from iCloud', async () => {
    const services = await renderApp({ initialUrl: '/welcome/restore', historyDayCount: undefined, cloudBackupDayCount: 2 })

    await pressButton(/Latest backup/)

    expect(screen).toHavePathname('/')
    expect(groupEntriesByTable(readStoredEntries(services))).toEqual(groupEntriesByTable(readFileEntries(services.cloudStore!)))
  })

  it('offers the local backup after the stored data was lost', async () => {
    const services = await renderApp({ historyDayCount: 2 })
    const entries = readStoredEntries(services)
    screen.unmount()
    services.openKeyValueStore('data-a').clearAll()
    await launchApp(services, '/welcome/restore')

    await pressButton(/Daily copy/)

    expect(readStoredEntries(services)).toEqual(entries)
  })
})

it('restores the daily copy from the welcome screen after the stored data is lost', async () => {
  const drink = createDrink()
  const services = createScreenServices()
  storeEntries(services, [drink])
  await launchApp(services)
  screen.unmount()
  services.openKeyValueStore('data-a').clearAll()
  await launchApp(services)

  await pressButton('Restore')

  expect(screen.getByRole('img', { name: 'Water, 250 of 2,000 ml' })).toBeOnTheScreen()
})
