import type { ReactElement } from 'react'
import type { GoalStatus } from '@/hooks/use-weight'
import PartyPopper from 'lucide-react-native/icons/party-popper'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/ui/app-text'
import { Card } from '@/components/ui/card'
import { IconBadge } from '@/components/ui/icon-badge'
import { describeGoalProgress, describeProjectedDate } from '@/domain/weight/describe-goal'
import { useFormatter } from '@/hooks/use-app-context'
import { useProjectedGoalDate } from '@/hooks/use-weight'
import { spacing } from '@/theme/metrics'
import { GoalProgressBar } from './goal-progress-bar'

export function GoalSummaryCard({ status }: { status: GoalStatus }): ReactElement {
  const { goal, progress } = status
  const formatter = useFormatter()
  const projectedDate = useProjectedGoalDate(status)

  return (
    <Card accessible style={styles.card}>
      <View style={styles.header}>
        {progress.isReached && <IconBadge icon={PartyPopper} color="success" size={44} />}
        <View style={styles.text}>
          <AppText variant="subheading">{describeGoalProgress(progress, formatter)}</AppText>
          {progress.isReached && <AppText variant="secondary" color="textSecondary">Well done!</AppText>}
          {projectedDate && <AppText variant="secondary" color="textSecondary">{describeProjectedDate(projectedDate, formatter)}</AppText>}
        </View>
        {!progress.isReached && <AppText variant="figure" color="weight" isTabular>{`${progress.percent}%`}</AppText>}
      </View>
      <GoalProgressBar progress={progress} height={10} />
      <View style={styles.limits}>
        <AppText variant="caption" color="textSecondary">{`Start ${formatter.formatWeight(goal.startKg).text}`}</AppText>
        <AppText variant="caption" color="textSecondary">{`Goal ${formatter.formatWeight(goal.targetKg).text}`}</AppText>
      </View>
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginBottom: spacing.xs },
  text: { flex: 1 },
  limits: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: spacing.md },
})
