import type { ReactElement } from 'react'
import type { Settings } from '@/domain/settings/settings'
import Constants from 'expo-constants'
import { router } from 'expo-router'
import Droplet from 'lucide-react-native/icons/droplet'
import LayoutGrid from 'lucide-react-native/icons/layout-grid'
import ShieldCheck from 'lucide-react-native/icons/shield-check'
import { StyleSheet } from 'react-native'
import { BackupRow } from '@/components/backup/backup-row'
import { MembershipCard } from '@/components/membership/membership-card'
import { RemindersRow } from '@/components/reminders/reminders-row'
import { AppText } from '@/components/ui/app-text'
import { RowCard } from '@/components/ui/card'
import { ListRow } from '@/components/ui/list-row'
import { SectionTitle } from '@/components/ui/section-title'
import { SegmentedControl } from '@/components/ui/segmented-control'
import { TabScreen } from '@/components/ui/tab-screen'
import { WeightGoalRow } from '@/components/weight/weight-goal-row'
import { listActiveCategories } from '@/domain/categories/category-rules'
import { runWithErrorToast } from '@/hooks/toast'
import { useFormatter, useStores } from '@/hooks/use-app-context'
import { useBeverageCategories, useFoodCategories } from '@/hooks/use-categories'
import { useSettings } from '@/hooks/use-settings'
import { spacing } from '@/theme/metrics'

const APPEARANCE_LABELS: Record<Settings['appearance'], string> = { system: 'System', light: 'Light', dark: 'Dark' }

export default function MeRoute(): ReactElement {
  const stores = useStores()
  const formatter = useFormatter()
  const { waterTargetMl, appearance } = useSettings()
  const categoryCount = listActiveCategories([...useBeverageCategories(), ...useFoodCategories()]).length

  return (
    <TabScreen title="Me">
      <MembershipCard />
      <RowCard>
        <WeightGoalRow />
        <ListRow icon={LayoutGrid} color="food" title="Categories" value={categoryCount > 0 ? String(categoryCount) : 'None yet'} onPress={() => router.navigate('/me/categories')} />
        <RemindersRow />
        <ListRow icon={Droplet} color="water" title="Units and target" value={formatter.formatTotalVolume(waterTargetMl).text} onPress={() => router.navigate('/units')} />
      </RowCard>
      <RowCard>
        <BackupRow />
        <ListRow icon={ShieldCheck} color="success" title="Disclaimer and privacy" onPress={() => router.navigate('/privacy')} />
      </RowCard>
      <SectionTitle>Appearance</SectionTitle>
      <SegmentedControl
        label="Appearance"
        options={APPEARANCE_LABELS}
        value={appearance}
        onChange={value => runWithErrorToast(() => stores.settings.getState().updateSettings({ appearance: value }))}
      />
      <AppText variant="caption" color="textSecondary" isCentered style={styles.version}>
        {`Brimwell ${Constants.expoConfig?.version ?? ''} · No account. No tracking.`}
      </AppText>
    </TabScreen>
  )
}

const styles = StyleSheet.create({
  version: { marginTop: spacing.sm },
})
