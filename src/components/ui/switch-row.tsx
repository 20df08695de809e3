import type { ReactElement } from 'react'
import type { ListRowProps } from './list-row'
import { Platform, Switch } from 'react-native'
import { useColors } from '@/hooks/use-theme'
import { applyOpacity } from '@/theme/colors'
import { ListRow } from './list-row'

interface SwitchRowProps extends Pick<ListRowProps, 'icon' | 'color' | 'title' | 'subtitle'> {
  isOn: boolean
  onChange: (isOn: boolean) => void
}

export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  const colors = useColors()
  // Android's default is the teal of its base theme.
  const androidColors = { trackColor: { false: colors.textDisabled, true: applyOpacity(colors.water, 0.5) }, thumbColor: isOn ? colors.water : colors.onBrand }
  const control = <Switch aria-label={rowProps.title} value={isOn} onValueChange={onChange} {...Platform.select({ android: androidColors })} />
  return <ListRow {...rowProps} trailing={control} />
}
