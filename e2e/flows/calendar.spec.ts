import type { Page } from '@playwright/test'
import { expect, test } from '@playwright/test'
import { getButton, getField, getText, openPreview } from '../support/preview'

const GRID_Y = 290
const SWIPE_STEP_COUNT = 8

test.use({ hasTouch: true })

/** Sends touch events, because a browser ends a mouse drag with a click on the day under the pointer. */
async function swipeAcrossGrid(page: Page, startX: number, endX: number) {
  const session = await page.context().newCDPSession(page)
  for (let stepIndex = 0; stepIndex <= SWIPE_STEP_COUNT; stepIndex += 1) {
    const x = startX + (endX - startX) * stepIndex / SWIPE_STEP_COUNT
    await session.send('Input.dispatchTouchEvent', { type: stepIndex === 0 ? 'touchStart' : 'touchMove', touchPoints: [{ x, y: GRID_Y }] })
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] })
}

test('a saved message shows in Day detail, on its day and in the month’s list', async ({ page }) => {
  await openPreview(page, '/calendar', { historyDayCount: 0 })
  await getButton(page, 'Wednesday, January 6, nothing logged').click()
  await getButton(page, 'How did this day go?').click()
  await getField(page, 'Message').fill('Walked to work')
  await getButton(page, 'Save').click()
  await expect(getButton(page, 'Message, Walked to work')).toBeVisible()

  await page.goBack()

  await expect(getButton(page, 'Wednesday, January 6, message')).toBeVisible()
  await expect(getButton(page, 'Walked to work, Wednesday, January 6')).toBeVisible()
})

test('a swipe changes the month in both directions', async ({ page }) => {
  await openPreview(page, '/calendar', { historyDayCount: 0 })

  await swipeAcrossGrid(page, 80, 300)
  await expect(getText(page, 'December 2026')).toBeVisible()

  await swipeAcrossGrid(page, 300, 80)
  await expect(getText(page, 'January 2027')).toBeVisible()
})
