import type { ReactElement } from 'react'
import { router } from 'expo-router'
import Flag from 'lucide-react-native/icons/flag'
import { RowCard } from '@/components/ui/card'
import { ListRow } from '@/components/ui/list-row'
import { describeGoalProgress, describeProjectedDate } from '@/domain/weight/describe-goal'
import { useFormatter } from '@/hooks/use-app-context'
import { useGoalStatus, useProjectedGoalDate } from '@/hooks/use-weight'

/** The goal below the weight chart. */
export function GoalPaceCard(): ReactElement {
  const formatter = useFormatter()
  const status = useGoalStatus()
  const projectedDate = useProjectedGoalDate(status)
  const text = status
    ? {
        title: `Goal ${formatter.formatWeight(status.goal.targetKg).text}`,
        subtitle: projectedDate ? describeProjectedDate(projectedDate, formatter) : describeGoalProgress(status.progress, formatter),
      }
    : { title: 'Set a weight goal', subtitle: 'See it as a line on this chart' }

  return (
    <RowCard>
      <ListRow icon={Flag} color="weight" {...text} onPress={() => router.navigate('/weight-goal')} />
    </RowCard>
  )
}
