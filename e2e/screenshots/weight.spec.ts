import { getButton, getField } from '../support/preview'
import { captureScreenState } from '../support/screenshots'

const HISTORY = { historyDayCount: 90 }
const NO_HISTORY = { historyDayCount: 0 }

captureScreenState('weight-add', { path: '/weight', options: HISTORY })
captureScreenState('weight-first', { path: '/weight', options: NO_HISTORY, prepare: page => getButton(page, 'Save').click() })
captureScreenState('weight-edit', {
  path: '/day/2027-01-10',
  options: { ...HISTORY, historyProfile: 'heavy', weightUnit: 'lb' },
  prepare: page => getButton(page, /^Weight, /).click(),
})
captureScreenState('weight-goal', { path: '/weight-goal', options: HISTORY, prepare: page => page.getByRole('switch').click() })
captureScreenState('weight-goal-first', { path: '/weight-goal', options: NO_HISTORY })
captureScreenState('weight-goal-reached', {
  path: '/weight',
  options: HISTORY,
  async prepare(page) {
    await getField(page, 'Weight in kg').fill('64.8')
    await getButton(page, 'Save').click()
    await getButton(page, 'Replace').click()
    await getButton(page, /Goal reached/).click()
  },
})
