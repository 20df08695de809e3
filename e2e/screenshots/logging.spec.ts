import { getButton, getField, openPreview, openTab } from '../support/preview'
import { captureScreenState } from '../support/screenshots'

const empty = { historyDayCount: 0 }
const typical = { historyDayCount: 90 }
const longNames = { historyDayCount: 1100, historyProfile: 'longNames', volumeUnit: 'flOz', weightUnit: 'lb' }

captureScreenState('welcome', { path: '/' })
captureScreenState('welcome-setup', { path: '/welcome/setup' })
captureScreenState('today', { path: '/', options: typical })
captureScreenState('today-empty', { path: '/', options: empty })
captureScreenState('today-long-names', { path: '/', options: longNames })
captureScreenState('today-first-drink', { path: '/', options: empty, prepare: page => getButton(page, 'Log Water, 500 ml').click() })
captureScreenState('today-target-reached', { path: '/', options: typical, prepare: page => getButton(page, 'Log Water, 500 ml').click({ clickCount: 4, delay: 80 }) })
captureScreenState('today-entries', { path: '/', options: longNames, prepare: page => getButton(page, /^Weight, .* lb, 7:15/).scrollIntoViewIfNeeded() })
captureScreenState('day', { path: '/day/2027-01-10', options: typical })
captureScreenState('day-empty', { path: '/day/2027-01-10', options: empty })
captureScreenState('drink', { path: '/drink', options: typical })
captureScreenState('drink-empty', { path: '/drink', options: empty })
captureScreenState('drink-long-names', { path: '/drink', options: longNames })
captureScreenState('drink-edit', { path: '/', options: typical, prepare: page => getButton(page, /^\w+, \d+ ml, /).first().click() })
captureScreenState('drink-invalid', { path: '/drink', options: empty, async prepare(page) {
  await getField(page, 'Amount in ml').fill('2.5')
  await getField(page, 'Time picker').fill('23:00')
  await getButton(page, 'Save').click()
} })
captureScreenState('drink-discard', { path: '/drink', options: empty, async prepare(page) {
  await getField(page, 'Note').fill('With lemon')
  await getButton(page, 'Close').click()
} })
captureScreenState('food', { path: '/food', options: typical })
captureScreenState('food-empty', { path: '/food', options: empty })
captureScreenState('food-long-names', { path: '/food', options: longNames })
captureScreenState('categories', { path: '/me/categories', options: typical })
captureScreenState('categories-empty', { path: '/me/categories', options: empty })
captureScreenState('categories-long-names', { path: '/me/categories', options: longNames })
captureScreenState('category-drink', { path: '/category?kind=drink', options: empty, prepare: page => getButton(page, 'Use suggestion Tea').click() })
captureScreenState('category-food-limit', { path: '/category?kind=food', options: typical })
captureScreenState('me', { path: '/me', options: typical })
captureScreenState('me-empty', { path: '/me', options: empty })
captureScreenState('units', { path: '/units', options: longNames })
captureScreenState('privacy', { path: '/privacy', options: empty })
captureScreenState('day-damaged', { path: '/', options: typical, async prepare(page) {
  await page.evaluate('fakes.openKeyValueStore("data-a").set("day/2026-11-30", "{")')
  await openTab(page, 'Calendar')
  await getButton(page, 'Previous month').click({ clickCount: 2, delay: 400 })
  await getButton(page, /^Monday, November 30/).click()
} })
captureScreenState('crash', { path: '/', async prepare(page) {
  await page.evaluate('localStorage.setItem("data-a:schemaVersion", "2")')
  await openPreview(page, '/')
} })
