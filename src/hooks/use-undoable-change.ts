import type { EntryChange } from '@/domain/entries/entry-change'
import { showUndoToast } from './toast'
import { useStores } from './use-app-context'

/**
 * Returns the function that stores a change and shows message with an Undo button.
 * That function throws when the write fails: call it inside a sheet's commit or runWithErrorToast.
 */
export function useUndoableChange(): (change: EntryChange, message: string) => void {
  const { entries } = useStores()
  return (change, message) => {
    const inverse = entries.getState().applyChange(change)
    showUndoToast(message, () => entries.getState().applyChange(inverse))
  }
}
