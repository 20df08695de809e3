import type { ReactElement } from 'react'
import { TabScreen } from '@/components/ui/tab-screen'

export default function MeRoute(): ReactElement {
  return <TabScreen title="Me">{null}</TabScreen>
}
