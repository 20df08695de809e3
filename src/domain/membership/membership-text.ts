import type { Entitlement, MembershipStatus, PlanPeriod } from './entitlement'
import type { Gate } from './gates'
import type { StorefrontDetails } from './storefronts'
import type { Formatter } from '@/domain/format/formatter'
import { createTimestamp, getLocalDate } from '@/domain/time/timestamp'

export const PLAN_LABELS: Record<PlanPeriod, { name: string, unit: string }> = {
  yearly: { name: 'Yearly', unit: 'year' },
  monthly: { name: 'Monthly', unit: 'month' },
}

export const GATE_REASONS: Record<Gate, string> = {
  categories: 'Extra categories are for members',
  chartRanges: 'Longer ranges are for members',
  cloudBackup: 'iCloud backup is for members',
}

interface StatusContext {
  status: MembershipStatus
  entitlement: Entitlement | null
  storefront: StorefrontDetails
  timeZone: string
  formatDate: Formatter['formatDate']
}

function describeActivePlan({ entitlement, storefront, timeZone, formatDate }: StatusContext): string {
  const planName = entitlement?.plan ? PLAN_LABELS[entitlement.plan].name : 'Membership'
  if (!storefront.reportsExpiry || !entitlement?.expiresAt)
    return `${planName} · Active`
  const expiryDate = getLocalDate(createTimestamp(Date.parse(entitlement.expiresAt), timeZone))
  return `${planName} · Active until ${formatDate(expiryDate, 'monthDayYear')}`
}

export function describeMembershipStatus(context: StatusContext): string {
  switch (context.status) {
    case 'free': return 'You’re on the free plan. Logging stays free.'
    case 'active': return describeActivePlan(context)
    case 'renewing': return `Waiting for ${context.storefront.name} to confirm your renewal.`
    case 'unconfirmed': return 'We couldn’t confirm your renewal. Go online, then tap Restore purchases.'
    case 'expired': return 'Your membership has ended. Everything you logged is still here.'
  }
}
