import { expect, test } from '@playwright/test'
import { getButton, getField, getText, openPreview, openTab } from '../support/preview'

test('a drink logged while Charts is hidden appears on returning', async ({ page }) => {
  await openPreview(page, '/charts', { historyDayCount: 0 })
  await expect(getText(page, 'No data in this period')).toBeVisible()

  await openTab(page, 'Today')
  await getButton(page, 'Log Water, 500 ml').click()
  await openTab(page, 'Charts')

  await expect(page.getByRole('slider', { name: /Daily average, 500 ml/ })).toBeVisible()
})

test('a drag reads the day under the pointer, which opens Day detail', async ({ page }) => {
  await openPreview(page, '/charts', { historyDayCount: 30 })
  const chart = page.getByRole('slider')

  await chart.hover({ position: { x: 20, y: 100 } })
  await page.mouse.down()
  const box = (await chart.boundingBox())!
  await page.mouse.move(box.x + 140, box.y + 100, { steps: 6 })
  await page.mouse.up()
  await expect(getText(page, 'Fri, Jan 8')).toBeVisible()
  await getButton(page, 'Open day').click()

  await expect(page).toHaveURL(/day\/2027-01-08/)
})

test('a custom range of several years loads', async ({ page }) => {
  await openPreview(page, '/charts', { historyDayCount: 900, membership: 'active' })

  await getButton(page, 'Custom').click()
  await getField(page, 'Start date picker').fill('2020-01-01')

  await expect(getText(page, '900 days logged · Averaged by month')).toBeVisible()
})

test('a saved weight and goal appear in the chart and on Today', async ({ page }) => {
  await openPreview(page, '/charts?metric=weight', { historyDayCount: 0 })

  await getButton(page, 'Add a weight').click()
  await getField(page, 'Weight in kg').fill('69.5')
  await getButton(page, 'Save').click()
  await expect(page.getByRole('slider', { name: /69.5 kg/ })).toBeVisible()

  await getButton(page, /^Set a weight goal/).click()
  await getField(page, 'Target weight in kg').fill('65')
  await expect(getText(page, '4.5 kg above this target')).toBeVisible()
  await getButton(page, 'Save').click()
  await openTab(page, 'Today')

  await expect(getButton(page, 'Weight, 69.5 kg, 4.5 kg to your goal, 0%')).toBeVisible()
})

test('a link with a metric parameter replaces the chosen metric', async ({ page }) => {
  await openPreview(page, '/charts', { historyDayCount: 30 })
  await page.getByRole('radio', { name: 'Food' }).click()

  await openTab(page, 'Today')
  await getButton(page, /^Latest heart rate/).click()

  await expect(page.getByRole('slider', { name: /^Heart rate chart/ })).toBeVisible()
})
