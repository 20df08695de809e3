import type { History } from '@/domain/entries/entry-tables'
import { useIsFocused } from 'expo-router'
import { useState } from 'react'
import { useHistory } from './use-history'

/** Like useHistory, but a hidden screen keeps the object that it last showed. Every navigation re-renders it, and useHistory would then change. */
export function useShownHistory(): History {
  const history = useHistory()
  const isFocused = useIsFocused()
  const [shownHistory, setShownHistory] = useState(history)
  if (isFocused && shownHistory !== history)
    setShownHistory(history)
  return isFocused ? history : shownHistory
}
