import type { Page } from '@playwright/test'
import { expect, test } from '@playwright/test'
import { getButton, getField, getText, openPreview } from '../support/preview'

async function saveDrinkCategory(page: Page, name: string) {
  await getButton(page, 'Create category').click()
  await getField(page, 'Name').fill(name)
  await getButton(page, 'Save').click()
}

test('a purchase at the category limit returns to the intact draft, which then saves', async ({ page }) => {
  await openPreview(page, '/me/categories', { historyDayCount: 0 })
  for (const name of ['Tea', 'Coffee', 'Juice', 'Milk', 'Soda', 'Kombucha'])
    await saveDrinkCategory(page, name)

  await getButton(page, 'Subscribe for $19.99 a year').click()
  await getButton(page, 'Not now').click()
  await expect(getField(page, 'Name')).toHaveValue('Kombucha')

  await getButton(page, 'Save').click()
  await expect(getButton(page, /^Kombucha/)).toBeVisible()
})

test('the card on Me shows the plan after a purchase', async ({ page }) => {
  await openPreview(page, '/me', { historyDayCount: 0 })
  await getButton(page, /^Membership/).click()
  await getButton(page, 'Subscribe for $19.99 a year').click()
  await getButton(page, 'Turn on automatic backup').click()

  await expect(getButton(page, 'Membership, Yearly · Active until Jan 11, 2028')).toBeVisible()
})

test('a member is locked out on resume once 3 days have passed offline after expiry', async ({ page }) => {
  await openPreview(page, '/membership', { historyDayCount: 0, membership: 'active', expiresAt: '2027-01-12T12:00:00Z' })
  await expect(getText(page, 'You’re a member')).toBeVisible()

  await page.evaluate('fakes.billing.setOutcome("offline"); fakes.clock.setNow("2027-01-16T12:00:00Z"); fakes.system.setAppState("active")')
  await expect(getText(page, 'Keep your whole story')).toBeVisible()
})
