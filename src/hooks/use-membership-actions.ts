import type { PurchaseResult, RestoreResult } from '@/stores/membership-store'
import { useState } from 'react'
import { playHaptic } from './haptics'
import { useServices, useStores } from './use-app-context'
import { useIsMember } from './use-membership'

export type MembershipActionResult = PurchaseResult | RestoreResult | 'planChanged' | 'linkFailed'

export interface MembershipActions {
  /** The result of the last action, until the next one starts. */
  result: MembershipActionResult | null
  /** True when the user has become a member after a purchase or a restore in this sheet, at once or after an approval. */
  hasJoined: boolean
  purchase: (planId: string) => Promise<void>
  restore: () => Promise<void>
  openLink: (url: string) => void
}

export function useMembershipActions(): MembershipActions {
  const { membership } = useStores()
  const { system } = useServices()
  const isMember = useIsMember()
  const [result, setResult] = useState<MembershipActionResult | null>(null)
  const [hasTriedToJoin, setHasTriedToJoin] = useState(false)
  const hasJoined = hasTriedToJoin && isMember

  function startRequest(): void {
    setResult(null)
    setHasTriedToJoin(!isMember)
  }

  function finishRequest(requestResult: PurchaseResult | RestoreResult): void {
    if (requestResult === 'purchased' || requestResult === 'restored')
      playHaptic('success')
    setResult(requestResult === 'purchased' && isMember ? 'planChanged' : requestResult)
  }

  return {
    result,
    hasJoined,

    async purchase(planId) {
      startRequest()
      finishRequest(await membership.getState().purchase(planId))
    },

    async restore() {
      startRequest()
      finishRequest(await membership.getState().restore())
    },

    openLink(url) {
      system.openUrl(url).catch(() => setResult('linkFailed'))
    },
  }
}
