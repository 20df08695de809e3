import type { FakeCloudStore } from '../../dev/cloud-store.fake'
import type { BackupLocation } from '@/backup/backup-files'
import type { DestinationId } from '@/domain/backup/backup-status'
import type { Entry } from '@/domain/entries/entry-tables'
import { millisecondsInDay } from 'date-fns/constants'
import fc from 'fast-check'
import { LATEST_FILE_NAME, PREVIOUS_FILE_NAME } from '@/backup/backup-files'
import { getEntryKey, listEntries } from '@/domain/entries/entry-tables'
import { addDays } from '@/domain/time/local-date'
import { openDatabase } from '@/storage/database'
import { EXPECTED_ENTRY_COUNT } from '@/storage/stored-values'
import { parseJson } from '@/storage/value-store'
import { createFakeCloudStore } from '../../dev/cloud-store.fake'
import { TestPhone } from '../support/backup-phone'
import { createDrink } from '../support/entry-factories'

/** Two phones on one iCloud account. */
interface Model {
  cloudStore: FakeCloudStore
  phones: TestPhone[]
  epochMs: number
  /** Entries that the user deleted, or that a confirmed dialog counted. */
  releasedKeys: Set<string>
}

/** value in [0, 100) selects the step's date, count, file or fault. */
type Step = (model: Model, phone: TestPhone, value: number) => unknown

const BACKUP_FILE_NAMES = [LATEST_FILE_NAME, PREVIOUS_FILE_NAME]
const RESTORE_LOCATIONS: BackupLocation[] = [
  ...BACKUP_FILE_NAMES.flatMap(fileName => [{ destinationId: 'cloud' as const, fileName }, { destinationId: 'local' as const, fileName }]),
  ...[1, 2, 3].map(number => ({ destinationId: 'local' as const, fileName: `pre-restore-${number}.json` })),
]

function selectItem<Item>(items: readonly Item[], value: number): Item {
  return items[value % items.length]!
}

function listKeys(entries: Entry[]) {
  return entries.map(getEntryKey)
}

/** Returns null for an absent or truncated file. */
function listFileKeys(text: string | undefined) {
  const file = parseJson(text ?? '') as { tables: Parameters<typeof listEntries>[0] } | undefined
  return file ? listKeys(listEntries(file.tables)) : null
}

function subtractKeys(keys: Iterable<string>, otherKeys: Iterable<string>) {
  const otherKeySet = new Set(otherKeys)
  return [...new Set(keys)].filter(key => !otherKeySet.has(key))
}

function getFiles(phone: TestPhone, destinationId: DestinationId) {
  return (destinationId === 'cloud' ? phone.cloudStore : phone.services.localFileStore).files
}

function listKeysInAnyCopy({ phones, cloudStore }: Model) {
  const texts = [cloudStore, ...phones.map(phone => phone.services.localFileStore)].flatMap(store => [...store.files.values()])
  return [...phones.flatMap(phone => listKeys(phone.entries)), ...texts.flatMap(text => listFileKeys(text) ?? [])]
}

async function runRestore(model: Model, phone: TestPhone, location: BackupLocation) {
  const fileKeys = listFileKeys(getFiles(phone, location.destinationId).get(location.fileName)) ?? []
  const localKeys = BACKUP_FILE_NAMES.map(name => listFileKeys(getFiles(phone, 'local').get(name))).find(keys => keys !== null) ?? []
  const droppedKeys = subtractKeys(listKeys(phone.entries), fileKeys)
  const localOnlyKeys = subtractKeys(localKeys, [...fileKeys, ...droppedKeys])
  const previewCount = phone.previews.length

  await phone.restore(location).catch(() => {})

  const preview = phone.previews[previewCount]
  if (preview?.droppedEntryCount === droppedKeys.length)
    droppedKeys.forEach(key => model.releasedKeys.add(key))
  if (preview?.localOnlyEntryCount === localOnlyKeys.length)
    localOnlyKeys.forEach(key => model.releasedKeys.add(key))
}

async function replaceBackup(model: Model, phone: TestPhone, destinationId: DestinationId) {
  const fileKeys = BACKUP_FILE_NAMES.flatMap(name => listFileKeys(getFiles(phone, destinationId).get(name)) ?? [])
  const missingKeys = subtractKeys(fileKeys, listKeys(phone.entries))
  const countedEntryCount = phone.backup[destinationId].pause?.conflict.missingEntryCount ?? 0
  if (subtractKeys(missingKeys, model.releasedKeys).length <= countedEntryCount)
    missingKeys.forEach(key => model.releasedKeys.add(key))
  await phone.replaceBackup(destinationId)
}

