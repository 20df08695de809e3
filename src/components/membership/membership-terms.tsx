import type { ReactElement } from 'react'
import type { TouchableProps } from '@/components/ui/touchable'
import type { MembershipActions } from '@/hooks/use-membership-actions'
import { router } from 'expo-router'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'
import { AppText } from '@/components/ui/app-text'
import { Touchable } from '@/components/ui/touchable'
import { useStores } from '@/hooks/use-app-context'
import { useStorefront } from '@/hooks/use-membership-status'
import { sizes, spacing } from '@/theme/metrics'

function TextLink({ label, ...touchableProps }: TouchableProps & { label: string }): ReactElement {
  return (
    <Touchable aria-label={label} style={styles.link} {...touchableProps}>
      <AppText variant="secondary" color="textSecondary">{label}</AppText>
    </Touchable>
  )
}

/** The renewal text and the links that both stores require beside a subscription offer. */
export function MembershipTerms({ actions }: { actions: MembershipActions }): ReactElement {
  const storefront = useStorefront()
  const activeRequest = useStore(useStores().membership, state => state.activeRequest)

  return (
    <View>
      <AppText variant="caption" color="textSecondary" isCentered>{`Renews automatically until you cancel in ${storefront.settingsName}.`}</AppText>
      <View style={styles.links}>
        <TextLink label={activeRequest === 'restore' ? 'Restoring…' : 'Restore purchases'} disabled={activeRequest !== null} onPress={actions.restore} />
        <TextLink role="link" label="Terms" onPress={() => actions.openLink(storefront.termsUrl)} />
        <TextLink role="link" label="Privacy" onPress={() => router.push('/privacy')} />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  link: { minHeight: sizes.touchTarget, justifyContent: 'center', paddingHorizontal: spacing.md },
})
