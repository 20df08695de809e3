import type { Page } from '@playwright/test'
import { getButton, getField } from '../support/preview'
import { captureScreenState } from '../support/screenshots'

const path = '/reminders'
const options = { historyDayCount: 0 }

async function enableReminders(page: Page, names: string[]) {
  for (const name of names)
    await page.getByRole('switch', { name }).click()
}

captureScreenState('reminders-off', { path, options })
captureScreenState('reminders-on', { path, options, prepare: page => enableReminders(page, ['Water', 'Weight']) })
captureScreenState('reminders-denied', {
  path,
  options: { ...options, notificationPromptAnswer: 'denied', region: 'DE' },
  prepare: page => enableReminders(page, ['Water']),
})
captureScreenState('reminders-invalid-end', {
  path,
  options,
  async prepare(page) {
    await enableReminders(page, ['Water'])
    await getField(page, 'End picker').fill('07:00')
    await getButton(page, 'Save').click()
  },
})
captureScreenState('reminders-scheduling-error', {
  path,
  options: { ...options, maxScheduledCount: 1 },
  async prepare(page) {
    await enableReminders(page, ['Weight', 'Lunch'])
    await getButton(page, 'Save').click()
  },
})
captureScreenState('reminder-offer', { path: '/', options, prepare: page => getButton(page, /Water, 250 ml/).click() })
