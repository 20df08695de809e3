import type { StoreApi } from 'zustand/vanilla'
import type { Database } from '@/storage/database'
import type { ValueDefinition } from '@/storage/value-store'
import { createStore } from 'zustand/vanilla'

export interface StoredValueState<Value> {
  value: Value
  /** Writes to storage, then to the store. When it throws, both are unchanged. */
  save: (value: Value) => void
}

export type StoredValueStore<Value> = StoreApi<StoredValueState<Value>>

/** Mirrors one value of the data instance, also across a restore. */
export function createStoredValueStore<Value>(database: Database, definition: ValueDefinition<Value>): StoredValueStore<Value> {
  const store = createStore<StoredValueState<Value>>(set => ({
    value: database.read(definition),
    save(value) {
      database.write(definition, value)
      set({ value })
    },
  }))
  database.subscribeToReplacement(() => store.setState({ value: database.read(definition) }))
  return store
}
