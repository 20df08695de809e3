import type { ReactElement } from 'react'
import type { SegmentedControlProps } from './segmented-control-props'
import { View } from 'react-native'
import { useIsLargeText } from '@/hooks/use-is-compact'
import { createThemedStyles } from '@/hooks/use-theme'
import { radius, sizes, spacing } from '@/theme/metrics'
import { AppText } from './app-text'
import { Touchable } from './touchable'

const TRACK_PADDING = 3

export function SegmentedControl<Value extends string>({ label, options, value, onChange }: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles()
  const isLargeText = useIsLargeText()
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, isLargeText && styles.wrapped]}>
      {(Object.keys(options) as Value[]).map(option => (
        <Touchable
          key={option}
          role="radio"
          aria-checked={option === value}
          hitSlop={TRACK_PADDING}
          onPress={() => onChange(option)}
          style={[styles.segment, option === value && styles.selected]}
        >
          <AppText variant={option === value ? 'labelStrong' : 'label'} color={option === value ? 'text' : 'textSecondary'} numberOfLines={1}>
            {options[option]}
          </AppText>
        </Touchable>
      ))}
    </View>
  )
}

const useStyles = createThemedStyles(colors => ({
  track: { flexDirection: 'row', padding: TRACK_PADDING, borderRadius: sizes.touchTarget / 2, backgroundColor: colors.control },
  wrapped: { flexWrap: 'wrap' },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.touchTarget - 2 * TRACK_PADDING,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.pill,
  },
  selected: { backgroundColor: colors.controlSelected, boxShadow: '0 1px 3px rgba(0, 0, 0, 0.14)' },
}))
