import type { ReactElement } from 'react'
import type { Feature } from '@/components/ui/feature-row'
import { router } from 'expo-router'
import Droplet from 'lucide-react-native/icons/droplet'
import HeartPulse from 'lucide-react-native/icons/heart-pulse'
import Lock from 'lucide-react-native/icons/lock'
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { RecoveryBanner } from '@/components/backup/recovery-banner'
import { DisclaimerCard } from '@/components/settings/disclaimer-card'
import { AppIcon } from '@/components/ui/app-icon'
import { AppText } from '@/components/ui/app-text'
import { Button } from '@/components/ui/button'
import { FeatureRow } from '@/components/ui/feature-row'
import { spacing } from '@/theme/metrics'

const FEATURES: Feature[] = [
  { icon: Droplet, color: 'water', title: 'Log in one tap', description: 'Your own drinks and meals' },
  { icon: HeartPulse, color: 'heartRate', title: 'See how you change', description: 'Water, food, weight and heart rate' },
  { icon: Lock, color: 'success', title: 'Private by design', description: 'No account. It stays on your phone.' },
]

export default function WelcomeRoute(): ReactElement {
  const insets = useSafeAreaInsets()
  const isShortScreen = useWindowDimensions().height < 700

  // The button scrolls with the disclaimer, so it cannot be pressed while the disclaimer is off screen.
  return (
    <ScrollView style={{ marginTop: insets.top }} contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.md }]}>
      <View style={[styles.introduction, isShortScreen && styles.shortIntroduction]}>
        {!isShortScreen && <AppIcon />}
        <AppText role="heading" variant="title" style={styles.title}>{'Welcome to\nBrimwell'}</AppText>
        {FEATURES.map(feature => <FeatureRow key={feature.title} {...feature} />)}
      </View>
      <DisclaimerCard />
      <RecoveryBanner />
      <Button label="Accept and continue" onPress={() => router.navigate('/welcome/setup')} />
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.lg },
  introduction: { flexGrow: 1, justifyContent: 'center', gap: spacing.xl, paddingHorizontal: spacing.md, paddingVertical: spacing.xxl },
  shortIntroduction: { gap: spacing.lg, paddingHorizontal: 0, paddingVertical: spacing.sm },
  title: { marginTop: spacing.sm, fontSize: 36, lineHeight: 42 },
})
