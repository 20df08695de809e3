import type { ReactElement } from 'react'
import type { Day } from '@/domain/entries/entry-tables'
import type { Formatter } from '@/domain/format/formatter'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { AppText } from '@/components/ui/app-text'
import { Card } from '@/components/ui/card'
import { sumKcal, sumVolumeMl } from '@/domain/entries/day-totals'
import { getWaterTargetMl, isTargetMet } from '@/domain/water/water-target'
import { useFormatter } from '@/hooks/use-app-context'
import { useToday } from '@/hooks/use-clock'
import { useIsLargeText } from '@/hooks/use-is-compact'
import { useSettings } from '@/hooks/use-settings'
import { spacing } from '@/theme/metrics'
import { WaterRing } from './water-ring'
import { WeekBars } from './week-bars'

function describeRemainder(remainingMl: number, isToday: boolean, formatter: Formatter): string {
  const wholeUnits = formatter.formatTotalVolume(remainingMl)
  // Less than half an ounce would read "0 fl oz to go".
  const remainder = wholeUnits.value === '0' ? formatter.formatVolume(remainingMl) : wholeUnits
  return `${remainder.text} ${isToday ? 'to go' : 'short'}`
}

function describeIntake(day: Day, isToday: boolean, formatter: Formatter): string {
  const kcal = sumKcal(day)
  if (day.isDamaged)
    return 'Couldn’t be read'
  if (day.drinkEntries.length === 0 && kcal === 0)
    return isToday ? 'Start with a glass' : 'No drinks logged'
  return [formatter.formatCount(day.drinkEntries.length, 'drink'), kcal > 0 && formatter.formatKcal(kcal).text].filter(Boolean).join(' · ')
}

/** Every text is one line, so that logging never changes the card's height and moves the tiles below it. */
export function DaySummaryCard({ day }: { day: Day }): ReactElement {
  const formatter = useFormatter()
  const isToday = useToday() === day.localDate
  const isStacked = useIsLargeText()
  const isNarrow = useWindowDimensions().width < 370 && !isStacked
  const totalMl = sumVolumeMl(day)
  const targetMl = getWaterTargetMl(useSettings(), day.localDate)
  const isMet = isTargetMet(totalMl, targetMl)

  return (
    <Card style={[styles.card, isNarrow && styles.narrowCard, isStacked && styles.stackedCard]}>
      <WaterRing key={day.localDate} totalMl={totalMl} targetMl={targetMl} size={isNarrow ? 116 : 148} />
      <View style={isStacked ? styles.stackedDetails : styles.details}>
        <AppText variant={isNarrow ? 'bodyStrong' : 'subheading'} color={isMet ? 'water' : 'text'} numberOfLines={1} adjustsFontSizeToFit>
          {isMet ? 'Target reached' : describeRemainder(targetMl - totalMl, isToday, formatter)}
        </AppText>
        <AppText variant={isNarrow ? 'caption' : 'secondary'} color="textSecondary" numberOfLines={1} adjustsFontSizeToFit style={styles.intake}>
          {describeIntake(day, isToday, formatter)}
        </AppText>
        <WeekBars endDate={day.localDate} />
      </View>
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  narrowCard: { gap: spacing.md, padding: spacing.md },
  stackedCard: { flexDirection: 'column' },
  details: { flex: 1 },
  stackedDetails: { alignSelf: 'stretch' },
  intake: { marginBottom: spacing.md },
})
