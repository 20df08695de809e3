import { act, screen } from 'expo-router/testing-library'
import { State } from 'react-native-gesture-handler'
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils'
import * as daySummaries from '@/domain/charts/day-summaries'
import * as waterChart from '@/domain/charts/water-chart'
import { getChart, layOutChart, selectLatestPoint } from '../support/chart-actions'
import { advanceTime, navigateTo, renderApp, resumeApp } from '../support/render-app'
import { enterText, pressButton, selectSegment } from '../support/user-actions'

const MEMBER_OPTIONS = { historyDayCount: 30, membership: 'active', initialUrl: '/charts' } as const

/** Observes the real functions. Returns the function that counts their calls since. */
function observeChartWork() {
  const spies = [jest.spyOn(daySummaries, 'readDaySummaries'), jest.spyOn(waterChart, 'createWaterChart'), jest.spyOn(waterChart, 'listDrinkBreakdown')]
  return () => spies.map(spy => spy.mock.calls.length)
}

async function dragOverChart(xValues: number[]) {
  await layOutChart()
  act(() => fireGestureHandler(getByGestureTestId('chart-drag'), [{ state: State.BEGAN }, { state: State.ACTIVE }, ...xValues.map(x => ({ x })), { state: State.END }]))
  await advanceTime()
}

afterEach(() => jest.restoreAllMocks())

it('offers the next step in a period without data', async () => {
  await renderApp({ initialUrl: '/charts?metric=weight' })
  expect(screen.getByRole('heading', { name: 'No data in this period' })).toBeOnTheScreen()

  await pressButton('Add a weight')

  expect(screen.getByRole('heading', { name: 'Add weight' })).toBeOnTheScreen()
})

it('shows water for an unknown metric parameter', async () => {
  await renderApp({ historyDayCount: 7, initialUrl: '/charts?metric=steps' })

  expect(getChart()).toHaveAccessibleName(/^Water chart/)
})

it('keeps an earlier period when the metric changes', async () => {
  await renderApp(MEMBER_OPTIONS)

  await pressButton('Previous period')
  await selectSegment('Chart', 'Food')

  expect(getChart()).toHaveAccessibleName(/^Food chart, Dec 29 – Jan 4/)
})

it('filters the heart rate by context', async () => {
  await renderApp({ historyDayCount: 7, initialUrl: '/charts?metric=heartRate' })

  await pressButton('Other')

  expect(screen.getByRole('heading', { name: 'No data in this period' })).toBeOnTheScreen()
})

it('opens Day detail for the selected day', async () => {
  await renderApp(MEMBER_OPTIONS)
  await pressButton('Previous period')

  await selectLatestPoint()
  await pressButton('Open day')

  expect(screen).toHavePathname('/day/2027-01-04')
})

it('zooms from a selected week to its days', async () => {
  await renderApp(MEMBER_OPTIONS)
  await pressButton('1 year')

  await selectLatestPoint()
  await pressButton('Zoom in')

  expect(getChart()).toHaveAccessibleName(/^Water chart, Jan 10 – Jan 11/)
})

describe('ranges for members', () => {
  it('continues to the chosen range after a purchase', async () => {
    await renderApp({ historyDayCount: 30, initialUrl: '/charts' })

    await pressButton('1 year')
    await pressButton(/^Subscribe for/)
    await pressButton('Not now')

    expect(getChart()).toHaveAccessibleName(/^Water chart, Jan 2026 – Jan 2027.*Averaged by week/)
  })

  it('locks the shown range when the membership lapses', async () => {
    const services = await renderApp(MEMBER_OPTIONS)
    await pressButton('1 year')

    services.billing.setMembership('expired')
    await resumeApp(services)

    expect(screen.queryByRole('adjustable')).toBeNull()
    expect(screen.getByRole('button', { name: 'See membership' })).toBeOnTheScreen()
  })

  it('shows an inline error for a reversed custom range', async () => {
    await renderApp(MEMBER_OPTIONS)
    await pressButton('Custom')

    await enterText('End date picker', '2027-01-02')

    expect(screen.getByRole('alert')).toHaveTextContent('End can’t be before start')
  })

  it('loads a custom range of 57 years', async () => {
    await renderApp({ ...MEMBER_OPTIONS, historyDayCount: 250 })
    await pressButton('Custom')

    await enterText('Start date picker', '1970-01-01')

    expect(screen.getByText('250 days logged · Averaged by year')).toBeOnTheScreen()
  })
})

describe('computation', () => {
  it('reads the day under a drag without recomputing the data', async () => {
    await renderApp(MEMBER_OPTIONS)
    const countCalls = observeChartWork()

    await dragOverChart([20, 60, 100])

    expect(getChart()).toHaveAccessibilityValue({ text: /^Thu, Jan 7/ })
    expect(countCalls()).toEqual([0, 0, 0])
  })

  it('does no chart work when drinks are logged while the tab is hidden', async () => {
    await renderApp(MEMBER_OPTIONS)
    await navigateTo('/')
    const countCalls = observeChartWork()

    await pressButton('Log Tea, 250 ml')
    await pressButton('Add drink')
    await pressButton('Save')

    expect(countCalls()).toEqual([0, 0, 0])
  })

  it('catches up once when the tab is shown again', async () => {
    await renderApp(MEMBER_OPTIONS)
    await navigateTo('/')
    await pressButton('Log Tea, 250 ml')
    const countCalls = observeChartWork()

    await navigateTo('/charts')

    expect(countCalls()).toEqual([1, 1, 1])
  })
})
