import type { ReactElement } from 'react'
import type { LocalDate } from '@/domain/time/local-date'
import { View } from 'react-native'
import { AppText } from '@/components/ui/app-text'
import { sumVolumeMl } from '@/domain/entries/day-totals'
import { addDays, listDatesInRange } from '@/domain/time/local-date'
import { calculateWaterProgress, getWaterTargetMl } from '@/domain/water/water-target'
import { useFormatter } from '@/hooks/use-app-context'
import { useHistory } from '@/hooks/use-history'
import { useSettings } from '@/hooks/use-settings'
import { createThemedStyles } from '@/hooks/use-theme'
import { radius, spacing } from '@/theme/metrics'

const BAR_HEIGHT = 36
const BAR_WIDTH = 12

/** The water progress of the seven days ending on endDate. */
export function WeekBars({ endDate }: { endDate: LocalDate }): ReactElement {
  const styles = useStyles()
  const formatter = useFormatter()
  const history = useHistory()
  const settings = useSettings()
  const bars = listDatesInRange(addDays(endDate, -6), endDate).map(localDate => ({
    localDate,
    progress: calculateWaterProgress(sumVolumeMl(history.readDay(localDate)), getWaterTargetMl(settings, localDate)),
  }))
  const metDayCount = bars.filter(bar => bar.progress === 1).length

  return (
    <View accessible role="img" aria-label={`Target met on ${metDayCount} of the last 7 days`} style={styles.row}>
      {bars.map(({ localDate, progress }) => (
        <View key={localDate} style={styles.column}>
          <View style={styles.track}>
            <View style={[styles.bar, progress < 1 && localDate !== endDate && styles.missed, { height: progress * BAR_HEIGHT }]} />
          </View>
          <AppText variant={localDate === endDate ? 'captionStrong' : 'caption'} color={localDate === endDate ? 'text' : 'textSecondary'} maxFontSizeMultiplier={1.2}>
            {formatter.formatDate(localDate, 'weekdayNarrow')}
          </AppText>
        </View>
      ))}
    </View>
  )
}

const useStyles = createThemedStyles(colors => ({
  row: { flexDirection: 'row', justifyContent: 'space-between' },
  column: { alignItems: 'center', gap: spacing.xs },
  track: { width: BAR_WIDTH, height: BAR_HEIGHT, justifyContent: 'flex-end', overflow: 'hidden', borderRadius: radius.pill, backgroundColor: colors.control },
  bar: { borderRadius: BAR_WIDTH / 2, backgroundColor: colors.water },
  missed: { opacity: 0.45 },
}))
