import type { ReactElement } from 'react'
import type { Plan } from '@/services/billing/billing'
import type { MembershipState } from '@/stores/membership-store'
import Circle from 'lucide-react-native/icons/circle'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import WifiOff from 'lucide-react-native/icons/wifi-off'
import { ActivityIndicator, View } from 'react-native'
import { AppText } from '@/components/ui/app-text'
import { Banner } from '@/components/ui/banner'
import { Card, TouchableCard } from '@/components/ui/card'
import { PLAN_LABELS } from '@/domain/membership/membership-text'
import { useStorefront } from '@/hooks/use-membership-status'
import { createThemedStyles, useColors } from '@/hooks/use-theme'
import { spacing } from '@/theme/metrics'

const PLAN_CARD_HEIGHT = 104

interface PlanCardProps {
  plan: Plan
  isSelected: boolean
  isDisabled: boolean
  onSelect: () => void
}

function PlanCard({ plan, isSelected, isDisabled, onSelect }: PlanCardProps): ReactElement {
  const styles = useStyles()
  const colors = useColors()
  const { name, unit } = PLAN_LABELS[plan.period]

  return (
    <TouchableCard
      role="radio"
      aria-checked={isSelected}
      aria-label={`${name}, ${plan.localizedPrice} per ${unit}`}
      disabled={isDisabled}
      onPress={onSelect}
      style={[styles.plan, isSelected && styles.selectedPlan]}
    >
      <View style={styles.planTitle}>
        <AppText variant="bodyStrong">{name}</AppText>
        {isSelected ? <CircleCheck size={22} color={colors.water} /> : <Circle size={22} color={colors.textDisabled} strokeWidth={1.5} />}
      </View>
      <AppText variant="figure">{plan.localizedPrice}</AppText>
      <AppText variant="caption" color="textSecondary">{`per ${unit}`}</AppText>
    </TouchableCard>
  )
}

interface PlanPickerProps {
  plans: MembershipState['plans']
  selectedPlanId: string | undefined
  isDisabled: boolean
  onSelect: (planId: string) => void
}

export function PlanPicker({ plans, selectedPlanId, isDisabled, onSelect }: PlanPickerProps): ReactElement {
  const styles = useStyles()
  const colors = useColors()
  const storefront = useStorefront()

  if (plans === 'unavailable')
    return <Banner icon={WifiOff} color="textSecondary" title={`Can’t reach ${storefront.name}`} message="Check your connection and that you’re signed in to the store, then try again." />

  if (plans === 'loading') {
    return (
      <Card accessible aria-busy style={styles.loading}>
        <ActivityIndicator color={colors.textSecondary} />
        <AppText variant="secondary" color="textSecondary" isCentered>{`Getting prices from ${storefront.name}…`}</AppText>
      </Card>
    )
  }

  return (
    <View role="radiogroup" aria-label="Plan" style={styles.plans}>
      {plans.map(plan => <PlanCard key={plan.id} plan={plan} isSelected={plan.id === selectedPlanId} isDisabled={isDisabled} onSelect={() => onSelect(plan.id)} />)}
    </View>
  )
}

const useStyles = createThemedStyles(colors => ({
  // A card grows to fit a long price or large text, and then wraps onto its own line.
  plans: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  plan: { flexGrow: 1, minWidth: '47%', minHeight: PLAN_CARD_HEIGHT, justifyContent: 'center', paddingVertical: spacing.md, borderWidth: 2 },
  selectedPlan: { borderColor: colors.water },
  planTitle: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: spacing.sm, marginBottom: spacing.xs },
  loading: { minHeight: PLAN_CARD_HEIGHT, alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
}))
