import type { ReactElement } from 'react'
import type { TimedEntry } from '@/domain/entries/timeline'
import { StyleSheet } from 'react-native'
import Animated, { FadeInUp, LayoutAnimationConfig, LinearTransition } from 'react-native-reanimated'
import { Card, RowSeparator } from '@/components/ui/card'
import { EntryRow } from './entry-row'

export function EntryList({ entries }: { entries: TimedEntry[] }): ReactElement {
  return (
    <Card style={styles.card}>
      <LayoutAnimationConfig skipEntering>
        {entries.map((entry, index) => (
          <Animated.View key={entry.row.id} entering={FadeInUp} layout={LinearTransition}>
            {index > 0 && <RowSeparator />}
            <EntryRow {...entry} />
          </Animated.View>
        ))}
      </LayoutAnimationConfig>
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { padding: 0, overflow: 'hidden' },
})
