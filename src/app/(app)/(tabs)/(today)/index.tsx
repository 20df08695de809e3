import type { ReactElement } from 'react'
import { TabScreen } from '@/components/ui/tab-screen'

export default function TodayRoute(): ReactElement {
  return <TabScreen title="Today">{null}</TabScreen>
}
