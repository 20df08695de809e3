import type { ReactElement } from 'react'
import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import { StyleSheet, View } from 'react-native'
import { BackupBanner } from '@/components/backup/backup-banner'
import { openDay } from '@/components/calendar/open-day'
import { DaySummaryCard } from '@/components/day/day-summary-card'
import { EmptyDayCard } from '@/components/day/empty-day-card'
import { EntryList } from '@/components/day/entry-list'
import { TodayEyebrow } from '@/components/day/today-eyebrow'
import { HeartRateCard } from '@/components/heart-rate/heart-rate-card'
import { AddButtons } from '@/components/logging/add-buttons'
import { QuickTiles } from '@/components/logging/quick-tiles'
import { MessageCard } from '@/components/message/message-card'
import { ReminderOffer } from '@/components/reminders/reminder-offer'
import { Chip } from '@/components/ui/chip'
import { TabScreen } from '@/components/ui/tab-screen'
import { WeightCard } from '@/components/weight/weight-card'
import { listTimeline } from '@/domain/entries/timeline'
import { addDays } from '@/domain/time/local-date'
import { useToday } from '@/hooks/use-clock'
import { useHistory } from '@/hooks/use-history'
import { spacing } from '@/theme/metrics'

export default function TodayRoute(): ReactElement {
  const today = useToday()
  const day = useHistory().readDay(today)
  const entries = listTimeline(day)

  // Whatever can appear or disappear is below the tiles and buttons, so they never move.
  return (
    <TabScreen
      title="Today"
      eyebrow={<TodayEyebrow day={day} />}
      accessory={<Chip label="Yesterday" icon={ChevronLeft} onPress={() => openDay(addDays(today, -1))} />}
    >
      <DaySummaryCard day={day} />
      <QuickTiles localDate={null} />
      <AddButtons localDate={null} />
      <BackupBanner />
      <ReminderOffer />
      {entries.length === 0 && <EmptyDayCard day={day} />}
      <View style={styles.metricCards}>
        <WeightCard />
        <HeartRateCard />
      </View>
      <MessageCard localDate={today} />
      {entries.length > 0 && <EntryList key={today} entries={entries} />}
    </TabScreen>
  )
}

const styles = StyleSheet.create({
  metricCards: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
})
