import type { ReactElement, ReactNode } from 'react'
import { Stack } from 'expo-router'
import { ScrollView, StyleSheet } from 'react-native'
import { sizes, spacing } from '@/theme/metrics'

interface StackScreenProps {
  title: string
  children: ReactNode
}

/** A pushed screen: the platform's header above scrolling cards. The bottom padding clears the tab bar or a toast. */
export function StackScreen({ title, children }: StackScreenProps): ReactElement {
  return (
    <ScrollView contentContainerStyle={stackScreenStyles.content}>
      <Stack.Screen options={{ title }} />
      {children}
    </ScrollView>
  )
}

export const stackScreenStyles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, paddingTop: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: sizes.tabBarClearance },
})
