import type { Entitlement } from './entitlement'
import { getMembershipStatus, isEntitlementActive, mergeEntitlement, NO_ENTITLEMENT } from './entitlement'

const NOW = '2027-01-11T15:10:00.000-05:00'
const ACTIVE: Entitlement = { status: 'active', plan: 'monthly', expiresAt: '2027-02-01T12:00:00.000Z', lastCheckedAt: '2027-01-01T12:00:00.000Z' }

describe.each([
  { now: '2027-02-01T06:59:59.999-05:00', status: 'active', isActive: true },
  { now: '2027-02-01T07:00:00.000-05:00', status: 'renewing', isActive: true },
  { now: '2027-02-04T07:00:00.000-05:00', status: 'renewing', isActive: true },
  { now: '2027-02-04T07:00:00.001-05:00', status: 'unconfirmed', isActive: false },
])('an entitlement that expires on 1 February at 12:00 UTC, at $now', ({ now, status, isActive }) => {
  it(`has status ${status}`, () => {
    expect(getMembershipStatus(ACTIVE, now)).toBe(status)
  })

  it(`is ${isActive ? 'active' : 'inactive'}`, () => {
    expect(isEntitlementActive(ACTIVE, now)).toBe(isActive)
  })
})

it('gives no grace to an entitlement that the store reported as expired', () => {
  expect(isEntitlementActive({ ...ACTIVE, status: 'expired' }, NOW)).toBe(false)
})

it('has status free without a cached entitlement', () => {
  expect(getMembershipStatus(null, NOW)).toBe('free')
})

it.each(['active', 'expired'] as const)('merges a report of none into a cached %s entitlement as expired', (status) => {
  expect(mergeEntitlement({ ...ACTIVE, status }, NO_ENTITLEMENT, NOW)).toEqual({ status: 'expired', plan: 'monthly', expiresAt: null, lastCheckedAt: NOW })
})

it('keeps a report of none for a user who was never a member', () => {
  expect(mergeEntitlement({ ...NO_ENTITLEMENT, lastCheckedAt: NOW }, NO_ENTITLEMENT, NOW).status).toBe('none')
})
