import type { ReactElement } from 'react'
import type { Plan } from '@/services/billing/billing'
import { useStore } from 'zustand'
import { Button } from '@/components/ui/button'
import { PLAN_LABELS } from '@/domain/membership/membership-text'
import { useStores } from '@/hooks/use-app-context'

interface SubscribeButtonProps {
  /** undefined until the plans have loaded. */
  plan: Plan | undefined
  onPurchase: (planId: string) => void
}

export function SubscribeButton({ plan, onPurchase }: SubscribeButtonProps): ReactElement {
  const { plans, activeRequest, loadPlans, refresh } = useStore(useStores().membership)

  function retryRequests(): void {
    void loadPlans()
    void refresh()
  }

  if (plan === undefined)
    return <Button label={plans === 'loading' ? 'Subscribe' : 'Try again'} disabled={plans === 'loading'} onPress={retryRequests} />

  return (
    <Button
      label={`Subscribe for ${plan.localizedPrice} a ${PLAN_LABELS[plan.period].unit}`}
      isLoading={activeRequest === 'purchase'}
      disabled={activeRequest !== null}
      onPress={() => onPurchase(plan.id)}
    />
  )
}
