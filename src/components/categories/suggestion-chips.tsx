import type { ReactElement } from 'react'
import type { CategoryKind } from '@/domain/categories/category-schemas'
import type { CategorySuggestion } from '@/domain/categories/category-suggestions'
import { ScrollView, StyleSheet } from 'react-native'
import { Chip } from '@/components/ui/chip'
import { spacing } from '@/theme/metrics'
import { getCategoryIcon } from './category-icons'

interface SuggestionChipsProps {
  kind: CategoryKind
  suggestions: CategorySuggestion[]
  typedName: string
  onSelect: (suggestion: CategorySuggestion) => void
}

export function SuggestionChips({ kind, suggestions, typedName, onSelect }: SuggestionChipsProps): ReactElement {
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} keyboardShouldPersistTaps="handled" style={styles.scrollView} contentContainerStyle={styles.content}>
      {suggestions.map(suggestion => (
        <Chip
          key={suggestion.name}
          label={suggestion.name}
          aria-label={`Use suggestion ${suggestion.name}`}
          icon={getCategoryIcon(kind, suggestion.icon)}
          isSelected={suggestion.name === typedName}
          onPress={() => onSelect(suggestion)}
        />
      ))}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, marginHorizontal: -spacing.lg },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
})
