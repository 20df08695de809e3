import type { LucideIcon } from 'lucide-react-native'
import type { ReactElement } from 'react'
import type { Gate } from '@/domain/membership/gates'
import type { ColorName } from '@/theme/colors'
import ChartLine from 'lucide-react-native/icons/chart-line'
import Check from 'lucide-react-native/icons/check'
import CloudUpload from 'lucide-react-native/icons/cloud-upload'
import LayoutGrid from 'lucide-react-native/icons/layout-grid'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/ui/app-text'
import { IconBadge } from '@/components/ui/icon-badge'
import { useIsMember } from '@/hooks/use-membership'
import { useColors } from '@/hooks/use-theme'
import { spacing } from '@/theme/metrics'

const BENEFITS: Record<Gate, { icon: LucideIcon, color: ColorName, title: string, description: string }> = {
  cloudBackup: { icon: CloudUpload, color: 'water', title: 'iCloud backup', description: 'Automatic, every day' },
  chartRanges: { icon: ChartLine, color: 'weight', title: 'Every chart range', description: 'A full year, or any dates you pick' },
  categories: { icon: LayoutGrid, color: 'food', title: 'Unlimited categories', description: 'For all your drinks and meals' },
}

export function BenefitList({ gates }: { gates: Gate[] }): ReactElement {
  const colors = useColors()
  const isMember = useIsMember()

  return (
    <View style={styles.list}>
      {gates.map(gate => BENEFITS[gate]).map(({ icon, color, title, description }) => (
        <View key={title} accessible style={styles.row}>
          <IconBadge icon={icon} color={color} size={44} />
          <View style={styles.text}>
            <AppText variant="bodyStrong">{title}</AppText>
            <AppText variant="secondary" color="textSecondary">{description}</AppText>
          </View>
          {isMember && <Check size={20} color={colors.success} strokeWidth={2.5} />}
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  list: { gap: spacing.md, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
})
