import type { ReactElement } from 'react'
import { TabScreen } from '@/components/ui/tab-screen'

export default function ChartsRoute(): ReactElement {
  return <TabScreen title="Charts">{null}</TabScreen>
}
