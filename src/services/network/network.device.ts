import { getNetworkStateAsync } from 'expo-network'

/** Reads the system's network path without contacting a server. */
export async function isDeviceOnline(): Promise<boolean> {
  const { isConnected } = await getNetworkStateAsync()
  return isConnected === true
}
