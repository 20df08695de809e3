import type { PlayBillingModule, PlayPurchase, PlayPurchasesResponse } from './play-billing-module'
import { createPlayBilling } from './play-billing'

const YEARLY = 'brimwell.membership.yearly'
const MONTHLY = 'brimwell.membership.monthly'

const PRODUCTS = [
  { productId: MONTHLY, offers: [{ offerId: null, offerToken: 'monthly-base', phasePrices: ['£2.99'] }] },
  {
    productId: YEARLY,
    offers: [{ offerId: 'trial', offerToken: 'yearly-trial', phasePrices: ['Free', '£9.99'] }, { offerId: null, offerToken: 'yearly-base', phasePrices: ['£19.99'] }],
  },
]

function createPurchase(fields: Partial<PlayPurchase> = {}): PlayPurchase {
  return { productId: YEARLY, purchaseToken: 'token-1', purchaseState: 1, purchasedAtMs: Date.parse('2025-01-20T12:00Z'), isAcknowledged: true, ...fields }
}

interface PlayOptions {
  purchases?: PlayPurchase[]
  /** The event that ends the billing flow. */
  flowResponse?: PlayPurchasesResponse
}

function createBilling({ purchases = [], flowResponse = { responseCode: 0, purchases: [createPurchase({ isAcknowledged: false })] } }: PlayOptions = {}) {
  const listeners = new Set<(response: PlayPurchasesResponse) => void>()
  const play = {
    connect: jest.fn(async () => 0),
    queryProducts: jest.fn(async () => ({ responseCode: 0, products: PRODUCTS })),
    queryPurchases: jest.fn(async () => ({ responseCode: 0, purchases })),
    acknowledgePurchase: jest.fn(async () => 0),
    launchBillingFlow: jest.fn(async () => {
      listeners.forEach(listener => listener(flowResponse))
      return 0
    }),
    addListener(_eventName, listener) {
      listeners.add(listener)
      return { remove: () => listeners.delete(listener) }
    },
  } satisfies PlayBillingModule
  return { play, listeners, billing: createPlayBilling({ play, getEpochMs: () => Date.parse('2027-01-11') }) }
}

describe('connection', () => {
  it('is shared by concurrent requests', async () => {
    const { billing, play } = createBilling()
    await Promise.all([billing.getPlans(), billing.getEntitlement()])

    expect(play.connect).toHaveBeenCalledTimes(1)
  })

  it('is attempted again after a failure', async () => {
    const { billing, play } = createBilling()
    play.connect.mockResolvedValueOnce(3)

    await expect(billing.getEntitlement()).rejects.toMatchObject({ code: 'refused' })
    await expect(billing.getEntitlement()).resolves.toMatchObject({ status: 'none' })
  })
})

it('returns the prices of the base plans, not of offers', async () => {
  await expect(createBilling().billing.getPlans()).resolves.toEqual([
    { id: YEARLY, period: 'yearly', localizedPrice: '£19.99' },
    { id: MONTHLY, period: 'monthly', localizedPrice: '£2.99' },
  ])
})

