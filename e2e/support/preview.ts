import type { Page } from '@playwright/test'

export type PreviewOptions = Record<string, string | number>

/** Opens path on Monday, 11 January 2027, at 15:10 in New York. options are the keys of FakeOptions. */
export async function openPreview(page: Page, path: string, options: PreviewOptions = {}) {
  const url = new URL(path, 'http://preview.invalid')
  for (const [key, value] of Object.entries({ now: '2027-01-11T20:10:00Z', ...options }))
    url.searchParams.set(key, String(value))
  await page.goto(url.pathname + url.search)
  await page.getByRole('heading').filter({ visible: true }).first().waitFor()
}

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true })
}

/** Hidden screens stay in the DOM, so only visible text counts. */
export function getText(page: Page, text: string | RegExp) {
  return page.getByText(text, { exact: true }).filter({ visible: true })
}

export function getField(page: Page, label: string) {
  return page.getByLabel(label, { exact: true }).filter({ visible: true })
}

export async function openTab(page: Page, name: string) {
  await page.getByRole('tab', { name, exact: true }).click()
}

/** Sends the app to the background, moves the fake clock, and resumes the app. */
export async function resumeAt(page: Page, instant: string, timeZone = 'America/New_York') {
  await page.evaluate(`
    fakes.system.setAppState('background')
    fakes.clock.setNow('${instant}')
    fakes.clock.setTimeZone('${timeZone}')
    fakes.system.setAppState('active')
  `)
}
