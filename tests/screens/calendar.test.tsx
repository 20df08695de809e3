import type { Entry } from '@/domain/entries/entry-tables'
import { screen } from 'expo-router/testing-library'
import { createDrink, createMessage, readStoredDay, storeEntries } from '../support/entry-factories'
import { createScreenServices, launchApp, renderApp, resumeApp } from '../support/render-app'
import { enterText, pressButton } from '../support/user-actions'

async function launchWithEntries(initialUrl: string, entries: Entry[]) {
  const services = createScreenServices()
  storeEntries(services, entries)
  await launchApp(services, initialUrl)
  return services
}

describe('calendar', () => {
  it('offers no future day', async () => {
    await renderApp({ initialUrl: '/calendar' })

    expect(screen.getByRole('button', { name: 'Today, Monday, January 11, nothing logged' })).toBeOnTheScreen()
    expect(screen.queryByRole('button', { name: /January 12/ })).toBeNull()
    expect(screen.getByRole('button', { name: 'Next month' })).toBeDisabled()
  })

  it('keeps a day after today reachable when it has entries', async () => {
    await launchWithEntries('/calendar', [createDrink({ localDate: '2027-01-12', volumeMl: 500 })])

    await pressButton('Tuesday, January 12, water 500 ml, 25% of target')

    expect(screen).toHavePathname('/day/2027-01-12')
  })

  it('jumps to a month of an earlier year and lists its messages', async () => {
    await launchWithEntries('/calendar', [createMessage({ localDate: '2026-03-08', text: 'Spring\nis here.' })])

    await pressButton('January 2027, choose a month')
    await pressButton('Previous year')
    await pressButton('March 2026')

    expect(screen.getByRole('button', { name: 'Spring is here., Sunday, March 8' })).toBeOnTheScreen()
  })

  it('follows the clock into the next month after a return to today', async () => {
    const services = await renderApp({ initialUrl: '/calendar' })
    await pressButton('Previous month')
    await pressButton('Back to today')

    services.clock.setNow('2027-02-01T08:00:00-05:00')
    await resumeApp(services)

    expect(screen.getByRole('button', { name: 'February 2027, choose a month' })).toBeOnTheScreen()
  })
})

describe('message editor', () => {
  async function clearStoredMessage() {
    const services = await launchWithEntries('/message?date=2027-01-11', [createMessage({ text: 'A good day.' })])
    await enterText('Message', '')
    await pressButton('Save')
    return services
  }

  it('deletes the message when its text is cleared', async () => {
    const services = await clearStoredMessage()

    expect(readStoredDay(services).dailyMessages).toEqual([])
  })

  it('restores a cleared message on Undo', async () => {
    const services = await clearStoredMessage()

    await pressButton('Undo')

    expect(readStoredDay(services).dailyMessages).toMatchObject([{ text: 'A good day.' }])
  })

  it('blocks Save above 1000 characters and shows the count', async () => {
    const services = await renderApp({ initialUrl: '/message' })

    await enterText('Message', '💧'.repeat(1001))
    await pressButton('Save')

    expect(screen.getByText('1,001 / 1,000')).toBeOnTheScreen()
    expect(readStoredDay(services).dailyMessages).toEqual([])
  })

  it('keeps the draft when the user declines to discard it', async () => {
    const services = await renderApp({ initialUrl: '/message' })
    services.system.setConfirmAnswer(false)
    await enterText('Message', 'Draft')

    await pressButton('Close')

    expect(screen.getByDisplayValue('Draft')).toBeOnTheScreen()
  })

  it('keeps the draft and shows an error when the write fails', async () => {
    const services = await renderApp({ initialUrl: '/message' })
    await enterText('Message', 'Draft')
    services.storage.failAfterWrites(0)

    await pressButton('Save')

    expect(screen.getByRole('alert')).toHaveTextContent(/Couldn’t save/)
    expect(screen.getByDisplayValue('Draft')).toBeOnTheScreen()
  })

  it('saves on the date of opening after midnight has passed', async () => {
    const services = await renderApp({ initialUrl: '/message' })
    await enterText('Message', 'Late thoughts')
    services.clock.setNow('2027-01-12T00:05:00-05:00')
    await resumeApp(services)

    await pressButton('Save')

    expect(readStoredDay(services, '2027-01-11').dailyMessages).toMatchObject([{ text: 'Late thoughts' }])
  })

  it('refuses a future date', async () => {
    await renderApp({ initialUrl: '/message?date=2027-01-12' })

    expect(screen.getByRole('heading', { name: 'This day is still ahead' })).toBeOnTheScreen()
  })
})
