import type { ReactElement } from 'react'
import { TabScreen } from '@/components/ui/tab-screen'

export default function MeasureRoute(): ReactElement {
  return <TabScreen title="Measure">{null}</TabScreen>
}
