import type { Services } from './services'
import { randomUUID } from 'expo-crypto'
import { createDeviceBilling } from './billing/billing.device'
import { createDeviceClock } from './clock/clock.device'
import { createDeviceCloudStore } from './cloud-store/cloud-store.device'
import { createDeviceLocalFileStore } from './cloud-store/local-file-store.device'
import { DeviceDateTimePicker } from './date-time-picker/date-time-picker.device'
import { createDeviceFileTransfer } from './file-transfer/file-transfer.device'
import { openDeviceKeyValueStore } from './key-value-store/key-value-store.device'
import { createDeviceNotifier } from './notifier/notifier.device'
import { createDevicePulseCamera } from './pulse-camera/pulse-camera.device'
import { createDeviceSystem } from './system/system.device'

export function createDeviceServices(): Services {
  return {
    billing: createDeviceBilling(),
    clock: createDeviceClock(),
    cloudStore: createDeviceCloudStore(),
    createId: randomUUID,
    DateTimePicker: DeviceDateTimePicker,
    fileTransfer: createDeviceFileTransfer(),
    localFileStore: createDeviceLocalFileStore(),
    notifier: createDeviceNotifier(),
    openKeyValueStore: openDeviceKeyValueStore,
    pulseCamera: createDevicePulseCamera(),
    system: createDeviceSystem(),
  }
}
