import type { ReactElement } from 'react'
import { TabScreen } from '@/components/ui/tab-screen'

export default function CalendarRoute(): ReactElement {
  return <TabScreen title="Calendar">{null}</TabScreen>
}
