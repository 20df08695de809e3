import { createFakeClock } from '../../../dev/clock.fake'
import { createFormatter } from './formatter'

function createTestFormatter({ region = 'US', volumeUnit = 'ml' } = {}) {
  return createFormatter({ preferences: createFakeClock({ region }).getRegionalPreferences(), volumeUnit, weightUnit: 'kg', today: '2027-01-11' })
}

it('uses the device\'s number separators', () => {
  expect(createTestFormatter({ region: 'DE' }).formatNumber(12345.67, { maxFractionDigits: 1 })).toBe('12.345,7')
})

it('omits the sign of a negative number that rounds to zero', () => {
  expect(createTestFormatter().formatNumber(-0.01, { minFractionDigits: 1 })).toBe('0.0')
})

it('shows an entry with one decimal of an ounce', () => {
  expect(createTestFormatter({ volumeUnit: 'flOz' }).formatVolume(250).text).toBe('8.5 fl oz')
})

it('shows a total in whole ounces', () => {
  expect(createTestFormatter({ volumeUnit: 'flOz' }).formatTotalVolume(1892).text).toBe('64 fl oz')
})

it('shows a whole weight with one decimal', () => {
  expect(createTestFormatter().formatWeight(70).text).toBe('70.0 kg')
})

it.each([['US', /^3:10\sPM$/], ['DE', /^15:10$/]])('follows the clock format of region %s', (region, expected) => {
  expect(createTestFormatter({ region }).formatTime('15:10')).toMatch(expected)
})

it.each([['2027-01-11', 'Today'], ['2027-01-10', 'Yesterday'], ['2027-01-12', 'Jan 12'], ['2026-12-31', 'Dec 31, 2026']])('calls %s "%s"', (localDate, expected) => {
  expect(createTestFormatter().formatRelativeDate(localDate)).toBe(expected)
})
