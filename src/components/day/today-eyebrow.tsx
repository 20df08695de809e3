import type { ReactElement } from 'react'
import type { Day } from '@/domain/entries/entry-tables'
import { AppText } from '@/components/ui/app-text'
import { countStreak } from '@/domain/water/streak'
import { useFormatter, useStores } from '@/hooks/use-app-context'
import { useFocusedStore } from '@/hooks/use-focused-store'
import { useSettings } from '@/hooks/use-settings'

/** Today's date and the streak. */
export function TodayEyebrow({ day }: { day: Day }): ReactElement {
  const formatter = useFormatter()
  const settings = useSettings()
  const streakBeforeToday = useFocusedStore(useStores().highlights, state => state.streakBeforeToday)
  const streakDayCount = streakBeforeToday === undefined ? 0 : countStreak(streakBeforeToday, day, settings)

  return (
    <AppText variant="label" color="textSecondary" numberOfLines={1} adjustsFontSizeToFit>
      {formatter.formatDate(day.localDate, 'long')}
      {streakDayCount > 0 && ' · '}
      {streakDayCount > 0 && <AppText variant="label" color="water" isNested>{`${formatter.formatNumber(streakDayCount)}-day streak`}</AppText>}
    </AppText>
  )
}
