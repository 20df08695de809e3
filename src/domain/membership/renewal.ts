import type { PlanPeriod } from './entitlement'
import type { Timestamp } from '@/domain/time/timestamp'
import { addMonths } from 'date-fns/addMonths'

const MONTHS_PER_PERIOD: Record<PlanPeriod, number> = { monthly: 1, yearly: 12 }

/** Returns the first instant after nowMs that is a whole number of periods after purchasedAtMs. */
export function estimateNextRenewal(purchasedAtMs: number, period: PlanPeriod, nowMs: number): Timestamp {
  let monthCount = MONTHS_PER_PERIOD[period]
  while (addMonths(purchasedAtMs, monthCount).getTime() <= nowMs)
    monthCount += MONTHS_PER_PERIOD[period]
  return addMonths(purchasedAtMs, monthCount).toISOString()
}
