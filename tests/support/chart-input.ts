import type { Chart, PeriodChart, PeriodChartInput } from '@/domain/charts/chart'
import type { Entry } from '@/domain/entries/entry-tables'
import type { Settings } from '@/domain/settings/settings'
import { readDaySummaries } from '@/domain/charts/day-summaries'
import { createFormatter } from '@/domain/format/formatter'
import { DEFAULT_SETTINGS } from '@/domain/settings/settings'
import { createFakeClock } from '../../dev/clock.fake'
import { createHistory } from './entry-factories'

export function createUsFormatter(settings: Settings = DEFAULT_SETTINGS) {
  return createFormatter({ ...settings, preferences: createFakeClock().getRegionalPreferences(), today: '2027-01-11' })
}

/** The range defaults to the 7 days that end on 2027-01-11. */
export function createChartInput(entries: Entry[], options: Partial<Settings> & { startDate?: string, endDate?: string } = {}): PeriodChartInput {
  const { startDate = '2027-01-05', endDate = '2027-01-11', ...changedSettings } = options
  const range = { startDate, endDate }
  const settings = { ...DEFAULT_SETTINGS, ...changedSettings }
  return { range, days: readDaySummaries(createHistory(entries), range), settings, firstWeekday: 0, formatter: createUsFormatter(settings) }
}

export function listPointValues(chart: Chart | null) {
  return chart?.points.map(point => point.value)
}

export function getFigureTexts(chart: PeriodChart | null) {
  return Object.fromEntries(chart?.figures.map(({ label, quantity }) => [label, quantity?.text ?? null]) ?? [])
}
