import type { KeyValueStore } from '@/services/key-value-store/key-value-store'

export interface FakeStorage {
  openKeyValueStore: (instanceId: string) => KeyValueStore
  /** Lets successCount more writes succeed, counted over all instances, and fails every later one until stopFailing. */
  failAfterWrites: (successCount: number) => void
  stopFailing: () => void
  /** Counts the successful writes since creation, and the length of their values. */
  getWriteStatistics: () => { writeCount: number, characterCount: number }
}

/** In-memory instances that keep their content when opened again, as after a restart. */
export function createFakeStorage(): FakeStorage {
  const instances = new Map<string, Map<string, string>>()
  const statistics = { writeCount: 0, characterCount: 0 }
  let maxWriteCount = Infinity

  function recordWrite(key: string, value = ''): void {
    if (statistics.writeCount >= maxWriteCount)
      throw new Error(`injected storage failure: key=${key}, writeCount=${statistics.writeCount}`)
    statistics.writeCount += 1
    statistics.characterCount += value.length
  }

  function openKeyValueStore(instanceId: string): KeyValueStore {
    const values = instances.get(instanceId) ?? new Map<string, string>()
    instances.set(instanceId, values)
    return {
      getString: key => values.get(key),
      getAllKeys: () => [...values.keys()],
      set(key, value) {
        recordWrite(key, value)
        values.set(key, value)
      },
      remove(key) {
        recordWrite(key)
        values.delete(key)
      },
      clearAll() {
        recordWrite('*')
        values.clear()
      },
      trim() {},
    }
  }

  return {
    openKeyValueStore,
    failAfterWrites(successCount) {
      maxWriteCount = statistics.writeCount + successCount
    },
    stopFailing() {
      maxWriteCount = Infinity
    },
    getWriteStatistics: () => ({ ...statistics }),
  }
}
