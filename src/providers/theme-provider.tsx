import type { ReactElement, ReactNode } from 'react'
import type { Settings } from '@/domain/settings/settings'
import type { System } from '@/services/system/system'
import { DarkTheme, DefaultTheme, ThemeProvider as NavigationThemeProvider } from 'expo-router'
import { StatusBar } from 'expo-status-bar'
import { useEffect } from 'react'
import { COLORS } from '@/theme/colors'
import { ColorSchemeContext } from './contexts'
import { useSystemScheme } from './use-system-scheme'

interface ThemeProviderProps {
  appearance: Settings['appearance']
  system: System
  children: ReactNode
}

export function ThemeProvider({ appearance, system, children }: ThemeProviderProps): ReactElement {
  const systemScheme = useSystemScheme()
  const scheme = appearance === 'system' ? systemScheme : appearance
  const { background, text, border } = COLORS[scheme]
  const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme

  useEffect(() => system.setAppearance(appearance), [system, appearance])

  return (
    <ColorSchemeContext value={scheme}>
      <NavigationThemeProvider value={{ ...baseTheme, colors: { ...baseTheme.colors, background, card: background, primary: text, text, border } }}>
        <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
        {children}
      </NavigationThemeProvider>
    </ColorSchemeContext>
  )
}
