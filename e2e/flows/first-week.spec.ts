import type { Page } from '@playwright/test'
import { expect, test } from '@playwright/test'
import { getButton, getField, getText, openPreview, openTab, resumeAt } from '../support/preview'

async function expectRing(page: Page, text: string) {
  await expect(page.getByRole('img', { name: `Water, ${text}` })).toBeVisible()
}

test('a new user\'s history stays whole through midnight, a flight, a unit switch, a lapse and a new phone', async ({ page }) => {
  test.slow()

  await test.step('Monday: first launch, and the target is met', async () => {
    await openPreview(page, '/')
    await getButton(page, 'Accept and continue').click()
    await getField(page, 'Daily water target in ml').fill('1000')
    await getButton(page, 'Start logging').click()
    await getButton(page, 'Log Water, 500 ml').click({ clickCount: 2, delay: 100 })
    await getButton(page, 'Turn on').click()
    await expect(getText(page, '1-day streak')).toBeVisible()
  })

  await test.step('a sheet left open past midnight saves on Tuesday', async () => {
    await resumeAt(page, '2027-01-11T23:59:00-05:00')
    await getButton(page, 'Add drink').click()
    await getField(page, 'Amount in ml').fill('1,000')
    await resumeAt(page, '2027-01-12T00:01:00-05:00')
    await getButton(page, 'Save').click()
    await expect(getText(page, 'Tuesday, January 12 · 2-day streak')).toBeVisible()
  })

  await test.step('Wednesday in Tokyo: earlier entries keep their time', async () => {
    await resumeAt(page, '2027-01-13T08:00:00+09:00', 'Asia/Tokyo')
    await getButton(page, 'Log Water, 250 ml').click()
    await getButton(page, 'Yesterday').click()
    await expect(getButton(page, /^Water, 1,000 ml, 12:01\sAM/)).toBeVisible()
    await page.goBack()
  })

  await test.step('a flight east makes it Tuesday again, and Wednesday stays reachable', async () => {
    await resumeAt(page, '2027-01-12T21:00:00-10:00', 'Pacific/Honolulu')
    await expectRing(page, '1,000 of 1,000 ml')
    await openTab(page, 'Calendar')
    await expect(getButton(page, /^Wednesday, January 13.*250 ml/)).toBeVisible()
  })

  await test.step('Thursday: ounces and a higher target leave past days met', async () => {
    await resumeAt(page, '2027-01-14T09:00:00-05:00')
    await openTab(page, 'Me')
    await getButton(page, /^Units and target/).click()
    await page.getByRole('radio', { name: 'Fluid ounces' }).click()
    await getButton(page, '64 fl oz').click()
    await getButton(page, 'Save').click()
    await openTab(page, 'Today')
    await expect(page.getByRole('img', { name: 'Target met on 2 of the last 7 days' })).toBeVisible()
  })

  await test.step('Friday: membership backs up automatically', async () => {
    await resumeAt(page, '2027-01-15T09:00:00-05:00')
    await getButton(page, 'Log Water, 8.5 fl oz').click()
    await openTab(page, 'Me')
    await getButton(page, /^Membership/).click()
    await getButton(page, /^Subscribe/).click()
    await getButton(page, 'Turn on automatic backup').click()
    await expect(getButton(page, 'Backup, Today')).toBeVisible()
  })

  await test.step('Saturday: a lapse locks the long range again', async () => {
    await openTab(page, 'Charts')
    await getButton(page, '1 year').click()
    await page.evaluate('fakes.billing.setMembership("expired")')
    await resumeAt(page, '2027-01-16T09:00:00-05:00')
    await expect(getButton(page, 'See membership')).toBeVisible()
  })

  await test.step('Sunday: a new phone restores everything without membership', async () => {
    const cloudFiles = await page.evaluate('JSON.stringify([...fakes.cloudStore.files])')
    await page.evaluate('localStorage.clear()')
    await openPreview(page, '/', { now: '2027-01-17T09:00:00-05:00' })
    await page.evaluate(`${cloudFiles}.forEach(([name, text]) => fakes.cloudStore.files.set(name, text))`)
    await getButton(page, 'Accept and continue').click()
    await getButton(page, 'Restore from a backup').click()
    await getButton(page, /Latest backup · 5 entries/).click()
    await page.getByRole('dialog').getByRole('button', { name: 'Restore' }).click()

    await expectRing(page, '0 of 64 fl oz')
    await expect(page.getByRole('img', { name: 'Target met on 2 of the last 7 days' })).toBeVisible()
    await expect.poll(() => page.evaluate('fakes.notifier.listScheduled().length')).toBe(10)
  })
})
