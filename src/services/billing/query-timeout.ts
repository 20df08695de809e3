import { applyTimeout } from '@/domain/scheduling/timeout'
import { BillingError } from './billing'

const QUERY_TIMEOUT_MS = 20_000

/** For requests that show no dialog. A request that waits for the user has no timeout. */
export function applyQueryTimeout<Value>(query: Promise<Value>): Promise<Value> {
  return applyTimeout(query, QUERY_TIMEOUT_MS, new BillingError('unreachable', `store query timed out: timeoutMs=${QUERY_TIMEOUT_MS}`))
}
