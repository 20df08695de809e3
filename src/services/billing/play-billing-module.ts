/** BillingClient.BillingResponseCode, limited to the codes that the app tells apart. */
export const RESPONSE_CODES = {
  serviceDisconnected: -1,
  ok: 0,
  userCanceled: 1,
  serviceUnavailable: 2,
  itemAlreadyOwned: 7,
  networkError: 12,
} as const

/** Purchase.PurchaseState */
export const PURCHASE_STATES = { purchased: 1, pending: 2 } as const

export interface PlayOffer {
  /** null for the base plan. */
  offerId: string | null
  offerToken: string
  /** The formatted price of each pricing phase. The last one recurs. */
  phasePrices: string[]
}

export interface PlayProduct {
  productId: string
  offers: PlayOffer[]
}

export interface PlayPurchase {
  productId: string | null
  purchaseToken: string
  purchaseState: number
  /** The time of signup, which a renewal does not change. */
  purchasedAtMs: number
  isAcknowledged: boolean
}

export interface PlayPurchasesResponse {
  responseCode: number
  purchases: PlayPurchase[]
}

/** modules/store-billing/android. A method that resolves to a number resolves to its response code. */
export interface PlayBillingModule {
  connect: () => Promise<number>
  queryProducts: (productIds: string[]) => Promise<{ responseCode: number, products: PlayProduct[] }>
  queryPurchases: () => Promise<PlayPurchasesResponse>
  acknowledgePurchase: (purchaseToken: string) => Promise<number>
  /** Opens the store sheet for a product that queryProducts has returned. The outcome arrives as an event. */
  launchBillingFlow: (productId: string, offerToken: string, oldProductId: string | null, oldPurchaseToken: string | null) => Promise<number>
  addListener: (eventName: 'onPurchasesUpdated', listener: (response: PlayPurchasesResponse) => void) => { remove: () => void }
}
