import type { FakeCloudStore } from '../../dev/cloud-store.fake'
import type { FakeOptions, FakeServices } from '../../dev/create-fake-services'
import type { BackupLocation } from '@/backup/backup-files'
import type { RestorePreview } from '@/backup/restore'
import type { BackupFile } from '@/domain/backup/backup-file'
import type { DestinationId } from '@/domain/backup/backup-status'
import type { Entry } from '@/domain/entries/entry-tables'
import { millisecondsInDay } from 'date-fns/constants'
import { LATEST_FILE_NAME } from '@/backup/backup-files'
import { listEntries } from '@/domain/entries/entry-tables'
import { addDays } from '@/domain/time/local-date'
import { openDatabase } from '@/storage/database'
import { createStores } from '@/stores/create-stores'
import { createDrink } from './entry-factories'
import { createTestServices } from './test-services'

export const LATEST_CLOUD_FILE: BackupLocation = { destinationId: 'cloud', fileName: LATEST_FILE_NAME }
export const LATEST_LOCAL_FILE: BackupLocation = { destinationId: 'local', fileName: LATEST_FILE_NAME }

/** Returns count drinks, ten a day, going back from 10 January 2027. */
export function createDrinks(count: number): Entry[] {
  return Array.from({ length: count }, (_, index) => createDrink({ localDate: addDays('2027-01-10', -Math.floor(index / 10)) }))
}

export function readStoredEntries(services: FakeServices): Entry[] {
  const database = openDatabase(services.openKeyValueStore)
  return database.listDates().flatMap(localDate => listEntries(database.readDay(localDate)))
}

export function readFile(store: FakeCloudStore, fileName = LATEST_FILE_NAME): BackupFile {
  return JSON.parse(store.files.get(fileName)!)
}

export function readFileEntries(store: FakeCloudStore, fileName = LATEST_FILE_NAME): Entry[] {
  return listEntries(readFile(store, fileName).tables)
}

/** A member's iPhone: the real stores on fakes. Phones that are given the same cloudStore share an iCloud account. */
export class TestPhone {
  readonly services: FakeServices
  readonly cloudStore: FakeCloudStore
  /** Every restore dialog shown so far. */
  readonly previews: RestorePreview[] = []
  stores: ReturnType<typeof createStores>

  constructor({ cloudStore, ...options }: FakeOptions & { cloudStore?: FakeCloudStore } = {}) {
    const services = createTestServices({ membership: 'active', ...options })
    this.cloudStore = cloudStore ?? services.cloudStore!
    this.services = { ...services, cloudStore: this.cloudStore }
    this.stores = createStores(this.services)
  }

  get backup() {
    return this.stores.backup.getState()
  }

  get settings() {
    return this.stores.settings.getState().settings
  }

  get entries() {
    return readStoredEntries(this.services)
  }

  /** The active data instance, for injecting corruption. */
  get dataInstance() {
    return this.services.openKeyValueStore(JSON.parse(this.services.openKeyValueStore('device').getString('activeInstanceId') ?? '"data-a"'))
  }

  async launch() {
    this.stores = createStores(this.services)
    await this.stores.membership.getState().refresh()
    await this.backup.refresh()
  }

  advanceClock(durationMs: number) {
    this.services.clock.setNow(new Date(this.services.clock.getEpochMs() + durationMs).toISOString())
  }

  async launchNextDay() {
    this.advanceClock(millisecondsInDay)
    await this.launch()
  }

  async enableAutoBackup() {
    this.stores.settings.getState().updateSettings({ autoBackup: true })
    await this.backup.refresh()
  }

  /** Advances the clock by a second first, so that every backup has its own createdAt. */
  async backUp(destinationId: DestinationId = 'cloud') {
    this.advanceClock(1000)
    await this.stores.membership.getState().refresh()
    await this.backup.backUp(destinationId)
  }

  replaceBackup(destinationId: DestinationId = 'cloud') {
    return this.backup.backUp(destinationId, this.backup[destinationId].pause?.conflict)
  }

  addEntries(entries: Entry[]) {
    this.stores.entries.getState().applyChange({ added: entries })
  }

  deleteEntries(entries: Entry[]) {
    this.stores.entries.getState().applyChange({ removed: entries })
  }

  restore(location = LATEST_CLOUD_FILE, isConfirmed = true) {
    return this.backup.restoreBackup(location, async preview => this.recordPreview(preview, isConfirmed))
  }

  undoRestore() {
    return this.restore({ destinationId: 'local', fileName: this.backup.lastRestore!.preRestoreFileName })
  }

  importText(text: string) {
    this.services.fileTransfer.setPickedText(text)
    return this.backup.importFile(async preview => this.recordPreview(preview, true))
  }

  private recordPreview(preview: RestorePreview, isConfirmed: boolean) {
    this.previews.push(preview)
    return isConfirmed
  }
}

/** Returns a phone with entryCount drinks, all of them in its one iCloud backup. */
export async function createBackedUpPhone(entryCount: number) {
  const phone = new TestPhone()
  phone.addEntries(createDrinks(entryCount))
  await phone.backUp()
  return phone
}
