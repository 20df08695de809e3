import type { StoreApi } from 'zustand'
import { useIsFocused } from 'expo-router'
import { useState, useSyncExternalStore } from 'react'

function subscribeToNothing(): () => void {
  return () => {}
}

/** Like zustand's useStore, but a hidden screen is not notified and keeps the selection that it last showed. */
export function useFocusedStore<State, Selection>(store: StoreApi<State>, selectState: (state: State) => Selection): Selection {
  const isFocused = useIsFocused()
  const selection = useSyncExternalStore(isFocused ? store.subscribe : subscribeToNothing, () => selectState(store.getState()))

  // Every navigation re-renders hidden screens, which would then recompute from the new selection.
  const [shownSelection, setShownSelection] = useState(selection)
  if (isFocused && shownSelection !== selection)
    setShownSelection(selection)
  return isFocused ? selection : shownSelection
}
