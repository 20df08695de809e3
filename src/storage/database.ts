import type { DayTable } from './day-table'
import type { ValueDefinition, ValueStore } from './value-store'
import type { EntryChange } from '@/domain/entries/entry-change'
import type { KeyValueStore, OpenKeyValueStore } from '@/services/key-value-store/key-value-store'
import { z } from 'zod'
import { openDayTable } from './day-table'
import { copyDamagedTexts, createValueStore } from './value-store'

const STORAGE_SCHEMA_VERSION = 1

const instanceIdSchema = z.enum(['data-a', 'data-b'])
type InstanceId = z.infer<typeof instanceIdSchema>

const ACTIVE_INSTANCE_ID: ValueDefinition<InstanceId | null> = { key: 'activeInstanceId', schema: instanceIdSchema.nullable(), defaultValue: null }

/** Written last when an instance is filled, so its presence marks the instance as complete. */
const SCHEMA_VERSION: ValueDefinition<number | null> = { key: 'schemaVersion', schema: z.int().nullable(), defaultValue: null }

/** The user's tables in one key-value instance. */
export interface DataInstance extends ValueStore, DayTable {}

/** The active data instance. */
export interface Database extends DataInstance {
  /** Values that belong to this phone and survive replaceData. */
  device: ValueStore
  /**
   * Lets fillInstance write an empty instance, then activates it with one write. On rejection the previous data stays active.
   * finishInstance runs synchronously with the switch, so no write to the previous data can follow it.
   */
  replaceData: (fillInstance: (instance: DataInstance) => Promise<void>, finishInstance?: (instance: DataInstance) => void) => Promise<void>
  /** Calls listener after every replaceData. */
  subscribeToReplacement: (listener: () => void) => void
  /** commitChange calls every member after it has stored a change. */
  changeListeners: Set<(change: EntryChange) => void>
}

export class NewerStorageError extends Error {
  constructor(schemaVersion: number) {
    super(`stored schemaVersion must be at most ${STORAGE_SCHEMA_VERSION}, received ${schemaVersion}`)
    this.name = 'NewerStorageError'
  }
}

function openDataInstance(instance: KeyValueStore): DataInstance {
  const values = createValueStore(instance)
  const schemaVersion = values.read(SCHEMA_VERSION)
  if (schemaVersion !== null && schemaVersion > STORAGE_SCHEMA_VERSION)
    throw new NewerStorageError(schemaVersion)
  return { ...values, ...openDayTable(instance) }
}

function clearInstance(instance: KeyValueStore): void {
  instance.clearAll()
  instance.trim()
}

export function openDatabase(openKeyValueStore: OpenKeyValueStore): Database {
  const device = createValueStore(openKeyValueStore('device'))
  const replacementListeners: Array<() => void> = []
  const isComplete = (instanceId: InstanceId): boolean => createValueStore(openKeyValueStore(instanceId)).read(SCHEMA_VERSION) !== null

  // Without the pointer, on a new install or after the device instance is lost, the complete instance is the active one.
  let activeId = device.read(ACTIVE_INSTANCE_ID) ?? instanceIdSchema.options.find(isComplete) ?? 'data-a'
  let active = openDataInstance(openKeyValueStore(activeId))
  if (active.read(SCHEMA_VERSION) === null)
    active.write(SCHEMA_VERSION, STORAGE_SCHEMA_VERSION)

  async function replaceData(fillInstance: (instance: DataInstance) => Promise<void>, finishInstance?: (instance: DataInstance) => void): Promise<void> {
    const previousId = activeId
    const nextId = previousId === 'data-a' ? 'data-b' : 'data-a'
    device.write(ACTIVE_INSTANCE_ID, previousId)
    clearInstance(openKeyValueStore(nextId))

    const next = openDataInstance(openKeyValueStore(nextId))
    await fillInstance(next)
    finishInstance?.(next)
    copyDamagedTexts(openKeyValueStore(previousId), openKeyValueStore(nextId))
    next.write(SCHEMA_VERSION, STORAGE_SCHEMA_VERSION)
    device.write(ACTIVE_INSTANCE_ID, nextId)

    activeId = nextId
    active = next
    replacementListeners.forEach(listener => listener())
    try {
      clearInstance(openKeyValueStore(previousId))
    }
    catch {
      // The switch is complete. The next replaceData clears this instance before filling it.
    }
  }

  return {
    device,
    read: definition => active.read(definition),
    write: (definition, value) => active.write(definition, value),
    readDay: localDate => active.readDay(localDate),
    listDates: () => active.listDates(),
    writeDays: tablesByDate => active.writeDays(tablesByDate),
    preserveDay: localDate => active.preserveDay(localDate),
    changeListeners: new Set(),
    replaceData,
    subscribeToReplacement: listener => replacementListeners.push(listener),
  }
}
