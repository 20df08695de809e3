import type { Day } from '@/domain/entries/entry-tables'
import { useState } from 'react'
import { useStores } from './use-app-context'
import { useRouteDate } from './use-route-date'

/** Returns the route's day as it was when the sheet opened, so that saving or deleting does not change the closing sheet. */
export function useEditedDay(): Day | null {
  const { entries } = useStores()
  const localDate = useRouteDate()
  const [day] = useState(() => localDate === null ? null : entries.getState().history.readDay(localDate))
  return day
}
