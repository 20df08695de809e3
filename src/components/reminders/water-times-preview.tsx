import type { ReactElement } from 'react'
import type { TimeOfDay } from '@/domain/time/timestamp'
import { View } from 'react-native'
import { AppText } from '@/components/ui/app-text'
import { useFormatter } from '@/hooks/use-app-context'
import { createThemedStyles } from '@/hooks/use-theme'
import { applyOpacity, TINT_OPACITY } from '@/theme/colors'
import { spacing } from '@/theme/metrics'

export function WaterTimesPreview({ times }: { times: TimeOfDay[] }): ReactElement {
  const styles = useStyles()
  const formatter = useFormatter()
  const title = `${formatter.formatCount(times.length, 'reminder')} a day`

  return (
    <View accessible aria-label={`${title}: ${times.map(formatter.formatTime).join(', ')}`} style={styles.preview}>
      <AppText variant="label" color="textSecondary">{title}</AppText>
      <View style={styles.times}>
        {times.map(time => (
          <View key={time} style={styles.time}>
            <AppText variant="caption" isTabular>{formatter.formatTime(time)}</AppText>
          </View>
        ))}
      </View>
    </View>
  )
}

const useStyles = createThemedStyles(colors => ({
  preview: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.lg },
  times: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  time: { minWidth: '23.5%', alignItems: 'center', paddingHorizontal: 2, paddingVertical: spacing.xs, borderRadius: spacing.sm, backgroundColor: applyOpacity(colors.water, TINT_OPACITY) },
}))
