import type { ColorScheme } from '@/theme/colors'
import { useColorScheme } from 'react-native'

export function useSystemScheme(): ColorScheme {
  return useColorScheme() === 'dark' ? 'dark' : 'light'
}
