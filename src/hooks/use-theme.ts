import type { Colors } from '@/theme/colors'
import { use } from 'react'
import { StyleSheet } from 'react-native'
import { ColorSchemeContext } from '@/providers/contexts'
import { COLORS } from '@/theme/colors'

export function useColors(): Colors {
  return COLORS[use(ColorSchemeContext)]
}

/** Builds the styles once per color scheme, and returns the hook that selects the active ones. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(createStyles: (colors: Colors) => Styles): () => Styles {
  const stylesByScheme = { light: StyleSheet.create(createStyles(COLORS.light)), dark: StyleSheet.create(createStyles(COLORS.dark)) }
  return function useStyles() {
    return stylesByScheme[use(ColorSchemeContext)]
  }
}
