import type { ReactElement } from 'react'
import Undo2 from 'lucide-react-native/icons/undo-2'
import { useStore } from 'zustand'
import { RowCard } from '@/components/ui/card'
import { formatBackupTime } from '@/domain/backup/backup-text'
import { countDaysBetween } from '@/domain/time/local-date'
import { getLocalDate } from '@/domain/time/timestamp'
import { useFormatter, useStores } from '@/hooks/use-app-context'
import { useIsRestoring } from '@/hooks/use-backup'
import { useToday } from '@/hooks/use-clock'
import { useRestore } from '@/hooks/use-restore'
import { BusyRow } from './busy-row'

/** Afterwards the pre-restore file is still in the Restore list. */
const UNDO_OFFER_DAY_COUNT = 7

export function UndoRestoreCard(): ReactElement | null {
  const formatter = useFormatter()
  const today = useToday()
  const isRestoring = useIsRestoring()
  const { undoRestore } = useRestore()
  const restoredAt = useStore(useStores().backup, state => state.lastRestore?.restoredAt)
  if (restoredAt === undefined || countDaysBetween(getLocalDate(restoredAt), today) >= UNDO_OFFER_DAY_COUNT)
    return null

  return (
    <RowCard>
      <BusyRow icon={Undo2} color="weight" title="Undo restore" subtitle={`Last restore: ${formatBackupTime(restoredAt, formatter)}`} isBusy={isRestoring} onPress={undoRestore} />
    </RowCard>
  )
}
