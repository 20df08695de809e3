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

/** The toast is below an open sheet on iOS, so a sheet shows its own errors inline. */
export function showToast(content: ToastContent): void {
  AccessibilityInfo.announceForAccessibility(content.message)
  Toast.show({ type: 'pill', props: content, visibilityTime: content.action || content.isError ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS })
}

export function hideToast(): void {
  Toast.hide()
}

export function showErrorToast(message: string): void {
  playHaptic('error')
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

export function showUndoToast(message: string, undo: () => void): void {
  showToast({ message, action: { label: 'Undo', onPress: () => runWithErrorToast(undo) } })
}
