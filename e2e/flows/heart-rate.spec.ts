import { expect, test } from '@playwright/test'
import { getButton, getText, openPreview, openTab } from '../support/preview'

test('a saved reading appears under recent readings and on Today', async ({ page }) => {
  await openPreview(page, '/', { historyDayCount: 0, cameraBpm: 72, cameraSkipS: 18 })
  await getButton(page, 'Heart rate, no readings yet').click()
  await getButton(page, 'Start').click()
  await expect(getText(page, 'Good signal. Hold still.')).toBeVisible()

  await getButton(page, 'Save').click()

  await expect(getButton(page, /^72 bpm, Resting, Today/)).toBeVisible()
  await openTab(page, 'Today')
  await expect(getButton(page, /^Latest heart rate, 72 bpm/)).toBeVisible()
})

test('an edited context appears on Today', async ({ page }) => {
  await openPreview(page, '/', { historyDayCount: 3 })
  await getButton(page, /^Heart rate, \d+ bpm/).first().click()
  await page.getByRole('radio', { name: 'After exercise' }).click()

  await getButton(page, 'Save').click()

  await expect(getButton(page, /^Latest heart rate, \d+ bpm, After exercise/)).toBeVisible()
})

test('a tab change turns off the torch, and Measure is ready on return', async ({ page }) => {
  await openPreview(page, '/measure', { historyDayCount: 0 })
  await getButton(page, 'Start').click()
  await expect(getText(page, 'Finding your pulse…')).toBeVisible()

  await openTab(page, 'Today')

  await expect.poll(() => page.evaluate('fakes.pulseCamera.getStatus().isTorchOn')).toBe(false)
  await openTab(page, 'Measure')
  await expect(getButton(page, 'Start')).toBeVisible()
})
