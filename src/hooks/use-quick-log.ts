import type { ToastPresenter } from './toast'
import type { LogOption } from '@/domain/logging/log-options'
import type { LocalDate } from '@/domain/time/local-date'
import { resolveEntryTime } from '@/domain/entries/entry-time'
import { createEntryFromOption } from '@/domain/logging/create-entry'
import { describeOption } from '@/domain/logging/describe-option'
import { useFormatter, useServices, useStores } from './use-app-context'
import { useUndoableChange } from './use-undoable-change'

/**
 * Returns the function that logs option at the current time of day and shows the Undo toast. That function throws when the write fails.
 * With localDate null, the date comes from the clock at the moment of the call.
 */
export function useQuickLog(presentToast?: ToastPresenter): (option: LogOption, localDate: LocalDate | null) => void {
  const { createId } = useServices()
  const { clock } = useStores()
  const formatter = useFormatter()
  const applyUndoableChange = useUndoableChange(presentToast)

  return (option, localDate) => {
    const entryTime = resolveEntryTime({ localDate, time: null }, clock.getState().readNow())
    applyUndoableChange({ added: [createEntryFromOption(option, createId(), entryTime)] }, `${describeOption(option, formatter)} added`)
  }
}
