import type { ReactElement } from 'react'
import type { ToastConfig } from 'react-native-toast-message'
import type { ToastContent } from '@/hooks/toast'
import Check from 'lucide-react-native/icons/check'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import { Platform, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import Toast from 'react-native-toast-message'
import { hideToast } from '@/hooks/toast'
import { createThemedStyles, useColors } from '@/hooks/use-theme'
import { sizes, spacing } from '@/theme/metrics'
import { AppText } from './app-text'
import { Touchable } from './touchable'

/** The tab bar's height above the bottom inset, plus a gap. */
const TOAST_BOTTOM_OFFSET = Platform.OS === 'android' ? 92 : 60

function ToastPill({ content, isVisible }: { content: ToastContent, isVisible: boolean }): ReactElement {
  const styles = useStyles()
  const colors = useColors()
  const { message, isError, action } = content
  const Icon = isError ? CircleAlert : Check

  function runAction(): void {
    hideToast()
    action?.onPress()
  }

  // The library keeps a hidden toast mounted, so it is hidden from touches and screen readers here.
  // Its swipe gesture starts after 2 pt of movement, and would cancel an ordinary tap on a cancelable button.
  return (
    <View aria-hidden={!isVisible} style={[styles.pill, !isVisible && styles.hidden]}>
      <Icon size={18} color={colors.textInverse} strokeWidth={2.5} />
      <AppText variant="label" color="textInverse" style={styles.message}>{message}</AppText>
      {action && (
        <Touchable cancelable={false} onPress={runAction} style={styles.action}>
          <AppText variant="labelStrong" color="textInverse">{action.label}</AppText>
        </Touchable>
      )}
    </View>
  )
}

const toastConfig: ToastConfig = {
  pill: ({ props, isVisible }) => props?.message ? <ToastPill content={props} isVisible={isVisible} /> : null,
}

export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets()
  return <Toast type="pill" config={toastConfig} position="bottom" bottomOffset={insets.bottom + TOAST_BOTTOM_OFFSET} />
}

const useStyles = createThemedStyles(colors => ({
  pill: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.button,
    marginHorizontal: spacing.lg,
    paddingHorizontal: spacing.xl,
    borderRadius: sizes.button / 2,
    backgroundColor: colors.text,
    boxShadow: '0 6px 20px rgba(0, 0, 0, 0.2)',
  },
  hidden: { pointerEvents: 'none' },
  message: { flex: 1, paddingVertical: spacing.sm },
  action: { alignSelf: 'stretch', justifyContent: 'center', marginRight: -spacing.xl, paddingHorizontal: spacing.xl },
}))
