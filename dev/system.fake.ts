import type { AppState, Confirmation, System } from '@/services/system/system'

export interface FakeSystem extends System {
  /** Every dialog shown so far. */
  confirmations: Confirmation[]
  /** Every URL opened so far; the Settings app is recorded as 'app-settings:'. */
  openedUrls: string[]
  /** Sets the answer to later dialogs. It is initially true. */
  setConfirmAnswer: (answer: boolean) => void
  setAppState: (appState: AppState) => void
}

export function createFakeSystem(): FakeSystem {
  const confirmations: Confirmation[] = []
  const openedUrls: string[] = []
  const listeners = new Set<(appState: AppState) => void>()
  let confirmAnswer = true

  async function openUrl(url: string): Promise<void> {
    openedUrls.push(url)
  }

  return {
    confirmations,
    openedUrls,
    openUrl,
    openSettings: () => openUrl('app-settings:'),
    async confirm(confirmation) {
      confirmations.push(confirmation)
      return confirmAnswer
    },
    setAppearance() {},
    subscribeToAppState(listener) {
      listeners.add(listener)
      return () => listeners.delete(listener)
    },
    setConfirmAnswer(answer) {
      confirmAnswer = answer
    },
    setAppState: appState => [...listeners].forEach(listener => listener(appState)),
  }
}
