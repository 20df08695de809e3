export interface PulseCamera {
  isSupported: () => Promise<boolean>
}
