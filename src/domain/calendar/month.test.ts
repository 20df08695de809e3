import { addMonths, listMonthsOfYear, listWeeks } from './month'

describe('addMonths', () => {
  it.each([
    ['2027-01', -1, '2026-12'],
    ['2026-12', 1, '2027-01'],
    ['2027-03', -120, '2017-03'],
  ])('returns, for %s plus %i, %s', (month, monthCount, expected) => {
    expect(addMonths(month, monthCount)).toBe(expected)
  })
})

describe('listMonthsOfYear', () => {
  it('lists January to December', () => {
    expect(listMonthsOfYear(2026).join(' ')).toBe('2026-01 2026-02 2026-03 2026-04 2026-05 2026-06 2026-07 2026-08 2026-09 2026-10 2026-11 2026-12')
  })
})

describe('listWeeks', () => {
  it('starts each row on Sunday when firstWeekday is 0', () => {
    expect(listWeeks('2027-01', 0).map(week => week[0])).toEqual(['2026-12-27', '2027-01-03', '2027-01-10', '2027-01-17', '2027-01-24', '2027-01-31'])
  })

  it('has 4 rows for a 28-day month that starts on firstWeekday', () => {
    expect(listWeeks('2027-02', 1).map(week => week[0])).toEqual(['2027-02-01', '2027-02-08', '2027-02-15', '2027-02-22'])
  })
})
