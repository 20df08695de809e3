import type { ReactElement } from 'react'
import { router } from 'expo-router'
import Flag from 'lucide-react-native/icons/flag'
import { ListRow } from '@/components/ui/list-row'
import { useFormatter } from '@/hooks/use-app-context'
import { useWeightGoal } from '@/hooks/use-weight'

export function WeightGoalRow(): ReactElement {
  const formatter = useFormatter()
  const goal = useWeightGoal()
  const value = goal ? formatter.formatWeight(goal.targetKg).text : 'Not set'
  return <ListRow icon={Flag} color="weight" title="Weight goal" value={value} onPress={() => router.navigate('/weight-goal')} />
}
