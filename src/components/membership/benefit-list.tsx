import type { ReactElement } from 'react'
import type { Feature } from '@/components/ui/feature-row'
import type { Gate } from '@/domain/membership/gates'
import ChartLine from 'lucide-react-native/icons/chart-line'
import CloudUpload from 'lucide-react-native/icons/cloud-upload'
import LayoutGrid from 'lucide-react-native/icons/layout-grid'
import { StyleSheet, View } from 'react-native'
import { FeatureRow } from '@/components/ui/feature-row'
import { spacing } from '@/theme/metrics'

const BENEFITS: Record<Gate, Feature> = {
  cloudBackup: { icon: CloudUpload, color: 'water', title: 'iCloud backup', description: 'Automatic, every day' },
  chartRanges: { icon: ChartLine, color: 'weight', title: 'Every chart range', description: 'A full year, or any dates' },
  categories: { icon: LayoutGrid, color: 'food', title: 'Unlimited categories', description: 'For all your drinks and meals' },
}

export function BenefitList({ gates }: { gates: Gate[] }): ReactElement {
  return (
    <View style={styles.list}>
      {gates.map(gate => <FeatureRow key={gate} {...BENEFITS[gate]} />)}
    </View>
  )
}

const styles = StyleSheet.create({
  list: { gap: spacing.md, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
})
