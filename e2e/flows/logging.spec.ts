import { expect, test } from '@playwright/test'
import { getButton, getField, getText, openPreview, openTab } from '../support/preview'

async function dragBy(page, locator, { x = 0, y = 0 }) {
  await locator.hover()
  const box = await locator.boundingBox()
  await page.mouse.down()
  await page.waitForTimeout(300)
  await page.mouse.move(box.x + box.width / 2 + x, box.y + box.height / 2 + y, { steps: 20 })
  await page.waitForTimeout(300)
  await page.mouse.up()
}

test('a new user finds a logged drink again after a restart', async ({ page }) => {
  await openPreview(page, '/')
  await getButton(page, 'Accept and continue').click()
  await getField(page, 'Daily water target in ml').fill('2,500')
  await getButton(page, 'Start logging').click()
  await getButton(page, 'Log Water, 500 ml').click()

  await openPreview(page, '/')

  await expect(page.getByRole('img', { name: 'Water, 500 of 2,500 ml' })).toBeVisible()
})

test('a category created in the food sheet is logged with its calories', async ({ page }) => {
  await openPreview(page, '/', { historyDayCount: 0 })
  await getButton(page, 'Add food').click()
  await getButton(page, 'Create category').click()
  await getButton(page, 'Use suggestion Oatmeal').click()
  await getButton(page, 'Save').click()
  await expect(getField(page, 'Calories')).toHaveValue('380')

  await getButton(page, 'Save').click()

  await expect(getButton(page, /^Oatmeal, 380 kcal/)).toBeVisible()
})

test('choosing another drink keeps a typed amount', async ({ page }) => {
  await openPreview(page, '/drink', { historyDayCount: 1 })
  await getField(page, 'Amount in ml').fill('410')

  await getButton(page, 'Choose Coffee, 150 ml').click()

  await expect(getField(page, 'Amount in ml')).toHaveValue('410')
})

test('an edit shows on Today', async ({ page }) => {
  await openPreview(page, '/', { historyDayCount: 0 })
  await getButton(page, 'Log Water, 250 ml').click()
  await getButton(page, /^Water, 250 ml/).click()
  await getButton(page, '750 ml').click()

  await getButton(page, 'Save').click()

  await expect(getText(page, '1,250 ml to go')).toBeVisible()
})

test('a swipe deletes an entry', async ({ page }) => {
  await openPreview(page, '/day/2027-01-10', { historyDayCount: 0 })
  await getButton(page, 'Log Water, 250 ml').click()
  await getButton(page, 'Undo').waitFor()
  await getButton(page, 'Undo').waitFor({ state: 'hidden' })

  await dragBy(page, getButton(page, /^Water, 250 ml/), { x: -180 })

  await expect(getText(page, 'Nothing logged on this day')).toBeVisible()
})

test('dragging a category reorders the tiles on Today', async ({ page }) => {
  await openPreview(page, '/me/categories', { historyDayCount: 1 })

  await dragBy(page, page.getByTestId('drag-handle').nth(2), { y: -140 })
  await openTab(page, 'Today')

  await expect(getButton(page, /^Log /).first()).toHaveAccessibleName('Log Coffee, 150 ml')
})

test('a unit change shows on Today', async ({ page }) => {
  await openPreview(page, '/units', { historyDayCount: 0 })
  await page.getByRole('radio', { name: 'Fluid ounces' }).click()

  await getButton(page, 'Save').click()

  await expect(getText(page, '68 fl oz to go')).toBeVisible()
})
