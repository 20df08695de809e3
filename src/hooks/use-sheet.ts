import type { Confirmation } from '@/services/system/system'
import { useNavigation } from 'expo-router'
import { usePreventRemove } from 'expo-router/react-navigation'
import { useRef, useState } from 'react'
import { playHaptic } from './haptics'
import { SAVE_ERROR_MESSAGE } from './toast'
import { useServices } from './use-app-context'

export const DISCARD_CONFIRMATION: Confirmation = {
  title: 'Discard changes?',
  message: 'What you entered here has not been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
}

/** Stores the sheet's content. Returning false keeps the sheet open, as after a declined confirmation. */
type SheetWrite = () => void | boolean | Promise<void | boolean>

export interface SheetControls {
  /** Runs write and closes the sheet. It ignores calls while one is running or after one has succeeded. */
  commitWrite: (write: SheetWrite) => Promise<void>
  /** Set after write has thrown. */
  saveError: string | null
}

async function runWrite(write: SheetWrite): Promise<'saved' | 'declined' | 'failed'> {
  try {
    return await write() === false ? 'declined' : 'saved'
  }
  catch {
    return 'failed'
  }
}

/** Controls a form sheet. While hasUnsavedInput, every way of leaving (close, swipe, back button) asks first. */
export function useSheet(hasUnsavedInput: boolean): SheetControls {
  const navigation = useNavigation()
  const { system } = useServices()
  const phase = useRef<'editing' | 'saving' | 'saved'>('editing')
  const [saveError, setSaveError] = useState<string | null>(null)

  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    const canLeave = phase.current === 'saved' || await system.confirm(DISCARD_CONFIRMATION)
    if (canLeave)
      navigation.dispatch(data.action)
  })

  async function commitWrite(write: SheetWrite): Promise<void> {
    if (phase.current !== 'editing')
      return
    phase.current = 'saving'
    const outcome = await runWrite(write)
    phase.current = outcome === 'saved' ? 'saved' : 'editing'
    setSaveError(outcome === 'failed' ? SAVE_ERROR_MESSAGE : null)
    if (outcome === 'failed')
      playHaptic('error')
    if (outcome === 'saved')
      navigation.goBack()
  }

  return { commitWrite, saveError }
}
