import type { ReactElement } from 'react'
import { LinearGradient } from 'expo-linear-gradient'
import BadgeCheck from 'lucide-react-native/icons/badge-check'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import Sparkles from 'lucide-react-native/icons/sparkles'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'
import { AppText } from '@/components/ui/app-text'
import { Touchable } from '@/components/ui/touchable'
import { useServices, useStores } from '@/hooks/use-app-context'
import { openMembership, useIsMember } from '@/hooks/use-membership'
import { useMembershipStatusText } from '@/hooks/use-membership-status'
import { useColors } from '@/hooks/use-theme'
import { brandGradient } from '@/theme/colors'
import { radius, spacing } from '@/theme/metrics'

export function MembershipCard(): ReactElement {
  const colors = useColors()
  const isMember = useIsMember()
  const isFree = useStore(useStores().membership, state => state.status === 'free')
  const statusText = useMembershipStatusText()
  const benefitsText = useServices().cloudStore ? 'iCloud backup, every chart, no limits' : 'Every chart, unlimited categories'
  const subtitle = isFree ? benefitsText : statusText
  const Icon = isMember ? BadgeCheck : Sparkles

  return (
    <Touchable aria-label={`Membership, ${subtitle}`} onPress={() => openMembership()}>
      <LinearGradient colors={brandGradient} start={{ x: 0, y: 0 }} end={{ x: 1, y: 1 }} style={styles.card}>
        <Icon size={28} color={colors.onBrand} />
        <View style={styles.text}>
          <AppText variant="subheading" color="onBrand">Membership</AppText>
          <AppText variant="secondary" color="onBrand">{subtitle}</AppText>
        </View>
        <ChevronRight size={18} color={colors.onBrand} />
      </LinearGradient>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.lg, borderRadius: radius.card, borderCurve: 'continuous' },
  text: { flex: 1 },
})
