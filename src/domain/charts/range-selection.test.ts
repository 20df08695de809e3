import type { RangeSelection } from './range-selection'
import { changeRangeKind, getRangeError, isRangeLocked, resolveRange, stepSelection } from './range-selection'

const TODAY = '2027-01-11'

function createCustomSelection(startDate: string, endDate: string): RangeSelection {
  return { kind: 'custom', range: { startDate, endDate } }
}

it.each([
  ['week', '2027-01-05'],
  ['month', '2026-12-13'],
  ['year', '2026-01-12'],
] as const)('resolves the current %s to the dates from %s to today', (kind, startDate) => {
  expect(resolveRange({ kind, periodOffset: 0 }, TODAY)).toEqual({ startDate, endDate: TODAY })
})

it('locks only the year and custom ranges without membership', () => {
  expect((['week', 'month', 'year', 'custom'] as const).filter(kind => isRangeLocked(kind, false))).toEqual(['year', 'custom'])
})

it('starts a custom range at the dates that are shown', () => {
  expect(changeRangeKind({ kind: 'week', periodOffset: -1 }, 'custom', TODAY)).toEqual(createCustomSelection('2026-12-29', '2027-01-04'))
})

describe('stepSelection', () => {
  it('has no period after the current one', () => {
    expect(stepSelection({ kind: 'week', periodOffset: 0 }, 1, TODAY)).toBeNull()
  })

  it('moves a custom range back by its own length', () => {
    expect(stepSelection(createCustomSelection('2027-01-01', '2027-01-03'), -1, TODAY)).toEqual(createCustomSelection('2026-12-29', '2026-12-31'))
  })

  it('stops a custom range at today', () => {
    expect(stepSelection(createCustomSelection('2027-01-01', '2027-01-10'), 1, TODAY)).toEqual(createCustomSelection('2027-01-02', '2027-01-11'))
  })

  it('has no period before 1970', () => {
    expect(stepSelection(createCustomSelection('1970-01-01', '1970-01-10'), -1, TODAY)).toBeNull()
  })
})

it.each([
  ['2027-01-08', '2027-01-02', 'End can’t be before start'],
  ['2027-01-08', '2027-01-12', 'Choose an end no later than today'],
  ['0002-01-08', '2027-01-11', 'Choose a start in 1970 or later'],
  ['2027-01-11', '2027-01-11', null],
])('validates the custom range from %s to %s', (startDate, endDate, expectedError) => {
  expect(getRangeError(createCustomSelection(startDate, endDate), TODAY)).toBe(expectedError)
})
