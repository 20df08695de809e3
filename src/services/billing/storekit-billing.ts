import type { Billing, BillingErrorCode, Plan } from './billing'
import type { StoreEntitlement } from '@/domain/membership/entitlement'
import { NO_ENTITLEMENT } from '@/domain/membership/entitlement'
import { getNativeErrorCode } from '@/services/native-error'
import { BillingError } from './billing'
import { createPlans, findPlanPeriod, PRODUCT_IDS } from './products'
import { applyQueryTimeout } from './query-timeout'

export interface StoreKitTransaction {
  productId: string
  purchasedAtMs: number
  expiresAtMs: number | null
  revokedAtMs: number | null
}

/** modules/store-billing/ios. It returns verified transactions only, and finishes each new one. */
export interface StoreKitModule {
  getProducts: (productIds: string[]) => Promise<{ productId: string, displayPrice: string }[]>
  purchase: (productId: string) => Promise<'verified' | 'unverified' | 'userCancelled' | 'pending' | 'unknownProduct' | 'unknownResult'>
  getCurrentEntitlements: () => Promise<StoreKitTransaction[]>
  getLatestTransactions: (productIds: string[]) => Promise<StoreKitTransaction[]>
  getGracePeriodExpirationMs: (productId: string) => Promise<number | null>
  sync: () => Promise<void>
  addListener: (eventName: 'onTransactionUpdated', listener: () => void) => { remove: () => void }
}

interface StoreKitDependencies {
  storeKit: StoreKitModule
  isOnline: () => Promise<boolean>
  getEpochMs: () => number
}

const ERROR_CODES: Record<string, BillingErrorCode> = { ERR_NETWORK: 'unreachable', ERR_USER_CANCELLED: 'cancelled' }

function throwBillingError(cause: unknown): never {
  const nativeCode = getNativeErrorCode(cause) ?? 'none'
  throw new BillingError(ERROR_CODES[nativeCode] ?? 'refused', `StoreKit request failed: code=${nativeCode}`, { cause })
}

function findNewestTransaction(transactions: StoreKitTransaction[]): StoreKitTransaction | undefined {
  return transactions
    .filter(transaction => PRODUCT_IDS.includes(transaction.productId))
    .sort((first, second) => second.purchasedAtMs - first.purchasedAtMs)[0]
}

function createEntitlement(status: 'active' | 'expired', productId: string, expiresAtMs: number | null): StoreEntitlement {
  return { status, plan: findPlanPeriod(productId), expiresAt: expiresAtMs === null ? null : new Date(expiresAtMs).toISOString() }
}

export function createStoreKitBilling({ storeKit, isOnline, getEpochMs }: StoreKitDependencies): Billing {
  async function assertOnline(): Promise<void> {
    if (!await isOnline())
      throw new BillingError('unreachable', 'device has no network connection')
  }

  async function requestPlans(): Promise<Plan[]> {
    await assertOnline()
    const products = await storeKit.getProducts(PRODUCT_IDS).catch(throwBillingError)
    return createPlans(({ id }) => products.find(product => product.productId === id)?.displayPrice)
  }

  /** StoreKit answers entitlement queries from a cache when offline. Only a product request proves a connection. */
  async function assertStoreReachable(): Promise<void> {
    await requestPlans()
  }

  /** A current entitlement is active even after its expiry date, during a billing grace period or a late renewal. */
  async function getActiveExpiryMs({ productId, expiresAtMs }: StoreKitTransaction): Promise<number | null> {
    if (expiresAtMs === null || expiresAtMs > getEpochMs())
      return expiresAtMs
    await assertStoreReachable()
    return Math.max(await storeKit.getGracePeriodExpirationMs(productId) ?? 0, getEpochMs())
  }

  async function requestEntitlement(): Promise<StoreEntitlement> {
    const current = findNewestTransaction(await storeKit.getCurrentEntitlements())
    if (current)
      return createEntitlement('active', current.productId, await getActiveExpiryMs(current))

    const latest = findNewestTransaction(await storeKit.getLatestTransactions(PRODUCT_IDS))
    if (latest?.revokedAtMs)
      return createEntitlement('expired', latest.productId, latest.revokedAtMs)

    await assertStoreReachable()
    return latest ? createEntitlement('expired', latest.productId, latest.expiresAtMs) : NO_ENTITLEMENT
  }

  return {
    storefront: 'appStore',
    getPlans: () => applyQueryTimeout(requestPlans()),
    getEntitlement: () => applyQueryTimeout(requestEntitlement()),

    async purchase(planId) {
      await assertOnline()
      const result = await storeKit.purchase(planId).catch(throwBillingError)
      switch (result) {
        case 'verified': return 'purchased'
        case 'userCancelled': return 'cancelled'
        case 'pending': return 'pending'
        default: throw new BillingError('refused', `purchase failed: planId=${planId}, result=${result}`)
      }
    },

    async restore() {
      await assertOnline()
      await storeKit.sync().catch(throwBillingError)
      return applyQueryTimeout(requestEntitlement())
    },

    subscribeToUpdates(listener) {
      const subscription = storeKit.addListener('onTransactionUpdated', listener)
      return () => subscription.remove()
    },
  }
}
