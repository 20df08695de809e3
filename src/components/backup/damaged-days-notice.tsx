import type { ReactElement } from 'react'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import { useStore } from 'zustand'
import { Banner } from '@/components/ui/banner'
import { useFormatter, useStores } from '@/hooks/use-app-context'

export function DamagedDaysNotice(): ReactElement | null {
  const formatter = useFormatter()
  const [firstDate, ...otherDates] = useStore(useStores().backup, state => state.damagedDates)
  if (firstDate === undefined)
    return null

  const otherDays = otherDates.length > 0 ? ` and ${formatter.formatCount(otherDates.length, 'other day')}` : ''
  const message = `Entries from ${formatter.formatDate(firstDate, 'monthDayYear')}${otherDays} are left out of new backups and exports. An earlier backup may still have them.`
  return <Banner icon={TriangleAlert} color="error" title="Some entries can’t be read" message={message} />
}
