import type { ReactElement } from 'react'
import { useStore } from 'zustand'
import { RestoreScreen } from '@/components/backup/restore-screen'
import { useStores } from '@/hooks/use-app-context'

/** A restore stores disclaimerAcceptedAt, and the root layout's guard then opens Today. */
export default function FirstLaunchRestoreRoute(): ReactElement {
  const hasLocalBackup = useStore(useStores().backup, state => state.recoverableBackup !== null)
  return <RestoreScreen hasLocalSection={hasLocalBackup} footnote="Your entries, categories, goal, reminders and settings all come back. Restoring is free." />
}
