import type { ReactElement } from 'react'
import type { Gate } from '@/domain/membership/gates'
import { useEffect, useState } from 'react'
import { useStore } from 'zustand'
import { Sheet } from '@/components/ui/sheet'
import { listGates } from '@/domain/membership/gates'
import { useServices, useStores } from '@/hooks/use-app-context'
import { useIsCompact } from '@/hooks/use-is-compact'
import { useMembershipActions } from '@/hooks/use-membership-actions'
import { ActionNotice } from './action-notice'
import { BenefitList } from './benefit-list'
import { MembershipHeader } from './membership-header'
import { MembershipTerms } from './membership-terms'
import { NewMemberSheet } from './new-member-sheet'
import { PlanPicker } from './plan-picker'
import { SubscribeButton } from './subscribe-button'
import { SubscriptionCard } from './subscription-card'

/** requestedGate is the feature that the user tried to use. */
export function MembershipSheet({ requestedGate }: { requestedGate: Gate | undefined }): ReactElement {
  const { isMember, status, plans, activeRequest, loadPlans } = useStore(useStores().membership)
  const actions = useMembershipActions()
  const isCompact = useIsCompact()
  const gates = listGates(useServices().cloudStore !== null)
  const [selectedPlanId, setSelectedPlanId] = useState<string | null>(null)
  const selectedPlan = Array.isArray(plans) ? plans.find(plan => plan.id === selectedPlanId) ?? plans[0] : undefined

  useEffect(() => {
    void loadPlans()
  }, [loadPlans])

  const overview = (
    <>
      <MembershipHeader gate={gates.find(gate => gate === requestedGate)} />
      <BenefitList gates={gates} />
    </>
  )
  if (actions.hasJoined)
    return <NewMemberSheet>{overview}</NewMemberSheet>

  // With large text, the terms scroll so that the footer leaves room for the content.
  const terms = <MembershipTerms actions={actions} />
  const footer = (
    <>
      {actions.result && <ActionNotice result={actions.result} />}
      {!isMember && <SubscribeButton plan={selectedPlan} onPurchase={actions.purchase} />}
      {!isCompact && terms}
    </>
  )

  return (
    <Sheet title="Membership" footer={footer}>
      {overview}
      {!isMember && <PlanPicker plans={plans} selectedPlanId={selectedPlan?.id} isDisabled={activeRequest !== null} onSelect={setSelectedPlanId} />}
      {status !== 'free' && <SubscriptionCard actions={actions} />}
      {isCompact && terms}
    </Sheet>
  )
}
