import { getButton, getField } from '../support/preview'
import { captureScreenState } from '../support/screenshots'

const options = { historyDayCount: 90 }

captureScreenState('calendar', { path: '/calendar', options })
captureScreenState('calendar-empty', { path: '/calendar', options: { historyDayCount: 0 } })
captureScreenState('calendar-past-month', {
  path: '/calendar',
  options: { ...options, region: 'DE' },
  prepare: page => getButton(page, 'Previous month').click(),
})
captureScreenState('calendar-month-picker', {
  path: '/calendar',
  options: { ...options, now: '2026-09-15T12:00:00Z' },
  prepare: page => getButton(page, /choose a month/).click(),
})

captureScreenState('message-new', { path: '/message', options: { historyDayCount: 0 } })
captureScreenState('message-edit', { path: '/message?date=2027-01-06', options: { ...options, historyProfile: 'heavy' } })
captureScreenState('message-too-long', {
  path: '/message',
  options,
  prepare: page => getField(page, 'Message').fill('A long walk by the river. '.repeat(40)),
})
captureScreenState('message-future', { path: '/message?date=2027-01-12', options })
captureScreenState('message-card', {
  path: '/',
  options: { historyDayCount: 0 },
  async prepare(page) {
    await getButton(page, 'How did today go?').click()
    await getField(page, 'Message').fill('Long run by the river. Legs are tired, but I drank enough.')
    await getButton(page, 'Save').click()
    await getButton(page, /^Message, /).evaluate(card => card.scrollIntoView({ block: 'center' }))
  },
})
