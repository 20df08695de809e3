import type { ReactElement } from 'react'
import type { MembershipActions } from '@/hooks/use-membership-actions'
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right'
import CreditCard from 'lucide-react-native/icons/credit-card'
import { ActivityIndicator } from 'react-native'
import { useStore } from 'zustand'
import { RowCard } from '@/components/ui/card'
import { ListRow } from '@/components/ui/list-row'
import { PLAN_LABELS } from '@/domain/membership/membership-text'
import { useStores } from '@/hooks/use-app-context'
import { useStorefront } from '@/hooks/use-membership-status'
import { useColors } from '@/hooks/use-theme'

/** Links to the store's subscription settings, and offers a member the other plan. */
export function SubscriptionCard({ actions }: { actions: MembershipActions }): ReactElement {
  const colors = useColors()
  const storefront = useStorefront()
  const { isMember, entitlement, plans, activeRequest } = useStore(useStores().membership)
  const otherPlan = isMember && Array.isArray(plans) ? plans.find(plan => plan.period !== entitlement?.plan) : undefined

  return (
    <RowCard>
      <ListRow role="link" icon={CreditCard} color="water" title="Manage subscription" subtitle={`Cancel or update payment in ${storefront.name}`} onPress={() => actions.openLink(storefront.manageUrl)} />
      {otherPlan && (
        <ListRow
          icon={ArrowLeftRight}
          color="success"
          title={`Switch to ${otherPlan.period}`}
          subtitle={`${otherPlan.localizedPrice} a ${PLAN_LABELS[otherPlan.period].unit}, from your next renewal`}
          trailing={activeRequest === 'purchase' ? <ActivityIndicator color={colors.textSecondary} /> : undefined}
          disabled={activeRequest !== null}
          onPress={() => actions.purchase(otherPlan.id)}
        />
      )}
    </RowCard>
  )
}
