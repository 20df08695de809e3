import type { Billing } from './billing/billing'
import type { Clock } from './clock/clock'
import type { CloudStore } from './cloud-store/cloud-store'
import type { DateTimePicker } from './date-time-picker/date-time-picker'
import type { FileTransfer } from './file-transfer/file-transfer'
import type { OpenKeyValueStore } from './key-value-store/key-value-store'
import type { Notifier } from './notifier/notifier'
import type { PulseCamera } from './pulse-camera/pulse-camera'
import type { System } from './system/system'

/** Everything outside the JavaScript engine that the app depends on. An entry point hands it to Root. */
export interface Services {
  billing: Billing
  clock: Clock
  /** null on Android, which has no iCloud. */
  cloudStore: CloudStore | null
  createId: () => string
  DateTimePicker: DateTimePicker
  fileTransfer: FileTransfer
  /** Files in the app's own directory: the daily local backup and the pre-restore files. */
  localFileStore: CloudStore
  notifier: Notifier
  openKeyValueStore: OpenKeyValueStore
  pulseCamera: PulseCamera
  system: System
}
