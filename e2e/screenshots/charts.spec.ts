import type { Page } from '@playwright/test'
import { getButton, getField } from '../support/preview'
import { captureScreenState } from '../support/screenshots'

const HISTORY = { historyDayCount: 90 }
const MEMBER_HISTORY = { historyDayCount: 500, membership: 'active' }

async function showRange(page: Page, rangeLabel: string) {
  await getButton(page, rangeLabel).click()
}

async function selectPoint(page: Page, rangeLabel: string) {
  await showRange(page, rangeLabel)
  await page.getByRole('slider').click({ position: { x: 180, y: 100 } })
}

async function enterCustomRange(page: Page, startDate: string, endDate: string) {
  await showRange(page, 'Custom')
  await getField(page, 'Start date picker').fill(startDate)
  await getField(page, 'End date picker').fill(endDate)
}

for (const [metric, name] of Object.entries({ water: 'water', weight: 'weight', heartRate: 'heart-rate', food: 'food' })) {
  const path = `/charts?metric=${metric}`
  captureScreenState(`chart-${name}`, { path, options: HISTORY })
  captureScreenState(`chart-${name}-selected`, { path, options: HISTORY, prepare: page => selectPoint(page, '30 days') })
  captureScreenState(`chart-${name}-year`, { path, options: MEMBER_HISTORY, prepare: page => showRange(page, '1 year') })
}

captureScreenState('chart-empty', { path: '/charts', options: { historyDayCount: 0 } })
captureScreenState('chart-one-point', { path: '/charts?metric=weight', options: { historyDayCount: 1, historyProfile: 'heavy' } })
captureScreenState('chart-ounces', { path: '/charts', options: { ...MEMBER_HISTORY, volumeUnit: 'flOz', historyProfile: 'longNames' }, prepare: page => selectPoint(page, '1 year') })
captureScreenState('chart-distant-goal', {
  path: '/charts?metric=weight',
  options: { ...MEMBER_HISTORY, weightUnit: 'lb' },
  prepare: page => enterCustomRange(page, '2026-03-01', '2026-03-20'),
})
captureScreenState('chart-ten-years', {
  path: '/charts?metric=heartRate',
  options: { ...MEMBER_HISTORY, historyDayCount: 3650 },
  async prepare(page) {
    await enterCustomRange(page, '2017-01-14', '2027-01-11')
    await page.getByText('Averaged by month').waitFor()
  },
})
captureScreenState('chart-reversed-range', { path: '/charts', options: MEMBER_HISTORY, prepare: page => enterCustomRange(page, '2027-01-08', '2027-01-02') })
captureScreenState('chart-locked', {
  path: '/charts',
  options: HISTORY,
  async prepare(page) {
    await showRange(page, '1 year')
    await getButton(page, 'Close').click()
  },
})
captureScreenState('chart-day', { path: '/day/2027-01-10', options: HISTORY, prepare: page => page.getByRole('slider').click() })
