import type { LucideIcon } from 'lucide-react-native'
import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useColors } from '@/hooks/use-theme'
import { sizes, spacing } from '@/theme/metrics'
import { AppText } from './app-text'
import { FieldError } from './field-error'

interface FormRowProps {
  icon: LucideIcon
  label?: string
  error?: string
  children: ReactNode
}

/** A row of a RowCard with a label, a control and the control's error. The control wraps below the label when space runs out. */
export function FormRow({ icon: Icon, label, error, children }: FormRowProps): ReactElement {
  const colors = useColors()
  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <Icon size={20} color={colors.textSecondary} />
        <View style={styles.content}>
          {label !== undefined && <AppText>{label}</AppText>}
          <View style={styles.control}>{children}</View>
        </View>
      </View>
      <FieldError>{error}</FieldError>
    </View>
  )
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: sizes.row - 2 * spacing.xs },
  content: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  control: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'flex-end', gap: 6 },
})
