import type { Billing, PurchaseOutcome } from './billing'
import type { PlayBillingModule, PlayOffer, PlayProduct, PlayPurchase, PlayPurchasesResponse } from './play-billing-module'
import type { StoreEntitlement } from '@/domain/membership/entitlement'
import { NO_ENTITLEMENT } from '@/domain/membership/entitlement'
import { estimateNextRenewal } from '@/domain/membership/renewal'
import { BillingError } from './billing'
import { PURCHASE_STATES, RESPONSE_CODES } from './play-billing-module'
import { createPlans, findPlanPeriod, PRODUCT_IDS } from './products'
import { applyQueryTimeout } from './query-timeout'

interface PlayBillingDependencies {
  play: PlayBillingModule
  getEpochMs: () => number
}

const UNREACHABLE_CODES: number[] = [RESPONSE_CODES.serviceDisconnected, RESPONSE_CODES.serviceUnavailable, RESPONSE_CODES.networkError]

function assertResponseOk(responseCode: number, methodName: string): void {
  if (responseCode !== RESPONSE_CODES.ok)
    throw new BillingError(UNREACHABLE_CODES.includes(responseCode) ? 'unreachable' : 'refused', `${methodName} failed: responseCode=${responseCode}`)
}

function findBaseOffer(products: PlayProduct[], productId: string): PlayOffer | undefined {
  return products.find(product => product.productId === productId)?.offers.find(offer => !offer.offerId)
}

function filterPurchases(purchases: PlayPurchase[], state: keyof typeof PURCHASE_STATES): PlayPurchase[] {
  return purchases.filter(purchase => purchase.purchaseState === PURCHASE_STATES[state] && findPlanPeriod(purchase.productId) !== null)
}

function findActivePurchase(purchases: PlayPurchase[]): PlayPurchase | undefined {
  return filterPurchases(purchases, 'purchased').sort((first, second) => second.purchasedAtMs - first.purchasedAtMs)[0]
}

/** Returns the outcome of buying productId when purchases already settle it. */
function findPurchaseOutcome(purchases: PlayPurchase[], productId: string): PurchaseOutcome | undefined {
  if (findActivePurchase(purchases)?.productId === productId)
    return 'purchased'
  return filterPurchases(purchases, 'pending').length > 0 ? 'pending' : undefined
}

/** Google refunds a purchase that is unacknowledged after three days. After a failure, the next query tries again. */
function acknowledgePurchases(play: PlayBillingModule, purchases: PlayPurchase[]): void {
  const unacknowledged = filterPurchases(purchases, 'purchased').filter(purchase => !purchase.isAcknowledged)
  void Promise.allSettled(unacknowledged.map(purchase => play.acknowledgePurchase(purchase.purchaseToken)))
}

async function runBillingFlow(play: PlayBillingModule, productId: string, offer: PlayOffer, oldPurchase?: PlayPurchase): Promise<PlayPurchasesResponse> {
  let subscription: { remove: () => void } | undefined
  const update = new Promise<PlayPurchasesResponse>((resolve) => {
    subscription = play.addListener('onPurchasesUpdated', resolve)
  })
  try {
    const responseCode = await play.launchBillingFlow(productId, offer.offerToken, oldPurchase?.productId ?? null, oldPurchase?.purchaseToken ?? null)
    return responseCode === RESPONSE_CODES.ok ? await update : { responseCode, purchases: [] }
  }
  finally {
    subscription?.remove()
  }
}

export function createPlayBilling({ play, getEpochMs }: PlayBillingDependencies): Billing {
  let connection: Promise<void> | null = null

  /** Play refuses concurrent attempts, and reconnects by itself once an attempt has succeeded. */
  function connectOnce(): Promise<void> {
    connection ??= applyQueryTimeout(play.connect())
      .then(responseCode => assertResponseOk(responseCode, 'connect'))
      .catch((error: unknown) => {
        connection = null
        throw error
      })
    return connection
  }

  async function queryProducts(): Promise<PlayProduct[]> {
    await connectOnce()
    const { responseCode, products } = await applyQueryTimeout(play.queryProducts(PRODUCT_IDS))
    assertResponseOk(responseCode, 'queryProducts')
    return products
  }

  async function queryPurchases(): Promise<PlayPurchase[]> {
    await connectOnce()
    const { responseCode, purchases } = await applyQueryTimeout(play.queryPurchases())
    assertResponseOk(responseCode, 'queryPurchases')
    acknowledgePurchases(play, purchases)
    return purchases
  }

  async function getEntitlement(): Promise<StoreEntitlement> {
    const purchase = findActivePurchase(await queryPurchases())
    const plan = findPlanPeriod(purchase?.productId ?? null)
    if (!purchase || !plan)
      return NO_ENTITLEMENT
    return { status: 'active', plan, expiresAt: estimateNextRenewal(purchase.purchasedAtMs, plan, getEpochMs()) }
  }

  async function readFlowOutcome({ responseCode, purchases }: PlayPurchasesResponse, planId: string): Promise<PurchaseOutcome | undefined> {
    if (responseCode === RESPONSE_CODES.userCanceled)
      return 'cancelled'
    if (responseCode === RESPONSE_CODES.itemAlreadyOwned)
      return findPurchaseOutcome(await queryPurchases(), planId)
    assertResponseOk(responseCode, 'launchBillingFlow')
    acknowledgePurchases(play, purchases)
    return findPurchaseOutcome(purchases, planId)
  }

  return {
    storefront: 'googlePlay',
    getEntitlement,
    restore: getEntitlement,

    async getPlans() {
      const products = await queryProducts()
      return createPlans(({ id }) => findBaseOffer(products, id)?.phasePrices.at(-1))
    },

    async purchase(planId) {
      const offer = findBaseOffer(await queryProducts(), planId)
      if (!offer)
        throw new BillingError('refused', `product has no base plan: planId=${planId}`)

      // A second purchase beside a pending or an unreplaced one would charge the user twice.
      const purchases = await queryPurchases()
      const outcome = findPurchaseOutcome(purchases, planId)
        ?? await readFlowOutcome(await runBillingFlow(play, planId, offer, findActivePurchase(purchases)), planId)
      if (!outcome)
        throw new BillingError('refused', `billing flow ended without a purchase: planId=${planId}`)
      return outcome
    },

    subscribeToUpdates(listener) {
      const subscription = play.addListener('onPurchasesUpdated', listener)
      return () => subscription.remove()
    },
  }
}
