import type { ToastPresenter } from './toast'
import type { EntryChange } from '@/domain/entries/entry-change'
import { createUndoToast, showToast } from './toast'
import { useStores } from './use-app-context'

/**
 * Returns the function that stores a change and shows message with an Undo button.
 * That function throws when the write fails: call it inside a sheet's commitWrite or runWithErrorToast.
 */
export function useUndoableChange(presentToast: ToastPresenter = showToast): (change: EntryChange, message: string) => void {
  const { entries } = useStores()
  return (change, message) => {
    const inverse = entries.getState().applyChange(change)
    presentToast(createUndoToast(message, () => entries.getState().applyChange(inverse)))
  }
}
