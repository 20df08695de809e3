import fc from 'fast-check'
import { addDays, listDatesInRange } from './local-date'
import { createTimestamp, createTimestampAt, getLocalDate, getWallClock } from './timestamp'

const timeZoneArbitrary = fc.constantFrom('America/New_York', 'America/Santiago', 'America/St_Johns', 'Europe/London', 'Asia/Kolkata', 'Australia/Lord_Howe', 'Pacific/Kiritimati', '+05:45')
const epochMsArbitrary = fc.integer({ min: Date.parse('2020-01-01'), max: Date.parse('2035-01-01') })

it('writes the wall-clock time and the UTC offset', () => {
  expect(createTimestamp(Date.parse('2027-01-11T20:10:00Z'), 'Asia/Kolkata')).toBe('2027-01-12T01:40:00.000+05:30')
})

it('distinguishes the two occurrences of a repeated hour', () => {
  const timestamps = ['2027-11-07T05:30:00Z', '2027-11-07T06:30:00Z'].map(instant => createTimestamp(Date.parse(instant), 'America/New_York'))

  expect(timestamps).toEqual(['2027-11-07T01:30:00.000-04:00', '2027-11-07T01:30:00.000-05:00'])
})

it('denotes the given instant in every time zone', () => {
  fc.assert(fc.property(epochMsArbitrary, timeZoneArbitrary, (epochMs, timeZone) => {
    expect(Date.parse(createTimestamp(epochMs, timeZone))).toBe(epochMs)
  }), { seed: 1, numRuns: 300 })
})

it('keeps the date of a time that a daylight-saving change at midnight skips', () => {
  const wallClock = { localDate: '2027-09-05', time: '00:30' }

  expect(getWallClock(createTimestampAt(wallClock, 'America/Santiago'))).toEqual(wallClock)
})

it('visits each date once during a year of hourly readings with daylight-saving changes', () => {
  const startMs = Date.parse('2027-01-01T00:00:00-03:00')
  const dates = Array.from({ length: 365 * 24 }, (_, hour) => getLocalDate(createTimestamp(startMs + hour * 3_600_000, 'America/Santiago')))

  expect(dates.filter((date, index) => date !== dates[index - 1])).toEqual(listDatesInRange('2027-01-01', '2027-12-31'))
})

it('adds days across a leap day', () => {
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01')
})
