import type { Plan } from './billing'
import type { PlanPeriod } from '@/domain/membership/entitlement'
import { BillingError } from './billing'

type Product = Omit<Plan, 'localizedPrice'>

/** The subscription products, which have the same identifiers in both stores. */
const PRODUCTS: Product[] = [
  { id: 'brimwell.membership.yearly', period: 'yearly' },
  { id: 'brimwell.membership.monthly', period: 'monthly' },
]

export const PRODUCT_IDS = PRODUCTS.map(product => product.id)

export function findPlanPeriod(productId: string | null): PlanPeriod | null {
  return PRODUCTS.find(product => product.id === productId)?.period ?? null
}

/** Returns a plan for each product that has a price. Both stores omit the products that they do not sell. */
export function createPlans(findPrice: (product: Product) => string | undefined): Plan[] {
  const plans = PRODUCTS.flatMap((product) => {
    const localizedPrice = findPrice(product)
    return localizedPrice === undefined ? [] : [{ ...product, localizedPrice }]
  })
  if (plans.length === 0)
    throw new BillingError('unreachable', `store returned no price: productIds=${PRODUCT_IDS.join()}`)
  return plans
}
