import type { ReactElement } from 'react'
import type { LocalDate } from '@/domain/time/local-date'
import { router } from 'expo-router'
import HeartPulse from 'lucide-react-native/icons/heart-pulse'
import Plus from 'lucide-react-native/icons/plus'
import { StyleSheet, View } from 'react-native'
import { Button } from '@/components/ui/button'
import { useIsCompact } from '@/hooks/use-is-compact'
import { spacing } from '@/theme/metrics'

/** With localDate null the sheets follow the clock. A past date has no Measure button, since a pulse is measured now. */
export function AddButtons({ localDate }: { localDate: LocalDate | null }): ReactElement {
  const buttonStyle = [styles.button, useIsCompact() && localDate === null && styles.halfRow]
  const openSheet = (pathname: '/drink' | '/food' | '/weight'): void => router.navigate({ pathname, params: { date: localDate ?? undefined } })

  return (
    <View style={styles.row}>
      <Button label="Drink" aria-label="Add drink" icon={Plus} size="small" onPress={() => openSheet('/drink')} style={buttonStyle} />
      <Button label="Food" aria-label="Add food" icon={Plus} size="small" onPress={() => openSheet('/food')} style={buttonStyle} />
      <Button label="Weight" aria-label="Add weight" icon={Plus} size="small" variant="outline" onPress={() => openSheet('/weight')} style={buttonStyle} />
      {localDate === null && <Button label="Measure" icon={HeartPulse} size="small" variant="outline" onPress={() => router.navigate('/measure')} style={buttonStyle} />}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  button: { flexGrow: 1, paddingHorizontal: spacing.sm },
  halfRow: { minWidth: '40%' },
})
