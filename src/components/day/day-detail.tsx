import type { ReactElement } from 'react'
import type { LocalDate } from '@/domain/time/local-date'
import { DayWaterChart } from '@/components/charts/day-water-chart'
import { AddButtons } from '@/components/logging/add-buttons'
import { QuickTiles } from '@/components/logging/quick-tiles'
import { MessageCard } from '@/components/message/message-card'
import { StackScreen } from '@/components/ui/stack-screen'
import { listTimeline } from '@/domain/entries/timeline'
import { useFormatter } from '@/hooks/use-app-context'
import { useToday } from '@/hooks/use-clock'
import { useHistory } from '@/hooks/use-history'
import { DayNavigator } from './day-navigator'
import { DaySummaryCard } from './day-summary-card'
import { EmptyDayCard } from './empty-day-card'
import { EntryList } from './entry-list'

export function DayDetail({ localDate }: { localDate: LocalDate }): ReactElement {
  const formatter = useFormatter()
  const today = useToday()
  const day = useHistory().readDay(localDate)
  const entries = listTimeline(day)

  // After a flight to the west a stored date can be later than today: it is shown, and takes no new entries.
  return (
    <StackScreen title={formatter.formatRelativeDate(localDate)}>
      <DayNavigator localDate={localDate} />
      <DaySummaryCard day={day} />
      {localDate <= today && (
        <>
          <QuickTiles localDate={localDate} />
          <AddButtons localDate={localDate === today ? null : localDate} />
        </>
      )}
      {(localDate <= today || day.dailyMessages.length > 0) && <MessageCard localDate={localDate} />}
      <DayWaterChart localDate={localDate} />
      {entries.length > 0 ? <EntryList key={localDate} entries={entries} /> : <EmptyDayCard day={day} />}
    </StackScreen>
  )
}
