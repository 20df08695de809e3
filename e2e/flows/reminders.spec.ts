import { expect, test } from '@playwright/test'
import { getButton, getField, getText, openPreview } from '../support/preview'

test('the preview follows the fields, and Me shows the saved interval', async ({ page }) => {
  await openPreview(page, '/me', { historyDayCount: 0 })
  await getButton(page, 'Reminders, Off').click()
  await page.getByRole('switch', { name: 'Water' }).click()
  await getField(page, 'Start picker').fill('23:00')
  await expect(getText(page, 'End must be after start')).toBeVisible()
  await getField(page, 'Start picker').fill('18:00')
  await getButton(page, 'Shorter interval').click()
  await expect(getText(page, '4 reminders a day')).toBeVisible()

  await getButton(page, 'Save').click()

  await expect(getButton(page, 'Reminders, Every 75 min')).toBeVisible()
})

test('the log button closes a sheet above another tab and shows the drink on Today', async ({ page }) => {
  await openPreview(page, '/me', { historyDayCount: 0 })
  await getButton(page, 'Reminders, Off').click()
  await getButton(page, 'Save').waitFor()

  await page.evaluate(`fakes.notifier.emitResponse({ id: 'water-1500', deliveredAt: 1000, action: 'log' })`)

  await expect(page.getByRole('heading', { name: 'Today', exact: true })).toBeVisible()
  await expect(getText(page, 'Water, 250 ml added')).toBeInViewport()
})
