import type { NativeStackNavigationOptions } from 'expo-router'
import { fonts } from '@/theme/typography'

export const PUSHED_SCREEN_OPTIONS: NativeStackNavigationOptions = {
  title: '',
  headerShadowVisible: false,
  headerBackButtonDisplayMode: 'minimal',
  headerTitleAlign: 'center',
  headerTitleStyle: { fontFamily: fonts.semiBold, fontSize: 17 },
}

/** 'modal', because 'formSheet' has keyboard faults on both platforms. */
export const SHEET_OPTIONS: NativeStackNavigationOptions = {
  presentation: 'modal',
  animation: 'slide_from_bottom',
  headerShown: false,
}
