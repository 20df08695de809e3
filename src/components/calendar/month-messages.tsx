import type { ReactElement } from 'react'
import type { DailyMessage } from '@/domain/entries/entry-schemas'
import { router } from 'expo-router'
import PenLine from 'lucide-react-native/icons/pen-line'
import { RowCard } from '@/components/ui/card'
import { ListRow } from '@/components/ui/list-row'
import { SectionTitle } from '@/components/ui/section-title'
import { useFormatter } from '@/hooks/use-app-context'
import { openDay } from './open-day'

interface MonthMessagesProps {
  messages: DailyMessage[]
  isCurrentMonth: boolean
}

export function MonthMessages({ messages, isCurrentMonth }: MonthMessagesProps): ReactElement {
  const formatter = useFormatter()
  const emptyRowProps = isCurrentMonth
    ? { title: 'No messages yet', subtitle: 'Write a few words about today', onPress: () => router.navigate('/message') }
    : { title: 'No messages', subtitle: 'Open a day above to write one' }

  return (
    <>
      <SectionTitle>Messages this month</SectionTitle>
      <RowCard>
        {messages.map(({ localDate, text }) => (
          <ListRow
            key={localDate}
            icon={PenLine}
            color="success"
            title={text.replace(/\s+/g, ' ')}
            titleLineCount={2}
            subtitle={formatter.formatDate(localDate, 'long')}
            onPress={() => openDay(localDate)}
          />
        ))}
        {messages.length === 0 && <ListRow icon={PenLine} color="success" {...emptyRowProps} />}
      </RowCard>
    </>
  )
}
