import type { StoreKitModule, StoreKitTransaction } from './storekit-billing'
import { createStoreKitBilling } from './storekit-billing'

const YEARLY = 'brimwell.membership.yearly'
const MONTHLY = 'brimwell.membership.monthly'

function createTransaction(fields: Partial<StoreKitTransaction> = {}): StoreKitTransaction {
  return { productId: YEARLY, purchasedAtMs: Date.parse('2026-06-01'), expiresAtMs: Date.parse('2027-06-01'), revokedAtMs: null, ...fields }
}

const OVERDUE = createTransaction({ expiresAtMs: Date.parse('2027-01-05') })

function rejectWithCode(code: string) {
  return () => Promise.reject(Object.assign(new Error('native error'), { code }))
}

function createBilling(overrides: Partial<StoreKitModule> = {}, { isOnline = true } = {}) {
  const storeKit: StoreKitModule = {
    getProducts: async () => [{ productId: MONTHLY, displayPrice: '2,99 €' }, { productId: YEARLY, displayPrice: '19,99 €' }],
    purchase: async () => 'verified',
    getCurrentEntitlements: async () => [],
    getLatestTransactions: async () => [],
    getGracePeriodExpirationMs: async () => null,
    sync: async () => {},
    addListener: () => ({ remove() {} }),
    ...overrides,
  }
  return createStoreKitBilling({ storeKit, isOnline: async () => isOnline, getEpochMs: () => Date.parse('2027-01-11') })
}

beforeEach(() => {
  jest.useFakeTimers()
})

describe('getPlans', () => {
  it('returns the display prices, yearly first', async () => {
    await expect(createBilling().getPlans()).resolves.toEqual([
      { id: YEARLY, period: 'yearly', localizedPrice: '19,99 €' },
      { id: MONTHLY, period: 'monthly', localizedPrice: '2,99 €' },
    ])
  })

  it('omits a product that the store does not sell', async () => {
    const billing = createBilling({ getProducts: async () => [{ productId: MONTHLY, displayPrice: '2,99 €' }] })

    await expect(billing.getPlans()).resolves.toMatchObject([{ period: 'monthly' }])
  })

  it('rejects when the store sells neither product', async () => {
    await expect(createBilling({ getProducts: async () => [] }).getPlans()).rejects.toMatchObject({ code: 'unreachable' })
  })

  it('rejects as unreachable after 20 seconds without an answer', async () => {
    const result = createBilling({ getProducts: () => new Promise(() => {}) }).getPlans().catch(error => error.code)
    await jest.advanceTimersByTimeAsync(20_000)

    expect(await result).toBe('unreachable')
  })
})

describe('purchase', () => {
  it.each([['verified', 'purchased'], ['userCancelled', 'cancelled'], ['pending', 'pending']] as const)('maps %s to %s', async (result, outcome) => {
    await expect(createBilling({ purchase: async () => result }).purchase(YEARLY)).resolves.toBe(outcome)
  })

  it.each(['unverified', 'unknownProduct', 'unknownResult'] as const)('rejects %s as refused', async (result) => {
    await expect(createBilling({ purchase: async () => result }).purchase(YEARLY)).rejects.toMatchObject({ code: 'refused' })
  })

  it.each([['ERR_NETWORK', 'unreachable'], ['ERR_USER_CANCELLED', 'cancelled'], ['ERR_UNEXPECTED', 'refused']])('maps the error %s to %s', async (nativeCode, code) => {
    await expect(createBilling({ purchase: rejectWithCode(nativeCode) }).purchase(YEARLY)).rejects.toMatchObject({ code })
  })

  it('waits for the user without a timeout', async () => {
    const outcome = createBilling({ purchase: () => new Promise(resolve => setTimeout(resolve, 600_000, 'verified')) }).purchase(YEARLY)
    await jest.advanceTimersByTimeAsync(600_000)

    expect(await outcome).toBe('purchased')
  })
})

