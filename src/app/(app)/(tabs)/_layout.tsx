import type { ReactElement } from 'react'
import { NativeTabs } from 'expo-router/unstable-native-tabs'
import { Platform } from 'react-native'
import { useColors } from '@/hooks/use-theme'
import { fonts } from '@/theme/typography'

const TABS = [
  { name: '(today)', label: 'Today', sf: { default: 'drop', selected: 'drop.fill' }, md: 'water_drop' },
  { name: 'charts', label: 'Charts', sf: { default: 'chart.bar', selected: 'chart.bar.fill' }, md: 'bar_chart' },
  { name: 'measure', label: 'Measure', sf: { default: 'heart', selected: 'heart.fill' }, md: 'ecg_heart' },
  { name: 'calendar', label: 'Calendar', sf: 'calendar', md: 'calendar_month' },
  { name: 'me', label: 'Me', sf: { default: 'person.crop.circle', selected: 'person.crop.circle.fill' }, md: 'account_circle' },
] as const

export const unstable_settings = { anchor: '(today)' }

export default function TabsLayout(): ReactElement {
  const colors = useColors()

  // On iOS the content scrolls behind the bar, and each screen adds its own clearance. On Android the bar is opaque.
  return (
    <NativeTabs
      backgroundColor={Platform.OS === 'ios' ? undefined : colors.card}
      indicatorColor={colors.control}
      iconColor={{ default: colors.textSecondary, selected: colors.text }}
      labelStyle={{ default: { color: colors.textSecondary, fontFamily: fonts.medium }, selected: { color: colors.text, fontFamily: fonts.semiBold } }}
      labelVisibilityMode="labeled"
      disableTransparentOnScrollEdge
    >
      {TABS.map(({ name, label, sf, md }) => (
        <NativeTabs.Trigger key={name} name={name} disableAutomaticContentInsets={Platform.OS === 'ios'}>
          <NativeTabs.Trigger.Label>{label}</NativeTabs.Trigger.Label>
          <NativeTabs.Trigger.Icon sf={sf} md={md} />
        </NativeTabs.Trigger>
      ))}
    </NativeTabs>
  )
}
