import type { FakeOptions, FakeServices } from '../../dev/create-fake-services'
import { act, fireEvent, screen } from 'expo-router/testing-library'
import { openDatabase } from '@/storage/database'
import { SETTINGS } from '@/storage/stored-values'
import { advanceTime, navigateTo, renderApp } from '../support/render-app'
import { pressButton } from '../support/user-actions'

const SUBSCRIBE_YEARLY = 'Subscribe for $19.99 a year'

async function openSheet(options: FakeOptions = {}, href = '/membership') {
  const services = await renderApp(options)
  await navigateTo(href)
  return services
}

function readAutoBackup(services: FakeServices) {
  return openDatabase(services.openKeyValueStore).read(SETTINGS).autoBackup
}

it('buys the selected plan', async () => {
  await openSheet()
  fireEvent.press(screen.getByRole('radio', { name: 'Monthly, $2.99 per month' }))
  await pressButton('Subscribe for $2.99 a month')

  expect(screen.getByText('Monthly · Active until Feb 11, 2027')).toBeOnTheScreen()
})

it.each([['Turn on automatic backup', true], ['Not now', false]])('closes after a purchase and "%s" with autoBackup=%s', async (buttonName, autoBackup) => {
  const services = await openSheet()
  await pressButton(SUBSCRIBE_YEARLY)
  await pressButton(buttonName)

  expect(readAutoBackup(services)).toBe(autoBackup)
  expect(screen).toHavePathname('/')
})

it.each([['cancel', 'Cancelled. You weren’t charged.'], ['error', /^That didn’t go through/]] as const)('shows an inline error for the outcome %s', async (billingOutcome, message) => {
  await openSheet({ billingOutcome })
  await pressButton(SUBSCRIBE_YEARLY)

  expect(screen.getByRole('alert')).toHaveTextContent(message)
})

it('disables the button while a purchase runs, also after reopening', async () => {
  const { billing } = await openSheet()
  billing.setOutcome('delayed')
  await pressButton(SUBSCRIBE_YEARLY)
  await pressButton('Close')
  await navigateTo('/membership')

  expect(screen.getByRole('button', { name: SUBSCRIBE_YEARLY })).toBeDisabled()
})

it('completes a pending purchase when the store approves it', async () => {
  const { billing } = await openSheet({ billingOutcome: 'pending' })
  await pressButton(SUBSCRIBE_YEARLY)
  expect(screen.getByText(/^Waiting for approval/)).toBeOnTheScreen()

  billing.setMembership('active')
  act(billing.emitUpdate)
  await advanceTime()
  expect(screen.getByRole('button', { name: 'Turn on automatic backup' })).toBeOnTheScreen()
})

it('loads the prices on retry after the store was unreachable', async () => {
  const { billing } = await openSheet({ billingOutcome: 'offline' })
  expect(screen.getByText('Can’t reach the App Store')).toBeOnTheScreen()

  billing.setOutcome('success')
  await pressButton('Try again')
  expect(screen.getByRole('button', { name: SUBSCRIBE_YEARLY })).toBeEnabled()
})

it('says so when there is no purchase to restore', async () => {
  await openSheet()
  await pressButton('Restore purchases')

  expect(screen.getByRole('alert')).toHaveTextContent('This store account has no active membership.')
})

it('lets a member switch plans', async () => {
  await openSheet({ membership: 'active' })
  await pressButton(/^Switch to monthly/)

  expect(screen.getByText('Plan changed. The new price applies from your next renewal.')).toBeOnTheScreen()
})

it('links to the terms, the subscription settings and the privacy page', async () => {
  const { system } = await openSheet({ membership: 'active' })
  for (const name of ['Terms', /^Manage subscription/, 'Privacy'])
    fireEvent.press(screen.getByRole('link', { name }))
  await advanceTime()

  expect(system.openedUrls).toEqual(['https://www.apple.com/legal/internet-services/itunes/dev/stdeula/', 'https://apps.apple.com/account/subscriptions'])
  expect(screen).toHavePathname('/privacy')
})

it('never mentions iCloud on Android', async () => {
  await openSheet({ operatingSystem: 'android' }, '/membership?gate=cloudBackup')
  expect(screen.queryByText(/iCloud/)).toBeNull()

  await pressButton(SUBSCRIBE_YEARLY)
  expect(screen.queryByText(/iCloud/)).toBeNull()
})

it('hides the estimated expiry on Android', async () => {
  await openSheet({ operatingSystem: 'android', membership: 'active' })

  expect(screen.getByText('Yearly · Active')).toBeOnTheScreen()
})
