import type { ReactElement } from 'react'
import { Redirect } from 'expo-router'
import { useState } from 'react'
import { MessageEditor } from '@/components/message/message-editor'
import { useToday } from '@/hooks/use-clock'
import { useRouteDate } from '@/hooks/use-route-date'

export default function MessageRoute(): ReactElement {
  // Fixed at opening, so that midnight does not move a draft to the next date.
  const [openingDate] = useState(useToday())
  const localDate = useRouteDate() ?? openingDate

  if (localDate > openingDate)
    return <Redirect href="/" />
  return <MessageEditor key={localDate} localDate={localDate} />
}
