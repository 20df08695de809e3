import type { ReactElement } from 'react'
import type { LocalDate } from '@/domain/time/local-date'
import { router } from 'expo-router'
import PenLine from 'lucide-react-native/icons/pen-line'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/ui/app-text'
import { RowCard, TouchableCard } from '@/components/ui/card'
import { IconBadge } from '@/components/ui/icon-badge'
import { ListRow } from '@/components/ui/list-row'
import { useToday } from '@/hooks/use-clock'
import { useHistory } from '@/hooks/use-history'
import { spacing } from '@/theme/metrics'
import { getMessagePrompt } from './message-prompt'

/** The whole message of localDate, or the prompt to write one. */
export function MessageCard({ localDate }: { localDate: LocalDate }): ReactElement {
  const [message] = useHistory().readDay(localDate).dailyMessages
  const today = useToday()

  function openEditor(): void {
    router.navigate({ pathname: '/message', params: { date: localDate } })
  }

  if (!message) {
    return (
      <RowCard>
        <ListRow icon={PenLine} color="success" title={getMessagePrompt(localDate, today)} onPress={openEditor} />
      </RowCard>
    )
  }
  return (
    <TouchableCard aria-label={`Message, ${message.text}`} accessibilityHint="Edits the message" onPress={openEditor} style={styles.card}>
      <IconBadge icon={PenLine} color="success" />
      <View style={styles.text}>
        <AppText variant="captionStrong" color="success">Message</AppText>
        <AppText>{message.text}</AppText>
      </View>
    </TouchableCard>
  )
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.md },
  text: { flex: 1 },
})
