import type { CalendarDay } from './calendar-month'
import type { Entry } from '@/domain/entries/entry-tables'
import { createFormatter } from '@/domain/format/formatter'
import { createFakeClock } from '../../../dev/clock.fake'
import { createDrink, createFood, createHistory, createMessage, createReading, createWeight } from '../../../tests/support/entry-factories'
import { describeCalendarDay } from './describe-day'

const formatter = createFormatter({ preferences: createFakeClock().getRegionalPreferences(), volumeUnit: 'ml', weightUnit: 'kg', today: '2027-01-11' })

function createCalendarDay(entries: Entry[], waterProgress = 0): CalendarDay {
  return { ...createHistory(entries).readDay('2027-01-11'), waterProgress }
}

it('names every kind of entry', () => {
  const day = createCalendarDay([createDrink({ volumeMl: 2000 }), createFood(), createWeight(), createReading(), createMessage()], 1)

  expect(describeCalendarDay(day, formatter)).toBe('water 2,000 ml, target met, food, weight, heart rate, message')
})

it('does not round a missed target up to 100%', () => {
  expect(describeCalendarDay(createCalendarDay([createDrink({ volumeMl: 1992 })], 0.996), formatter)).toBe('water 1,992 ml, 99% of target')
})

it('describes an empty day', () => {
  expect(describeCalendarDay(createCalendarDay([]), formatter)).toBe('nothing logged')
})

it('does not describe a damaged day as empty', () => {
  expect(describeCalendarDay({ ...createCalendarDay([]), isDamaged: true }, formatter)).toBe('couldn’t be read')
})
