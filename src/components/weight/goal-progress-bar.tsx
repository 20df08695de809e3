import type { ReactElement } from 'react'
import type { GoalProgress } from '@/domain/weight/goal-progress'
import { View } from 'react-native'
import { createThemedStyles } from '@/hooks/use-theme'
import { applyOpacity, TINT_OPACITY } from '@/theme/colors'
import { radius } from '@/theme/metrics'

/** Decorative: the text beside it states the same progress. */
export function GoalProgressBar({ progress, height }: { progress: GoalProgress, height: number }): ReactElement {
  const styles = useStyles()
  return (
    <View aria-hidden style={[styles.track, { height }]}>
      <View style={[styles.fill, { width: `${progress.percent}%` }]} />
    </View>
  )
}

const useStyles = createThemedStyles(colors => ({
  track: { borderRadius: radius.pill, overflow: 'hidden', backgroundColor: applyOpacity(colors.weight, TINT_OPACITY) },
  fill: { height: '100%', borderRadius: radius.pill, backgroundColor: colors.weight },
}))
