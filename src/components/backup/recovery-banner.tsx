import type { ReactElement } from 'react'
import History from 'lucide-react-native/icons/history'
import { useStore } from 'zustand'
import { Banner } from '@/components/ui/banner'
import { Button } from '@/components/ui/button'
import { describeBackup } from '@/domain/backup/backup-text'
import { useFormatter, useStores } from '@/hooks/use-app-context'
import { useIsRestoring } from '@/hooks/use-backup'
import { useRestore } from '@/hooks/use-restore'

/** Offers the local backup when first launch shows again because the stored settings were lost. */
export function RecoveryBanner(): ReactElement | null {
  const formatter = useFormatter()
  const isRestoring = useIsRestoring()
  const { restoreBackup } = useRestore()
  const recoverableBackup = useStore(useStores().backup, state => state.recoverableBackup)
  if (!recoverableBackup)
    return null

  return (
    <Banner icon={History} color="success" title="Your history is still here" message={describeBackup(recoverableBackup, formatter)}>
      <Button label="Restore" size="small" isLoading={isRestoring} onPress={() => restoreBackup(recoverableBackup.location)} />
    </Banner>
  )
}
