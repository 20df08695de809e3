import type { z } from 'zod'
import type { KeyValueStore } from '@/services/key-value-store/key-value-store'

const DAMAGED_KEY_PREFIX = 'damaged/'

/** A small JSON value under one key. */
export interface ValueDefinition<Value> {
  key: string
  schema: z.ZodType<Value>
  defaultValue: Value
}

export interface ValueStore {
  /** Returns defaultValue when the key is absent or its text is invalid. */
  read: <Value>(definition: ValueDefinition<Value>) => Value
  /** Throws when value is invalid or the write fails. */
  write: <Value>(definition: ValueDefinition<Value>, value: Value) => void
}

/** Returns undefined when text is not JSON. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text)
  }
  catch {
    return undefined
  }
}

/** Copies unreadable text to damaged/<key>/<index> before key is overwritten, so that it can still be recovered. */
export function preserveDamagedText(instance: KeyValueStore, key: string, text: string): void {
  let index = 0
  while (![undefined, text].includes(instance.getString(`${DAMAGED_KEY_PREFIX}${key}/${index}`)))
    index += 1
  instance.set(`${DAMAGED_KEY_PREFIX}${key}/${index}`, text)
}

export function copyDamagedTexts(source: KeyValueStore, target: KeyValueStore): void {
  for (const key of source.getAllKeys().filter(key => key.startsWith(DAMAGED_KEY_PREFIX)))
    target.set(key, source.getString(key) ?? '')
}

export function createValueStore(instance: KeyValueStore): ValueStore {
  return {
    read({ key, schema, defaultValue }) {
      const text = instance.getString(key)
      if (text === undefined)
        return defaultValue
      const result = schema.safeParse(parseJson(text))
      return result.success ? result.data : defaultValue
    },

    write({ key, schema }, value) {
      const text = JSON.stringify(schema.parse(value))
      const storedText = instance.getString(key)
      if (storedText !== undefined && !schema.safeParse(parseJson(storedText)).success)
        preserveDamagedText(instance, key, storedText)
      instance.set(key, text)
    },
  }
}
