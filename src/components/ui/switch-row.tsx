import type { ReactElement } from 'react'
import type { ListRowProps } from './list-row'
import { Switch } from 'react-native'
import { ListRow } from './list-row'

interface SwitchRowProps extends Pick<ListRowProps, 'icon' | 'color' | 'title' | 'subtitle'> {
  isOn: boolean
  onChange: (isOn: boolean) => void
}

export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  return <ListRow {...rowProps} trailing={<Switch aria-label={rowProps.title} value={isOn} onValueChange={onChange} />} />
}
