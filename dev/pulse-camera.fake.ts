import type { PulseCamera } from '@/services/pulse-camera/pulse-camera'

export interface FakePulseCameraOptions {}

export type FakePulseCamera = PulseCamera

export function createFakePulseCamera(_options: FakePulseCameraOptions = {}): FakePulseCamera {
  return { isSupported: async () => true }
}
