import type { Page } from '@playwright/test'
import { getButton, getText } from '../support/preview'
import { captureScreenState } from '../support/screenshots'

const path = '/membership'
const options = { historyDayCount: 0 }

function pressSubscribe(page: Page) {
  return getButton(page, /^Subscribe for/).click()
}

captureScreenState('membership', { path, options })
captureScreenState('membership-gate', { path, options: { ...options, gate: 'categories' } })
captureScreenState('membership-android', { path, options: { ...options, operatingSystem: 'android', gate: 'chartRanges' } })
captureScreenState('membership-loading', { path, options: { ...options, billingOutcome: 'delayed', billingDelayMs: 600_000 } })
captureScreenState('membership-unreachable', { path, options: { ...options, billingOutcome: 'offline' } })
captureScreenState('membership-pending', { path, options: { ...options, billingOutcome: 'pending' }, prepare: pressSubscribe })
captureScreenState('membership-cancelled', { path, options: { ...options, billingOutcome: 'cancel' }, prepare: pressSubscribe })
captureScreenState('membership-refused', { path, options: { ...options, billingOutcome: 'error' }, prepare: pressSubscribe })
captureScreenState('membership-purchased', { path, options, prepare: pressSubscribe })
captureScreenState('membership-active', { path, options: { ...options, membership: 'active' } })
captureScreenState('membership-renewing', { path, options: { ...options, membership: 'active', expiresAt: '2027-01-10T12:00:00Z' } })
captureScreenState('membership-unconfirmed', { path, options: { ...options, membership: 'active', expiresAt: '2027-01-01T12:00:00Z' } })
captureScreenState('membership-expired', { path, options: { ...options, membership: 'expired' } })
captureScreenState('membership-card-active', { path: '/me', options: { ...options, membership: 'active' } })

captureScreenState('membership-purchasing', {
  path,
  options: { ...options, billingDelayMs: 600_000 },
  async prepare(page) {
    await getText(page, '$19.99').waitFor()
    await page.evaluate('window.fakes.billing.setOutcome("delayed")')
    await pressSubscribe(page)
  },
})
