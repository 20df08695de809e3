import type { StoreApi } from 'zustand'
import { useIsFocused } from 'expo-router'
import { useSyncExternalStore } from 'react'

function subscribeToNothing(): () => void {
  return () => {}
}

/** Like zustand's useStore, but a hidden screen is not notified; it catches up when it regains focus. */
export function useFocusedStore<State, Selection>(store: StoreApi<State>, selectState: (state: State) => Selection): Selection {
  const isFocused = useIsFocused()
  return useSyncExternalStore(isFocused ? store.subscribe : subscribeToNothing, () => selectState(store.getState()))
}
