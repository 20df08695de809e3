import type { DestinationId, DestinationStatus } from '@/domain/backup/backup-status'
import { useEffect, useState } from 'react'
import { useStore } from 'zustand'
import { describeConflict } from '@/domain/backup/backup-text'
import { useFormatter, useServices, useStores } from './use-app-context'

const CLOUD_POLL_INTERVAL_MS = 3000

export function useDestinationStatus(destinationId: DestinationId): DestinationStatus {
  return useStore(useStores().backup, state => state[destinationId])
}

export function useIsRestoring(): boolean {
  return useStore(useStores().backup, state => state.isRestoring)
}

/** Checks iCloud's status on mount, and repeatedly while a backup waits to upload. */
export function useCloudStatusPolling(): void {
  const { backup } = useStores()
  const isAwaitingUpload = useDestinationStatus('cloud').lastBackup?.isUploaded === false
  const [pollCount, setPollCount] = useState(0)

  useEffect(() => {
    if (pollCount > 0 && !isAwaitingUpload)
      return
    const timer = setTimeout(async () => {
      await backup.getState().refreshCloudStatus()
      setPollCount(pollCount + 1)
    }, pollCount === 0 ? 0 : CLOUD_POLL_INTERVAL_MS)
    return () => clearTimeout(timer)
  }, [backup, isAwaitingUpload, pollCount])
}

/** Returns the function that asks for confirmation and then overrides the pause of destinationId. */
export function useReplaceBackup(destinationId: DestinationId): () => Promise<void> {
  const { backup } = useStores()
  const { system } = useServices()
  const formatter = useFormatter()
  const conflict = useDestinationStatus(destinationId).pause?.conflict

  return async () => {
    if (!conflict)
      return
    const isConfirmed = await system.confirm({
      title: 'Replace the backup?',
      message: `${describeConflict(conflict, destinationId, formatter)} Anything that is only in the backup will be lost.`,
      confirmLabel: 'Replace',
      isDestructive: true,
    })
    if (isConfirmed)
      await backup.getState().backUp(destinationId, conflict)
  }
}
