import type { ReactElement, ReactNode } from 'react'
import { useNavigation } from 'expo-router'
import Trash from 'lucide-react-native/icons/trash'
import X from 'lucide-react-native/icons/x'
import { useEffect } from 'react'
import { Platform, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { hideToast } from '@/hooks/toast'
import { createThemedStyles } from '@/hooks/use-theme'
import { spacing } from '@/theme/metrics'
import { AppText } from './app-text'
import { Button } from './button'
import { FieldError } from './field-error'
import { FormLayout } from './form-layout'
import { IconButton } from './icon-button'

interface SheetProps {
  title?: string
  /** A control before the Close button. */
  accessory?: ReactNode
  footer?: ReactNode
  children: ReactNode
}

/** The frame of every route in (sheets). */
export function Sheet({ title, accessory, footer, children }: SheetProps): ReactElement {
  const styles = useStyles()
  const navigation = useNavigation()
  const insets = useSafeAreaInsets()

  // On Android an earlier toast would cover the footer.
  useEffect(hideToast, [])

  // An iOS sheet starts below the status bar; elsewhere it fills the screen.
  return (
    <View style={[styles.sheet, { paddingTop: Platform.OS === 'ios' ? 0 : insets.top }]}>
      <View style={styles.header}>
        <View style={styles.title}>
          {title !== undefined && <AppText role="heading" variant="heading">{title}</AppText>}
        </View>
        {accessory}
        <IconButton icon={X} label="Close" onPress={() => navigation.goBack()} />
      </View>
      <FormLayout footer={footer}>{children}</FormLayout>
    </View>
  )
}

interface FormSheetProps {
  title: string
  /** The saveError of useSheet. */
  saveError: string | null
  onSave: () => void
  /** Adds a Delete button to the header. */
  onDelete?: () => void
  children: ReactNode
}

/** A Sheet with a Save button, for a form controlled by useSheet. */
export function FormSheet({ title, saveError, onSave, onDelete, children }: FormSheetProps): ReactElement {
  return (
    <Sheet
      title={title}
      accessory={onDelete && <IconButton icon={Trash} label="Delete" onPress={onDelete} />}
      footer={(
        <>
          <FieldError>{saveError}</FieldError>
          <Button label="Save" onPress={onSave} />
        </>
      )}
    >
      {children}
    </Sheet>
  )
}

const useStyles = createThemedStyles(colors => ({
  sheet: { flex: 1, backgroundColor: colors.background },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.lg, paddingBottom: spacing.md },
  title: { flex: 1 },
}))