const USER_STEPS: Record<string, Step> = {
  logOne: (_model, phone, value) => phone.addEntries([createDrink({ localDate: addDays('2027-01-11', -value % 6) })]),
  logMany: (_model, phone, value) => phone.addEntries(Array.from({ length: value % 30 }, (_, index) => createDrink({ localDate: addDays('2027-01-11', -index % 6) }))),
  delete(model, phone, value) {
    const entries = phone.entries.slice(0, value % 25)
    listKeys(entries).forEach(key => model.releasedKeys.add(key))
    phone.deleteEntries(entries)
  },
  backUp: (_model, phone) => phone.backUp(),
  replaceCloudBackup: (model, phone) => replaceBackup(model, phone, 'cloud'),
  replaceLocalBackup: (model, phone) => replaceBackup(model, phone, 'local'),
  restore: (model, phone, value) => runRestore(model, phone, selectItem(RESTORE_LOCATIONS, value)),
  restoreLatest: (model, phone) => runRestore(model, phone, { destinationId: 'cloud', fileName: LATEST_FILE_NAME }),
  undoRestore: (model, phone) => phone.backup.lastRestore && runRestore(model, phone, { destinationId: 'local', fileName: phone.backup.lastRestore.preRestoreFileName }),
  async launchNextDay(model, phone) {
    model.epochMs += millisecondsInDay
    await phone.launchNextDay()
    if (phone.settings.disclaimerAcceptedAt === null)
      phone.stores.settings.getState().completeFirstLaunch({ waterTargetMl: 2000, volumeUnit: 'ml', weightUnit: 'kg' })
    await phone.enableAutoBackup()
  },
}

/** A fault can destroy an entry's only copy by itself; the app must not destroy any after it. */
const FAULT_STEPS: Record<string, Step> = {
  reinstall(model, phone) {
    model.phones[model.phones.indexOf(phone)] = new TestPhone({ cloudStore: model.cloudStore })
  },
  loseKey: (_model, phone, value) => phone.dataInstance.remove(selectItem(['settings', ...phone.dataInstance.getAllKeys()], value)),
  loseDay: (_model, phone, value) => phone.dataInstance.remove(`day/${addDays('2027-01-11', -value % 6)}`),
  damageDay: (_model, phone, value) => phone.dataInstance.set(`day/${addDays('2027-01-11', -value % 6)}`, '{"drinkEnt'),
  loseDataInstance: (_model, phone) => phone.dataInstance.clearAll(),
  async loseDeviceInstance(_model, phone) {
    phone.services.openKeyValueStore('device').clearAll()
    await phone.launch()
  },
  truncateFile(_model, phone, value) {
    const { destinationId, fileName } = selectItem(RESTORE_LOCATIONS, value)
    getFiles(phone, destinationId).set(fileName, '{"schemaVersion":1,"tab')
  },
  setCloudState: (model, _phone, value) => model.cloudStore.setState(selectItem(['available', 'signedOut', 'available', 'offline', 'notDownloaded', 'full'] as const, value)),
  interruptCloud: (model, _phone, value) => model.cloudStore.failAfterCalls(value % 7),
  interruptLocalFiles: (_model, phone, value) => phone.services.localFileStore.failAfterCalls(value % 7),
}

const stepArbitrary = fc.record({
  name: fc.oneof(
    { weight: 5, arbitrary: fc.constantFrom(...Object.keys(USER_STEPS)) },
    { weight: 3, arbitrary: fc.constant('launchNextDay') },
    { weight: 2, arbitrary: fc.constantFrom(...Object.keys(FAULT_STEPS)) },
  ),
  phoneIndex: fc.constantFrom(0, 0, 0, 1),
  value: fc.integer({ min: 0, max: 99 }),
})

async function runUserStep(model: Model, phone: TestPhone, name: string, value: number) {
  const keysBefore = listKeysInAnyCopy(model)
  await USER_STEPS[name]!(model, phone, value)
  expect(subtractKeys(keysBefore, [...listKeysInAnyCopy(model), ...model.releasedKeys])).toEqual([])

  if (name === 'launchNextDay') {
    expect(openDatabase(phone.services.openKeyValueStore).device.read(EXPECTED_ENTRY_COUNT)).toBe(phone.entries.length)
    model.cloudStore.setState('available')
    phone.services.localFileStore.setState('available')
  }
}

it('removes no entry from every copy unless the user deleted it or confirmed a dialog that counted it', async () => {
  await fc.assert(fc.asyncProperty(fc.array(stepArbitrary, { minLength: 20, maxLength: 50 }), async (steps) => {
    const cloudStore = createFakeCloudStore()
    const phones = [new TestPhone({ cloudStore }), new TestPhone({ cloudStore })]
    const model: Model = { cloudStore, phones, epochMs: phones[0]!.services.clock.getEpochMs(), releasedKeys: new Set() }

    for (const { name, phoneIndex, value } of steps) {
      const phone = phones[phoneIndex]!
      model.epochMs += 60_000
      phone.services.clock.setNow(new Date(model.epochMs).toISOString())
      await (name in USER_STEPS ? runUserStep(model, phone, name, value) : FAULT_STEPS[name]!(model, phone, value))
    }
  }), { seed: 13, numRuns: 150 })
})
