import fc from 'fast-check'
import { DEFAULT_SETTINGS } from '@/domain/settings/settings'
import { createTimestamp, getLocalDate } from '@/domain/time/timestamp'
import { createDrink, createHistory, createMessage } from '../../../tests/support/entry-factories'
import { readCalendarMonth } from './calendar-month'
import { getMonth } from './month'

const PROPERTY_OPTIONS = { seed: 4, numRuns: 300 }
const EMPTY_HISTORY = createHistory([])

const instantArbitrary = fc.integer({ min: Date.UTC(1973, 0), max: Date.UTC(2100, 11) })
const timeZoneArbitrary = fc.constantFrom(...Intl.supportedValuesOf('timeZone'))
const firstWeekdayArbitrary = fc.integer({ min: 0, max: 6 })

describe('readCalendarMonth', () => {
  it('has each date of the current month exactly once, for any instant, time zone and firstWeekday', () => {
    fc.assert(fc.property(instantArbitrary, timeZoneArbitrary, firstWeekdayArbitrary, (epochMs, timeZone, firstWeekday) => {
      const [year, monthNumber] = new Intl.DateTimeFormat('sv-SE', { timeZone }).format(epochMs).split('-')
      const dayCount = new Date(Date.UTC(Number(year), Number(monthNumber), 0)).getUTCDate()
      const expectedDates = Array.from({ length: dayCount }, (_, index) => `${year}-${monthNumber}-${String(index + 1).padStart(2, '0')}`)

      const currentMonth = getMonth(getLocalDate(createTimestamp(epochMs, timeZone)))
      const { weeks } = readCalendarMonth(EMPTY_HISTORY, DEFAULT_SETTINGS, currentMonth, firstWeekday)

      expect(weeks.flat().flatMap(day => day?.localDate ?? [])).toEqual(expectedDates)
    }), PROPERTY_OPTIONS)
  })

  it('puts each date in the column of its weekday', () => {
    fc.assert(fc.property(instantArbitrary, firstWeekdayArbitrary, (epochMs, firstWeekday) => {
      const { weeks } = readCalendarMonth(EMPTY_HISTORY, DEFAULT_SETTINGS, getMonth(new Date(epochMs).toISOString()), firstWeekday)

      const misplacedDays = weeks.flatMap(week => week.filter((day, columnIndex) => day && new Date(day.localDate).getUTCDay() !== (firstWeekday + columnIndex) % 7))

      expect(misplacedDays).toEqual([])
    }), PROPERTY_OPTIONS)
  })

  it('measures each day against the target that applied on its date', () => {
    const history = createHistory([createDrink({ localDate: '2027-02-01', volumeMl: 1000 }), createDrink({ localDate: '2027-02-02', volumeMl: 1000 })])
    const targets = { waterTargetMl: 4000, previousWaterTargets: [{ untilDate: '2027-02-01', targetMl: 1000 }] }

    const [firstWeek] = readCalendarMonth(history, targets, '2027-02', 1).weeks

    expect(firstWeek?.map(day => day?.waterProgress)).toEqual([1, 0.25, 0, 0, 0, 0, 0])
  })

  it('lists only the messages of month, newest first', () => {
    const history = createHistory(['2026-12-31', '2027-01-01', '2027-01-31', '2027-02-01'].map(localDate => createMessage({ localDate })))

    const { messages } = readCalendarMonth(history, DEFAULT_SETTINGS, '2027-01', 0)

    expect(messages.map(message => message.localDate)).toEqual(['2027-01-31', '2027-01-01'])
  })
})
