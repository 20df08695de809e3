import type { ReactElement } from 'react'
import { RowCard } from '@/components/ui/card'
import { SectionTitle } from '@/components/ui/section-title'
import { StackScreen } from '@/components/ui/stack-screen'
import { useServices } from '@/hooks/use-app-context'
import { BackupList } from './backup-list'
import { Footnote } from './footnote'
import { ImportRow } from './import-row'

interface RestoreScreenProps {
  footnote: string
  hasLocalSection: boolean
  onRestored?: () => void
}

export function RestoreScreen({ footnote, hasLocalSection, onRestored }: RestoreScreenProps): ReactElement {
  const hasCloud = useServices().cloudStore !== null

  return (
    <StackScreen title="Restore">
      {hasCloud && (
        <>
          <SectionTitle>iCloud</SectionTitle>
          <BackupList destinationId="cloud" onRestored={onRestored} />
        </>
      )}
      {hasLocalSection && (
        <>
          <SectionTitle>On this phone</SectionTitle>
          <BackupList destinationId="local" onRestored={onRestored} />
        </>
      )}
      <SectionTitle>From a file</SectionTitle>
      <RowCard><ImportRow onRestored={onRestored} /></RowCard>
      <Footnote>{footnote}</Footnote>
    </StackScreen>
  )
}
