import type { ReactElement } from 'react'
import type { CalendarDay } from '@/domain/calendar/calendar-month'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import { useWindowDimensions, View } from 'react-native'
import { AppText } from '@/components/ui/app-text'
import { Touchable } from '@/components/ui/touchable'
import { describeCalendarDay } from '@/domain/calendar/describe-day'
import { countEntries } from '@/domain/entries/entry-tables'
import { useFormatter } from '@/hooks/use-app-context'
import { useToday } from '@/hooks/use-clock'
import { createThemedStyles, useColors } from '@/hooks/use-theme'
import { radius } from '@/theme/metrics'
import { DayRing } from './day-ring'
import { EntryDots } from './entry-dots'
import { openDay } from './open-day'

/** The largest text scale at which two digits fit inside the ring. */
const MAX_FONT_SCALE = 1.2
const MAX_RING_SIZE = 36
/** Keeps a gap between the 7 rings of a row on a narrow phone. */
const RING_TO_WINDOW_RATIO = 0.103

export function DayCell({ day }: { day: CalendarDay }): ReactElement {
  const styles = useStyles()
  const colors = useColors()
  const formatter = useFormatter()
  const today = useToday()
  const isToday = day.localDate === today
  const hasEntries = countEntries(day) > 0
  const dayOfMonth = Number(day.localDate.slice(-2))
  const ringSize = Math.min(MAX_RING_SIZE, Math.round(useWindowDimensions().width * RING_TO_WINDOW_RATIO))
  const ringStyle = [styles.ring, { width: ringSize, height: ringSize }]

  // After travel to the west, a date after today can have entries, which stay reachable.
  if (day.localDate > today && !hasEntries) {
    return (
      <View aria-hidden style={styles.cell}>
        <View style={ringStyle}>
          <AppText variant="secondary" color="textDisabled" maxFontSizeMultiplier={MAX_FONT_SCALE}>{dayOfMonth}</AppText>
        </View>
      </View>
    )
  }

  const label = [isToday && 'Today', formatter.formatDate(day.localDate, 'long'), describeCalendarDay(day, formatter)].filter(Boolean).join(', ')
  return (
    <Touchable aria-label={label} onPress={() => openDay(day.localDate)} style={styles.cell}>
      <View style={ringStyle}>
        <DayRing progress={day.waterProgress} />
        {isToday && <View style={styles.todayMarker} />}
        <AppText variant="labelStrong" color={isToday ? 'textInverse' : 'text'} maxFontSizeMultiplier={MAX_FONT_SCALE}>{dayOfMonth}</AppText>
      </View>
      {hasEntries && <EntryDots tables={day} />}
      {day.isDamaged && <TriangleAlert size={11} color={colors.error} strokeWidth={2.5} />}
    </Touchable>
  )
}

const useStyles = createThemedStyles(colors => ({
  cell: { height: 54, alignItems: 'center', gap: 3, paddingTop: 3 },
  ring: { alignItems: 'center', justifyContent: 'center' },
  todayMarker: { position: 'absolute', inset: 5, borderRadius: radius.pill, backgroundColor: colors.text },
}))