describe('getEntitlement', () => {
  it('is active offline before the expiry of a current entitlement', async () => {
    const billing = createBilling({ getCurrentEntitlements: async () => [createTransaction()] }, { isOnline: false })

    await expect(billing.getEntitlement()).resolves.toEqual({ status: 'active', plan: 'yearly', expiresAt: '2027-06-01T00:00:00.000Z' })
  })

  it('is active until the end of a billing grace period', async () => {
    const billing = createBilling({ getCurrentEntitlements: async () => [OVERDUE], getGracePeriodExpirationMs: async () => Date.parse('2027-01-21') })

    await expect(billing.getEntitlement()).resolves.toMatchObject({ status: 'active', expiresAt: '2027-01-21T00:00:00.000Z' })
  })

  it('is active until now for an overdue current entitlement without a grace date', async () => {
    const billing = createBilling({ getCurrentEntitlements: async () => [OVERDUE] })

    await expect(billing.getEntitlement()).resolves.toMatchObject({ status: 'active', expiresAt: '2027-01-11T00:00:00.000Z' })
  })

  it('does not extend an overdue entitlement offline', async () => {
    const billing = createBilling({ getCurrentEntitlements: async () => [OVERDUE] }, { isOnline: false })

    await expect(billing.getEntitlement()).rejects.toMatchObject({ code: 'unreachable' })
  })

  it('is expired when only a past transaction exists', async () => {
    const billing = createBilling({ getLatestTransactions: async () => [OVERDUE] })

    await expect(billing.getEntitlement()).resolves.toEqual({ status: 'expired', plan: 'yearly', expiresAt: '2027-01-05T00:00:00.000Z' })
  })

  it('is expired offline after a refund', async () => {
    const billing = createBilling({ getLatestTransactions: async () => [createTransaction({ revokedAtMs: Date.parse('2027-01-10') })] }, { isOnline: false })

    await expect(billing.getEntitlement()).resolves.toMatchObject({ status: 'expired', expiresAt: '2027-01-10T00:00:00.000Z' })
  })

  it('ignores a refund that precedes a newer transaction', async () => {
    const transactions = [createTransaction({ revokedAtMs: Date.parse('2026-06-02') }), createTransaction({ productId: MONTHLY, purchasedAtMs: Date.parse('2026-12-05') })]
    const billing = createBilling({ getLatestTransactions: async () => transactions }, { isOnline: false })

    await expect(billing.getEntitlement()).rejects.toMatchObject({ code: 'unreachable' })
  })

  it('is none without a transaction of a membership product', async () => {
    const billing = createBilling({ getCurrentEntitlements: async () => [createTransaction({ productId: 'other.product' })] })

    await expect(billing.getEntitlement()).resolves.toEqual({ status: 'none', plan: null, expiresAt: null })
  })

  it('does not report a lapse when the product request fails', async () => {
    const billing = createBilling({ getLatestTransactions: async () => [OVERDUE], getProducts: rejectWithCode('ERR_NETWORK') })

    await expect(billing.getEntitlement()).rejects.toMatchObject({ code: 'unreachable' })
  })

  it('never calls sync, which asks for a password', async () => {
    const sync = jest.fn()
    await createBilling({ sync }).getEntitlement()

    expect(sync).not.toHaveBeenCalled()
  })
})

describe('restore', () => {
  it('returns the entitlement that sync delivers', async () => {
    const entitlements: StoreKitTransaction[] = []
    const billing = createBilling({ sync: async () => void entitlements.push(createTransaction()), getCurrentEntitlements: async () => entitlements })

    await expect(billing.restore()).resolves.toMatchObject({ status: 'active' })
  })

  it('rejects as cancelled when the user dismisses the sign-in dialog', async () => {
    await expect(createBilling({ sync: rejectWithCode('ERR_USER_CANCELLED') }).restore()).rejects.toMatchObject({ code: 'cancelled' })
  })
})
