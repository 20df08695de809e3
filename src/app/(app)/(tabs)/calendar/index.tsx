import type { ReactElement } from 'react'
import CalendarCheck from 'lucide-react-native/icons/calendar-check'
import { CalendarCard } from '@/components/calendar/calendar-card'
import { MonthMessages } from '@/components/calendar/month-messages'
import { Chip } from '@/components/ui/chip'
import { TabScreen } from '@/components/ui/tab-screen'
import { readCalendarMonth } from '@/domain/calendar/calendar-month'
import { useCalendarNavigation } from '@/hooks/use-calendar-navigation'
import { useRegionalPreferences } from '@/hooks/use-clock'
import { useHistory } from '@/hooks/use-history'
import { useSettings } from '@/hooks/use-settings'

export default function CalendarRoute(): ReactElement {
  const navigation = useCalendarNavigation()
  const history = useHistory()
  const settings = useSettings()
  const { firstWeekday } = useRegionalPreferences()
  const calendarMonth = readCalendarMonth(history, settings, navigation.month, firstWeekday)
  const isCurrentMonth = navigation.month === navigation.currentMonth

  return (
    <TabScreen
      title="Calendar"
      accessory={!isCurrentMonth && <Chip icon={CalendarCheck} label="Today" aria-label="Back to today" onPress={() => navigation.selectMonth(navigation.currentMonth)} />}
    >
      <CalendarCard calendarMonth={calendarMonth} navigation={navigation} />
      <MonthMessages messages={calendarMonth.messages} isCurrentMonth={isCurrentMonth} />
    </TabScreen>
  )
}
