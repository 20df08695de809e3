import type { History } from '@/domain/entries/entry-tables'
import { useStores } from './use-app-context'
import { useFocusedStore } from './use-focused-store'

/** Returns the stored days. The object changes with every stored change, so pass it to domain functions during render. */
export function useHistory(): History {
  return useFocusedStore(useStores().entries, state => state.history)
}
