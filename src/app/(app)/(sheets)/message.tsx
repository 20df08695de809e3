import type { ReactElement } from 'react'
import CalendarClock from 'lucide-react-native/icons/calendar-clock'
import { useState } from 'react'
import { MessageEditor } from '@/components/message/message-editor'
import { Card } from '@/components/ui/card'
import { Sheet } from '@/components/ui/sheet'
import { StatusMessage } from '@/components/ui/status-message'
import { countEntries } from '@/domain/entries/entry-tables'
import { useToday } from '@/hooks/use-clock'
import { useHistory } from '@/hooks/use-history'
import { useRouteDate } from '@/hooks/use-route-date'

export default function MessageRoute(): ReactElement {
  // Fixed at opening, so that midnight does not move a draft to the next date.
  const [openingDate] = useState(useToday())
  const localDate = useRouteDate() ?? openingDate
  const day = useHistory().readDay(localDate)

  // After travel to the west, a date after today can have entries, which stay editable.
  if (localDate > openingDate && countEntries(day) === 0) {
    return (
      <Sheet title="Daily message">
        <Card>
          <StatusMessage icon={CalendarClock} color="success" title="This day is still ahead" message="You can write about it once it has begun." />
        </Card>
      </Sheet>
    )
  }
  return <MessageEditor key={localDate} day={day} />
}
