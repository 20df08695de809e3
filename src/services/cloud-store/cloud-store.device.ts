import type { CloudStore } from './cloud-store'
import type { ICloudModule } from './icloud-store'
import { requireNativeModule } from 'expo'
import { Platform } from 'react-native'
import { isDeviceOnline } from '@/services/network/network.device'
import { createICloudStore } from './icloud-store'

/** Returns null on Android, which has no iCloud. */
export function createDeviceCloudStore(): CloudStore | null {
  return Platform.OS === 'ios' ? createICloudStore(requireNativeModule<ICloudModule>('ICloudStore'), isDeviceOnline) : null
}
