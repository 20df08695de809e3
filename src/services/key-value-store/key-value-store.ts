/** Synchronous string storage without transactions. Every write throws on failure. */
export interface KeyValueStore {
  getString: (key: string) => string | undefined
  set: (key: string, value: string) => void
  remove: (key: string) => void
  getAllKeys: () => string[]
  clearAll: () => void
  /** Releases unused file space. */
  trim: () => void
}

export type OpenKeyValueStore = (instanceId: string) => KeyValueStore
