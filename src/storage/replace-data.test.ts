import { DEFAULT_SETTINGS } from '@/domain/settings/settings'
import { createFakeStorage } from '../../dev/key-value-store.fake'
import { NewerStorageError, openDatabase } from './database'
import { EXPECTED_ENTRY_COUNT, SETTINGS } from './stored-values'

function createDatabase() {
  const storage = createFakeStorage()
  const database = openDatabase(storage.openKeyValueStore)
  database.write(SETTINGS, { ...DEFAULT_SETTINGS, waterTargetMl: 1000 })
  const replaceTarget = (waterTargetMl: number) => database.replaceData(async instance => instance.write(SETTINGS, { ...DEFAULT_SETTINGS, waterTargetMl }))
  const readTargetAfterRestart = () => openDatabase(storage.openKeyValueStore).read(SETTINGS).waterTargetMl
  return { storage, database, replaceTarget, readTargetAfterRestart }
}

describe('replaceData', () => {
  it('keeps the new data after a restart', async () => {
    const { replaceTarget, readTargetAfterRestart } = createDatabase()

    await replaceTarget(3000)

    expect(readTargetAfterRestart()).toBe(3000)
  })

  it('keeps the previous data when fillInstance rejects', async () => {
    const { database, readTargetAfterRestart } = createDatabase()

    await expect(database.replaceData(() => Promise.reject(new Error('injected failure')))).rejects.toThrow('injected failure')
    expect(readTargetAfterRestart()).toBe(1000)
  })

  it('discards what an interrupted replacement wrote', async () => {
    const { storage, replaceTarget } = createDatabase()
    storage.openKeyValueStore('data-b').set('day/2027-01-01', '{}')

    await replaceTarget(3000)

    expect(openDatabase(storage.openKeyValueStore).listDates()).toEqual([])
  })

  it('keeps the device values', async () => {
    const { database, replaceTarget } = createDatabase()
    database.device.write(EXPECTED_ENTRY_COUNT, 7)

    await replaceTarget(3000)

    expect(database.device.read(EXPECTED_ENTRY_COUNT)).toBe(7)
  })

  it('notifies subscribers when the new data is readable', async () => {
    const { database, replaceTarget } = createDatabase()
    const targetsMl: number[] = []
    database.subscribeToReplacement(() => targetsMl.push(database.read(SETTINGS).waterTargetMl))

    await replaceTarget(3000)

    expect(targetsMl).toEqual([3000])
  })

  it('finds the new data when the device instance is lost', async () => {
    const { storage, replaceTarget, readTargetAfterRestart } = createDatabase()
    await replaceTarget(3000)

    storage.openKeyValueStore('device').clearAll()

    expect(readTargetAfterRestart()).toBe(3000)
  })
})

describe('schemaVersion', () => {
  it('is 1 on a new install', () => {
    expect(createDatabase().storage.openKeyValueStore('data-a').getString('schemaVersion')).toBe('1')
  })

  it('refuses newer data without writing to it', () => {
    const { storage } = createDatabase()
    storage.openKeyValueStore('data-a').set('schemaVersion', '2')
    const { writeCount } = storage.getWriteStatistics()

    expect(() => openDatabase(storage.openKeyValueStore)).toThrow(NewerStorageError)
    expect(storage.getWriteStatistics().writeCount).toBe(writeCount)
  })
})
