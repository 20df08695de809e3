import type { ReactElement, ReactNode } from 'react'
import { useState } from 'react'
import { View } from 'react-native'
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { createThemedStyles } from '@/hooks/use-theme'
import { spacing } from '@/theme/metrics'

/** Scrolling fields above a footer. The footer and the focused field stay above the keyboard. */
export function FormLayout({ footer, children }: { footer: ReactNode, children: ReactNode }): ReactElement {
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  const [footerHeight, setFooterHeight] = useState(0)
  // The keyboard covers the bottom inset, so only the rest of the footer rises above it.
  const raisedFooterHeight = Math.max(0, footerHeight - insets.bottom)

  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={raisedFooterHeight + spacing.xxxl}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        style={styles.scrollView}
        contentContainerStyle={styles.content}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: insets.bottom }}>
        <View style={[styles.footer, { paddingBottom: insets.bottom + spacing.md }]} onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}>
          {footer}
        </View>
      </KeyboardStickyView>
    </>
  )
}

const useStyles = createThemedStyles(colors => ({
  scrollView: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  footer: { gap: spacing.sm, paddingTop: spacing.sm, paddingHorizontal: spacing.lg, backgroundColor: colors.background },
}))
