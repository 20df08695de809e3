import type { LogOption } from '@/domain/logging/log-options'
import type { LocalDate } from '@/domain/time/local-date'
import { resolveEntryTime } from '@/domain/entries/entry-time'
import { createEntryFromOption } from '@/domain/logging/create-entry'
import { describeOption } from '@/domain/logging/describe-option'
import { runWithErrorToast } from './toast'
import { useFormatter, useServices, useStores } from './use-app-context'
import { useUndoableChange } from './use-undoable-change'

/**
 * Returns the function that logs option at the current time of day and shows the Undo toast, or the error toast.
 * With localDate null, the date comes from the clock at the moment of the call.
 */
export function useQuickLog(): (option: LogOption, localDate: LocalDate | null) => void {
  const { createId } = useServices()
  const { clock } = useStores()
  const formatter = useFormatter()
  const applyUndoableChange = useUndoableChange()

  return (option, localDate) => runWithErrorToast(() => {
    const entryTime = resolveEntryTime({ localDate, time: null }, clock.getState().readNow())
    applyUndoableChange({ added: [createEntryFromOption(option, createId(), entryTime)] }, `${describeOption(option, formatter)} added`)
  })
}
