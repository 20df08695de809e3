import type { Billing } from './billing'
import type { PlayBillingModule } from './play-billing-module'
import type { StoreKitModule } from './storekit-billing'
import { requireNativeModule } from 'expo'
import { Platform } from 'react-native'
import { isDeviceOnline } from '@/services/network/network.device'
import { createPlayBilling } from './play-billing'
import { createStoreKitBilling } from './storekit-billing'

export function createDeviceBilling(): Billing {
  return Platform.OS === 'ios'
    ? createStoreKitBilling({ storeKit: requireNativeModule<StoreKitModule>('StoreKitBilling'), isOnline: isDeviceOnline, getEpochMs: Date.now })
    : createPlayBilling({ play: requireNativeModule<PlayBillingModule>('PlayBilling'), getEpochMs: Date.now })
}
