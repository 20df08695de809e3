import type { ReactElement, ReactNode } from 'react'
import type { ViewProps } from 'react-native'
import type { TouchableProps } from './touchable'
import { Children, Fragment, isValidElement } from 'react'
import { View } from 'react-native'
import { createThemedStyles } from '@/hooks/use-theme'
import { radius, spacing } from '@/theme/metrics'
import { Touchable } from './touchable'

export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  const styles = useStyles()
  return <View style={[styles.card, style]} {...viewProps} />
}

export function TouchableCard({ style, ...touchableProps }: TouchableProps): ReactElement {
  const styles = useStyles()
  return <Touchable style={[styles.card, style]} {...touchableProps} />
}

export function RowSeparator(): ReactElement {
  const styles = useStyles()
  return <View style={styles.separator} />
}

/** A card of rows with a separator between them. Each row brings its own horizontal padding. */
export function RowCard({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles()
  return (
    <Card style={styles.rows}>
      {Children.toArray(children).filter(isValidElement).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <RowSeparator />}
          {row}
        </Fragment>
      ))}
    </Card>
  )
}

const useStyles = createThemedStyles(colors => ({
  card: { padding: spacing.lg, borderRadius: radius.card, borderCurve: 'continuous', borderWidth: 1, borderColor: colors.border, backgroundColor: colors.card },
  rows: { padding: 0, overflow: 'hidden' },
  separator: { height: 1, marginHorizontal: spacing.lg, backgroundColor: colors.border },
}))
