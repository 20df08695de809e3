import type { FakeBilling, FakeBillingOptions } from './billing.fake'
import type { FakeClock, FakeClockOptions } from './clock.fake'
import type { FakeCloudStore, FakeCloudStoreOptions } from './cloud-store.fake'
import type { FakeFileTransfer, FakeFileTransferOptions } from './file-transfer.fake'
import type { FakeStorage } from './key-value-store.fake'
import type { FakeNotifier, FakeNotifierOptions } from './notifier.fake'
import type { FakePulseCamera, FakePulseCameraOptions } from './pulse-camera.fake'
import type { SampleDataOptions } from './sample-data/seed-sample-data'
import type { FakeSystem } from './system.fake'
import type { Services } from '@/services/services'
import { createFakeBilling } from './billing.fake'
import { createFakeClock } from './clock.fake'
import { createFakeCloudStore } from './cloud-store.fake'
import { createFakeFileTransfer } from './file-transfer.fake'
import { createSequentialId } from './id-generator.fake'
import { createFakeStorage } from './key-value-store.fake'
import { createFakeNotifier } from './notifier.fake'
import { createFakePulseCamera } from './pulse-camera.fake'
import { seedSampleData } from './sample-data/seed-sample-data'
import { createFakeSystem } from './system.fake'

/** Each fake parses its own keys, so the same object comes from a test or from the preview's query string. */
export type FakeOptions = FakeBillingOptions & FakeClockOptions & FakeCloudStoreOptions & FakeFileTransferOptions
  & FakeNotifierOptions & FakePulseCameraOptions & SampleDataOptions & { operatingSystem?: 'ios' | 'android' }

export interface FakeServices extends Services {
  billing: FakeBilling
  clock: FakeClock
  cloudStore: FakeCloudStore | null
  fileTransfer: FakeFileTransfer
  localFileStore: FakeCloudStore
  notifier: FakeNotifier
  pulseCamera: FakePulseCamera
  storage: FakeStorage
  system: FakeSystem
}

export function createFakeServices(options: FakeOptions = {}): FakeServices {
  const storage = createFakeStorage()
  const services: FakeServices = {
    billing: createFakeBilling(options),
    clock: createFakeClock(options),
    cloudStore: options.operatingSystem === 'android' ? null : createFakeCloudStore(options),
    createId: createSequentialId,
    DateTimePicker: ({ renderButton }) => renderButton(() => {}),
    fileTransfer: createFakeFileTransfer(options),
    localFileStore: createFakeCloudStore(),
    notifier: createFakeNotifier(options),
    openKeyValueStore: storage.openKeyValueStore,
    pulseCamera: createFakePulseCamera(options),
    storage,
    system: createFakeSystem(),
  }
  seedSampleData(services, options)
  return services
}
