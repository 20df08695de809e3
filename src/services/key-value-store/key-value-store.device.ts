import type { KeyValueStore } from './key-value-store'
import { createMMKV } from 'react-native-mmkv'

export function openDeviceKeyValueStore(instanceId: string): KeyValueStore {
  // The default strategy discards the whole instance when its checksum fails.
  return createMMKV({ id: instanceId, recoveryStrategy: 'recover-on-error' })
}
