import type { ReactElement, ReactNode } from 'react'
import { ScrollView, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { createThemedStyles } from '@/hooks/use-theme'
import { sizes, spacing } from '@/theme/metrics'
import { AppText } from './app-text'

interface TabScreenProps {
  title: string
  /** The line above the title. */
  eyebrow?: ReactNode
  /** A control beside the title. */
  accessory?: ReactNode
  children: ReactNode
}

/** The first screen of a tab: a large title above scrolling cards. */
export function TabScreen({ title, eyebrow, accessory, children }: TabScreenProps): ReactElement {
  const styles = useStyles()
  const insets = useSafeAreaInsets()

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <ScrollView contentContainerStyle={styles.content} showsVerticalScrollIndicator={false}>
        <View>
          <View style={styles.eyebrow}>{eyebrow}</View>
          <View style={styles.titleLine}>
            <AppText role="heading" variant="title">{title}</AppText>
            {accessory}
          </View>
        </View>
        {children}
      </ScrollView>
    </View>
  )
}

const useStyles = createThemedStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, gap: spacing.md, paddingTop: spacing.xs, paddingHorizontal: spacing.lg, paddingBottom: sizes.tabBarClearance },
  eyebrow: { minHeight: 20 },
  titleLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between', gap: spacing.sm },
}))
