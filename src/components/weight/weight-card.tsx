import type { ReactElement } from 'react'
import { router } from 'expo-router'
import Weight from 'lucide-react-native/icons/weight'
import { ActivityIndicator, StyleSheet } from 'react-native'
import { AppText } from '@/components/ui/app-text'
import { MetricCard } from '@/components/ui/metric-card'
import { QuantityText } from '@/components/ui/quantity-text'
import { describeGoalProgress } from '@/domain/weight/describe-goal'
import { useFormatter } from '@/hooks/use-app-context'
import { useColors } from '@/hooks/use-theme'
import { useGoalStatus, useLatestWeight } from '@/hooks/use-weight'
import { GoalProgressBar } from './goal-progress-bar'

const CAPTION = { icon: Weight, color: 'weight', title: 'Weight' } as const

export function WeightCard(): ReactElement {
  const colors = useColors()
  const formatter = useFormatter()
  const latestWeight = useLatestWeight()
  const status = useGoalStatus()

  if (latestWeight === undefined) {
    return (
      <MetricCard {...CAPTION} accessibilityLabel="Weight, loading" onPress={() => router.navigate('/weight')}>
        <ActivityIndicator color={colors.textSecondary} style={styles.spinner} />
      </MetricCard>
    )
  }

  if (latestWeight === null) {
    return (
      <MetricCard {...CAPTION} accessibilityLabel="No weight yet, add your first" onPress={() => router.navigate('/weight')}>
        <AppText variant="bodyStrong">No weight yet</AppText>
        <AppText variant="caption" color="textSecondary">Tap to add it</AppText>
      </MetricCard>
    )
  }

  const quantity = formatter.formatWeight(latestWeight.kg)
  const goalText = status ? describeGoalProgress(status.progress, formatter) : 'Set a goal'
  const spokenPercent = status ? `, ${status.progress.percent}%` : ''
  return (
    <MetricCard {...CAPTION} accessibilityLabel={`Weight, ${quantity.text}, ${goalText}${spokenPercent}`} onPress={() => router.navigate('/weight-goal')}>
      <QuantityText quantity={quantity} variant="figure" />
      {status && <GoalProgressBar progress={status.progress} height={6} />}
      <AppText variant="caption" color={status?.progress.isReached ? 'success' : 'textSecondary'}>
        {status ? goalText : `${formatter.formatRelativeDate(latestWeight.localDate)} · ${goalText}`}
      </AppText>
    </MetricCard>
  )
}

const styles = StyleSheet.create({
  spinner: { flexGrow: 1 },
})
