import type { ReactElement } from 'react'
import type { ListRowProps } from '@/components/ui/list-row'
import { ActivityIndicator } from 'react-native'
import { ListRow } from '@/components/ui/list-row'
import { useColors } from '@/hooks/use-theme'

/** A row that shows a spinner and ignores presses while its work runs. */
export function BusyRow({ isBusy, onPress, disabled, ...rowProps }: ListRowProps & { isBusy: boolean }): ReactElement {
  const colors = useColors()
  return isBusy
    ? <ListRow {...rowProps} trailing={<ActivityIndicator aria-label="Working" color={colors.textSecondary} />} />
    : <ListRow {...rowProps} onPress={onPress} disabled={disabled} />
}