describe('getEntitlement', () => {
  it('is active until the next anniversary of a yearly purchase', async () => {
    const { billing } = createBilling({ purchases: [createPurchase()] })

    await expect(billing.getEntitlement()).resolves.toEqual({ status: 'active', plan: 'yearly', expiresAt: '2027-01-20T12:00:00.000Z' })
  })

  it.each([0, 2])('neither grants nor acknowledges purchaseState %i', async (purchaseState) => {
    const { billing, play } = createBilling({ purchases: [createPurchase({ purchaseState, isAcknowledged: false })] })

    await expect(billing.getEntitlement()).resolves.toMatchObject({ status: 'none' })
    expect(play.acknowledgePurchase).not.toHaveBeenCalled()
  })

  it('acknowledges only an unacknowledged purchase', async () => {
    const { billing, play } = createBilling({ purchases: [createPurchase(), createPurchase({ purchaseToken: 'token-2', isAcknowledged: false })] })
    await billing.getEntitlement()

    expect(play.acknowledgePurchase.mock.calls).toEqual([['token-2']])
  })

  it('is active when the acknowledgement fails', async () => {
    const { billing, play } = createBilling({ purchases: [createPurchase({ isAcknowledged: false })] })
    play.acknowledgePurchase.mockRejectedValue(new Error('native error'))

    await expect(billing.getEntitlement()).resolves.toMatchObject({ status: 'active' })
  })

  it.each([
    [-2, 'refused'],
    [-1, 'unreachable'],
    [2, 'unreachable'],
    [3, 'refused'],
    [4, 'refused'],
    [5, 'refused'],
    [6, 'refused'],
    [8, 'refused'],
    [12, 'unreachable'],
  ])('rejects responseCode %i as %s instead of reporting a lapse', async (responseCode, code) => {
    const { billing, play } = createBilling()
    play.queryPurchases.mockResolvedValue({ responseCode, purchases: [] })

    await expect(billing.getEntitlement()).rejects.toMatchObject({ code })
  })
})

describe('purchase', () => {
  it('launches the base plan', async () => {
    const { billing, play } = createBilling()

    await expect(billing.purchase(YEARLY)).resolves.toBe('purchased')
    expect(play.launchBillingFlow).toHaveBeenCalledWith(YEARLY, 'yearly-base', null, null)
  })

  it('acknowledges the new purchase', async () => {
    const { billing, play } = createBilling()
    await billing.purchase(YEARLY)

    expect(play.acknowledgePurchase).toHaveBeenCalledWith('token-1')
  })

  it('replaces the subscription to the other plan', async () => {
    const { billing, play } = createBilling({ purchases: [createPurchase({ productId: MONTHLY, purchaseToken: 'old-token' })] })
    await billing.purchase(YEARLY)

    expect(play.launchBillingFlow).toHaveBeenCalledWith(YEARLY, 'yearly-base', MONTHLY, 'old-token')
  })

  it('starts no second purchase while one is pending', async () => {
    const { billing, play } = createBilling({ purchases: [createPurchase({ productId: MONTHLY, purchaseState: 2 })] })

    await expect(billing.purchase(YEARLY)).resolves.toBe('pending')
    expect(play.launchBillingFlow).not.toHaveBeenCalled()
  })

  it('is pending when the payment is', async () => {
    const { billing } = createBilling({ flowResponse: { responseCode: 0, purchases: [createPurchase({ purchaseState: 2 })] } })

    await expect(billing.purchase(YEARLY)).resolves.toBe('pending')
  })

  it('is cancelled after USER_CANCELED', async () => {
    const { billing } = createBilling({ flowResponse: { responseCode: 1, purchases: [] } })

    await expect(billing.purchase(YEARLY)).resolves.toBe('cancelled')
  })

  it('queries the purchases again after ITEM_ALREADY_OWNED', async () => {
    const { billing, play } = createBilling({ purchases: [createPurchase()], flowResponse: { responseCode: 7, purchases: [] } })
    play.queryPurchases.mockResolvedValueOnce({ responseCode: 0, purchases: [] })

    await expect(billing.purchase(YEARLY)).resolves.toBe('purchased')
  })

  it.each([0, 3, 7])('rejects as refused when the flow ends with responseCode %i and no purchase', async (responseCode) => {
    const { billing } = createBilling({ flowResponse: { responseCode, purchases: [] } })

    await expect(billing.purchase(YEARLY)).rejects.toMatchObject({ code: 'refused' })
  })

  it('does not wait for an event when the flow fails to open', async () => {
    const { billing, play } = createBilling()
    play.launchBillingFlow.mockResolvedValue(-1)

    await expect(billing.purchase(YEARLY)).rejects.toMatchObject({ code: 'unreachable' })
  })

  it('removes its listener afterwards', async () => {
    const { billing, listeners } = createBilling()
    await billing.purchase(YEARLY)

    expect(listeners.size).toBe(0)
  })
})
