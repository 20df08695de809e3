import type { KeyValueStore } from '@/services/key-value-store/key-value-store'

export function openBrowserKeyValueStore(instanceId: string): KeyValueStore {
  const prefix = `${instanceId}:`
  const getAllKeys = (): string[] => Object.keys(localStorage).filter(key => key.startsWith(prefix)).map(key => key.slice(prefix.length))
  const remove = (key: string): void => localStorage.removeItem(prefix + key)

  return {
    getAllKeys,
    remove,
    getString: key => localStorage.getItem(prefix + key) ?? undefined,
    set: (key, value) => localStorage.setItem(prefix + key, value),
    clearAll: () => getAllKeys().forEach(remove),
    trim() {},
  }
}
