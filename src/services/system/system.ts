import type { Settings } from '@/domain/settings/settings'

export interface Confirmation {
  title: string
  message: string
  confirmLabel: string
  cancelLabel?: string
  isDestructive?: boolean
}

/** 'inactive' is iOS only: a system dialog, the app switcher or an incoming call covers the app. */
export type AppState = 'active' | 'inactive' | 'background'

/** Dialogs, links and lifecycle of the operating system. */
export interface System {
  /** Resolves to false when the user cancels or dismisses the dialog. */
  confirm: (confirmation: Confirmation) => Promise<boolean>
  openSettings: () => Promise<void>
  openUrl: (url: string) => Promise<void>
  /** Applies appearance to native views: tab bar, pickers, dialogs and keyboard. */
  setAppearance: (appearance: Settings['appearance']) => void
  /** Returns the function that unsubscribes listener. */
  subscribeToAppState: (listener: (appState: AppState) => void) => () => void
}
