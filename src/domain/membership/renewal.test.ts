import { estimateNextRenewal } from './renewal'

it.each([
  { purchasedAt: '2027-01-11T12:00Z', period: 'monthly', now: '2027-01-11T12:00Z', expectedDate: '2027-02-11' },
  { purchasedAt: '2026-01-11T12:00Z', period: 'monthly', now: '2027-01-11T12:00Z', expectedDate: '2027-02-11' },
  { purchasedAt: '2026-12-31T12:00Z', period: 'monthly', now: '2027-02-01T12:00Z', expectedDate: '2027-02-28' },
  { purchasedAt: '2026-12-31T12:00Z', period: 'monthly', now: '2027-03-01T12:00Z', expectedDate: '2027-03-31' },
  { purchasedAt: '2024-06-15T12:00Z', period: 'yearly', now: '2027-01-11T12:00Z', expectedDate: '2027-06-15' },
] as const)('returns $expectedDate at $now for a $period plan bought at $purchasedAt', ({ purchasedAt, period, now, expectedDate }) => {
  expect(estimateNextRenewal(Date.parse(purchasedAt), period, Date.parse(now)).slice(0, 10)).toBe(expectedDate)
})
