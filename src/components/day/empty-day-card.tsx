import type { ReactElement } from 'react'
import type { Day } from '@/domain/entries/entry-tables'
import { router } from 'expo-router'
import CupSoda from 'lucide-react-native/icons/cup-soda'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { StatusMessage } from '@/components/ui/status-message'
import { useToday } from '@/hooks/use-clock'

/** Explains why day shows no entries: none were logged, or its stored value is damaged. */
export function EmptyDayCard({ day }: { day: Day }): ReactElement {
  const isToday = useToday() === day.localDate

  if (day.isDamaged) {
    return (
      <Card>
        <StatusMessage icon={TriangleAlert} color="error" title="This day couldn’t be read" message="Your other days are fine. A backup can bring this one back.">
          <Button label="Open Backup" variant="secondary" onPress={() => router.navigate('/backup')} />
        </StatusMessage>
      </Card>
    )
  }

  return (
    <Card>
      <StatusMessage icon={CupSoda} color="water" title={isToday ? 'Nothing logged today' : 'Nothing logged on this day'} message={'Tap a drink above and it is saved.\nYou can always undo.'} />
    </Card>
  )
}
