import type { ReactElement } from 'react'
import { Redirect } from 'expo-router'
import { DayDetail } from '@/components/day/day-detail'
import { useRouteDate } from '@/hooks/use-route-date'

export default function DayRoute(): ReactElement {
  const localDate = useRouteDate()
  return localDate === null ? <Redirect href="/" /> : <DayDetail localDate={localDate} />
}
