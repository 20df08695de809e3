import type { ReactElement } from 'react'
import { useLocalSearchParams } from 'expo-router'
import { MembershipSheet } from '@/components/membership/membership-sheet'
import { gateSchema } from '@/domain/membership/gates'

export default function MembershipRoute(): ReactElement {
  return <MembershipSheet requestedGate={gateSchema.safeParse(useLocalSearchParams().gate).data} />
}
