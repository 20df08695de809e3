import { captureScreenState } from '../support/screenshots'

captureScreenState('today', { path: '/', options: { historyDayCount: 90 } })
