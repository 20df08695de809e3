import type { DateRange } from '@/domain/charts/date-range'
import type { RangeSelection } from '@/domain/charts/range-selection'
import fc from 'fast-check'
import { groupIntoBuckets } from '@/domain/charts/buckets'
import { isLongRange, readDaySummaries, scanDaySummaries } from '@/domain/charts/day-summaries'
import { createFoodChart } from '@/domain/charts/food-chart'
import { resolveRange, stepSelection } from '@/domain/charts/range-selection'
import { createWaterChart } from '@/domain/charts/water-chart'
import { sumBy } from '@/domain/numbers/arithmetic'
import { addDays, listDatesInRange } from '@/domain/time/local-date'
import { createTimestamp, getLocalDate } from '@/domain/time/timestamp'
import { createChartInput, getFigureTexts } from './support/chart-input'
import { createDrink, createFood, createHistory } from './support/entry-factories'
import { createTestStores } from './support/test-services'

const DAY_MS = 86_400_000
const PARAMETERS = { seed: 20270111, numRuns: 60 }

/** Zones with daylight saving at midnight, half-hour shifts, a skipped date and the extreme offsets. */
const timeZoneArbitrary = fc.constantFrom('America/New_York', 'America/Santiago', 'Australia/Lord_Howe', 'Asia/Kathmandu', 'Pacific/Apia', 'Pacific/Kiritimati', 'Pacific/Pago_Pago')
const epochMsArbitrary = fc.integer({ min: Date.UTC(2010, 0), max: Date.UTC(2040, 0) })
const dayCountArbitrary = fc.oneof(fc.integer({ min: 1, max: 62 }), fc.integer({ min: 63, max: 400 }), fc.integer({ min: 401, max: 4500 }))

/** Lists dates with the platform's calendar, independently of the date functions under test. */
function listDatesEndingOn(endDate: string, dayCount: number) {
  const [year, month, day] = endDate.split('-').map(Number)
  return Array.from({ length: dayCount }, (_, index) => new Date(Date.UTC(year, month - 1, day - dayCount + 1 + index)).toISOString().slice(0, 10))
}

function createRange(endDate: string, dayCount: number): DateRange {
  return { startDate: addDays(endDate, 1 - dayCount), endDate }
}

it.each([['week', 7], ['month', 30], ['year', 365]] as const)('has each date exactly once over three successive %s periods, in any time zone', (kind, dayCount) => {
  fc.assert(fc.property(epochMsArbitrary, timeZoneArbitrary, (epochMs, timeZone) => {
    const { today } = createTestStores({ now: new Date(epochMs).toISOString(), timeZone }).stores.clock.getState()
    const current: RangeSelection = { kind, periodOffset: 0 }
    const previous = stepSelection(current, -1, today)!
    const selections = [stepSelection(previous, -1, today)!, previous, current]

    const days = selections.flatMap(selection => readDaySummaries(createHistory([]), resolveRange(selection, today)))

    expect(days.map(day => day.localDate)).toEqual(listDatesEndingOn(new Intl.DateTimeFormat('en-CA', { timeZone }).format(epochMs), 3 * dayCount))
  }), PARAMETERS)
})

it('covers each date of a range by exactly one bucket', () => {
  fc.assert(fc.property(epochMsArbitrary, dayCountArbitrary, fc.integer({ min: 0, max: 6 }), (epochMs, dayCount, firstWeekday) => {
    const endDate = new Date(epochMs).toISOString().slice(0, 10)
    const localDates = listDatesEndingOn(endDate, dayCount)

    const buckets = groupIntoBuckets(localDates.map(localDate => ({ localDate })), createRange(endDate, dayCount), firstWeekday)

    expect(buckets.flatMap(({ range }) => listDatesInRange(range.startDate, range.endDate))).toEqual(localDates)
  }), PARAMETERS)
})

describe('chart totals', () => {
  interface Scenario {
    epochMs: number
    dayCount: number
    logs: Array<{ ageRatio: number, timeZone: string, amount: number }>
  }

  const scenarioArbitrary = fc.record<Scenario>({
    epochMs: epochMsArbitrary,
    dayCount: dayCountArbitrary,
    // An ageRatio outside [0, 1] puts the entry outside the range.
    logs: fc.array(fc.record({ ageRatio: fc.integer({ min: -100, max: 1100 }).map(value => value / 1000), timeZone: timeZoneArbitrary, amount: fc.integer({ min: 1, max: 3000 }) }), { maxLength: 60, size: 'max' }),
  })

  /** Stores each log as a drink of that many ml and a food of that many kcal, and reads the range as the Charts tab does. */
  async function storeScenario({ epochMs, dayCount, logs }: Scenario) {
    const range = createRange(new Date(epochMs).toISOString().slice(0, 10), dayCount)
    const rows = logs.map(({ ageRatio, timeZone, amount }) => {
      const at = createTimestamp(Math.round(epochMs - ageRatio * dayCount * DAY_MS), timeZone)
      return { at, localDate: getLocalDate(at), amount }
    })
    const { entries } = createTestStores().stores
    entries.getState().applyChange({ added: rows.flatMap(({ amount, ...time }) => [createDrink({ ...time, volumeMl: amount }), createFood({ ...time, kcal: amount })]) })
    const { history } = entries.getState()
    const days = isLongRange(range) ? await scanDaySummaries(history, range, () => false) : readDaySummaries(history, range)
    const filterRows = ({ startDate, endDate }: DateRange) => rows.filter(row => row.localDate >= startDate && row.localDate <= endDate)
    return { input: { ...createChartInput([]), range, days: days! }, filterRows }
  }

  it.each([['water', createWaterChart], ['food', createFoodChart]])('equal the sum of the entries over the bars of the %s chart', async (_metric, createChart) => {
    await fc.assert(fc.asyncProperty(scenarioArbitrary, async (scenario) => {
      const { input, filterRows } = await storeScenario(scenario)
      const countLoggedDays = (range: DateRange) => new Set(filterRows(range).map(row => row.localDate)).size

      const barTotal = sumBy(createChart(input)?.points ?? [], point => point.value * countLoggedDays(point.range!))

      expect(barTotal).toBeCloseTo(sumBy(filterRows(input.range), row => row.amount), 6)
    }), PARAMETERS)
  })

  it('equal the sum of the entries in the Total figure', async () => {
    await fc.assert(fc.asyncProperty(scenarioArbitrary, async (scenario) => {
      const { input, filterRows } = await storeScenario(scenario)
      const expectedKcal = sumBy(filterRows(input.range), row => row.amount)
      fc.pre(expectedKcal > 0)

      expect(getFigureTexts(createFoodChart(input)).Total).toBe(`${expectedKcal.toLocaleString('en-US')} kcal`)
    }), PARAMETERS)
  })
})
