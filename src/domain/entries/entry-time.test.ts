import { createEntryTimeSchema, createTimeSelection, resolveEntryTime } from './entry-time'

const now = { timestamp: '2027-01-11T15:10:42.000-05:00', timeZone: 'America/New_York' }
const tokyoEntry = { at: '2027-01-10T08:15:27.000+09:00', localDate: '2027-01-10' }

it('uses the exact current time for an untouched selection', () => {
  expect(resolveEntryTime(createTimeSelection(), now)).toEqual({ at: '2027-01-11T15:10:42.000-05:00', localDate: '2027-01-11' })
})

it('uses the current time of day and that date\'s UTC offset for a past date', () => {
  expect(resolveEntryTime(createTimeSelection(undefined, '2026-07-01'), now).at).toBe('2026-07-01T15:10:00.000-04:00')
})

it('leaves the time of an entry from another zone unchanged', () => {
  expect(resolveEntryTime(createTimeSelection(tokyoEntry), now, tokyoEntry)).toEqual(tokyoEntry)
})

it('keeps the stored UTC offset when only the time of day changes', () => {
  expect(resolveEntryTime({ localDate: '2027-01-10', time: '09:00' }, now, tokyoEntry).at).toBe('2027-01-10T09:00:00.000+09:00')
})

it('recomputes localDate when the date changes', () => {
  expect(resolveEntryTime({ localDate: '2027-01-08', time: '08:15' }, now, tokyoEntry).localDate).toBe('2027-01-08')
})

it('rejects a future time', () => {
  const result = createEntryTimeSchema(() => now).safeParse({ localDate: '2027-01-11', time: '15:11' })

  expect(result.error.issues[0].message).toBe('Choose a time that has already passed')
})

it('accepts the untouched time of an entry that is later than the clock', () => {
  const laterEntry = { at: '2027-01-12T09:00:00.000-05:00', localDate: '2027-01-12' }

  expect(createEntryTimeSchema(() => now, laterEntry).parse(createTimeSelection(laterEntry))).toEqual(laterEntry)
})
