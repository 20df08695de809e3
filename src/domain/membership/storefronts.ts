export type Storefront = 'appStore' | 'googlePlay'

export interface StorefrontDetails {
  /** The name as it appears inside a sentence. */
  name: string
  /** Where the user cancels a subscription. */
  settingsName: string
  termsUrl: string
  manageUrl: string
  /** false when expiresAt is the app's own estimate, which is never displayed. */
  reportsExpiry: boolean
}

export const STOREFRONTS: Record<Storefront, StorefrontDetails> = {
  appStore: {
    name: 'the App Store',
    settingsName: 'Settings',
    termsUrl: 'https://www.apple.com/legal/internet-services/itunes/dev/stdeula/',
    manageUrl: 'https://apps.apple.com/account/subscriptions',
    reportsExpiry: true,
  },
  googlePlay: {
    name: 'Google Play',
    settingsName: 'Google Play',
    termsUrl: 'https://play.google.com/about/play-terms/',
    manageUrl: 'https://play.google.com/store/account/subscriptions',
    reportsExpiry: false,
  },
}
