import { getGranularity, groupIntoBuckets } from './buckets'

function listBucketRanges(localDates: string[], startDate: string, firstWeekday = 0) {
  const buckets = groupIntoBuckets(localDates.map(localDate => ({ localDate })), { startDate, endDate: '2027-01-11' }, firstWeekday)
  return buckets.map(({ range }) => `${range.startDate}/${range.endDate}`)
}

it.each([
  ['2026-12-13', 'day'],
  ['2026-01-12', 'week'],
  ['2017-01-12', 'month'],
  ['1970-01-01', 'year'],
])('aggregates the range from %s to 2027-01-11 by %s', (startDate, expectedGranularity) => {
  expect(getGranularity({ startDate, endDate: '2027-01-11' })).toBe(expectedGranularity)
})

it.each([
  [0, '2026-06-07/2026-06-13'],
  [1, '2026-06-01/2026-06-07'],
])('starts a week on firstWeekday %d', (firstWeekday, expectedRange) => {
  expect(listBucketRanges(['2026-06-07'], '2026-01-12', firstWeekday)).toEqual([expectedRange])
})

it('clips the first and last bucket to the range and omits empty ones', () => {
  expect(listBucketRanges(['2026-01-13', '2027-01-10'], '2026-01-12')).toEqual(['2026-01-12/2026-01-17', '2027-01-10/2027-01-11'])
})

it('ends February of a leap year on the 29th', () => {
  expect(listBucketRanges(['2024-02-10'], '2020-01-01')).toEqual(['2024-02-01/2024-02-29'])
})
