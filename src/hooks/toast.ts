import { AccessibilityInfo } from 'react-native'
import Toast from 'react-native-toast-message'
import { playHaptic } from './haptics'

const TOAST_DURATION_MS = 3000
const ACTION_TOAST_DURATION_MS = 6000

export const SAVE_ERROR_MESSAGE = 'Couldn’t save. Check that your phone has free storage, then try again.'

export interface ToastContent {
  message: string
  isError?: boolean
  action?: { label: string, onPress: () => void }
}

export type ToastPresenter = (content: ToastContent) => void

/** The toast is below an open sheet on iOS, so a sheet shows its own errors inline. */
export function showToast(content: ToastContent): void {
  if (content.isError)
    playHaptic('error')
  AccessibilityInfo.announceForAccessibility(content.message)
  Toast.show({ type: 'pill', props: content, visibilityTime: content.action || content.isError ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS })
}

export function hideToast(): void {
  Toast.hide()
}

export function showErrorToast(message: string): void {
  showToast({ message, isError: true })
}

/** Runs a storage write outside a sheet, and shows its failure as a toast. */
export function runWithErrorToast(write: () => void): void {
  try {
    write()
  }
  catch {
    showErrorToast(SAVE_ERROR_MESSAGE)
  }
}

export function createUndoToast(message: string, undo: () => void): ToastContent {
  return { message, action: { label: 'Undo', onPress: () => runWithErrorToast(undo) } }
}

export function showUndoToast(message: string, undo: () => void): void {
  showToast(createUndoToast(message, undo))
}
