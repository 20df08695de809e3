import type { ReactElement } from 'react'
import type { CategoryKind } from '@/domain/categories/category-schemas'
import { Stack } from 'expo-router'
import Plus from 'lucide-react-native/icons/plus'
import { useState } from 'react'
import Animated, { useAnimatedRef } from 'react-native-reanimated'
import { AppText } from '@/components/ui/app-text'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { SegmentedControl } from '@/components/ui/segmented-control'
import { stackScreenStyles } from '@/components/ui/stack-screen'
import { StatusMessage } from '@/components/ui/status-message'
import { listActiveCategories } from '@/domain/categories/category-rules'
import { listFoodOptions, toDrinkOption } from '@/domain/logging/log-options'
import { FREE_CATEGORY_LIMIT } from '@/domain/membership/gates'
import { runWithErrorToast } from '@/hooks/toast'
import { useStores } from '@/hooks/use-app-context'
import { useBeverageCategories, useFoodCategories } from '@/hooks/use-categories'
import { useIsMember } from '@/hooks/use-membership'
import { CATEGORY_COLORS, getCategoryIcon } from './category-icons'
import { CategoryList } from './category-list'
import { openCategoryEditor } from './open-category-editor'

const KIND_LABELS: Record<CategoryKind, string> = { drink: 'Drinks', food: 'Foods' }
const EMPTY_STATE_ICONS: Record<CategoryKind, string> = { drink: 'coffee', food: 'salad' }

export function CategoriesScreen(): ReactElement {
  const stores = useStores()
  const isMember = useIsMember()
  const scrollViewRef = useAnimatedRef<Animated.ScrollView>()
  const [kind, setKind] = useState<CategoryKind>('drink')
  const optionsByKind = { drink: listActiveCategories(useBeverageCategories()).map(toDrinkOption), food: listFoodOptions(useFoodCategories()) }
  const options = optionsByKind[kind]
  const createButton = <Button label="Create category" icon={Plus} onPress={() => openCategoryEditor(kind)} />

  function saveOrder(orderedIds: string[]): void {
    const store = kind === 'drink' ? stores.beverageCategories : stores.foodCategories
    runWithErrorToast(() => store.getState().reorderCategories(orderedIds))
  }

  return (
    <Animated.ScrollView ref={scrollViewRef} contentContainerStyle={stackScreenStyles.content}>
      <Stack.Screen options={{ title: 'Categories' }} />
      <SegmentedControl label="Kind of category" options={KIND_LABELS} value={kind} onChange={setKind} />
      {options.length === 0
        ? (
            <Card>
              <StatusMessage icon={getCategoryIcon(kind, EMPTY_STATE_ICONS[kind])} color={CATEGORY_COLORS[kind]} title={`No ${kind}s yet`} message="Each category becomes a tile on Today that logs it in one tap.">
                {createButton}
              </StatusMessage>
            </Card>
          )
        : (
            <>
              <CategoryList key={kind} options={options} scrollViewRef={scrollViewRef} onReorder={saveOrder} />
              {createButton}
              <AppText variant="caption" color="textSecondary" isCentered>
                {`Drag to set the order of your tiles.${isMember ? '' : `\n${Math.min(options.length, FREE_CATEGORY_LIMIT)} of ${FREE_CATEGORY_LIMIT} free categories used.`}`}
              </AppText>
            </>
          )}
    </Animated.ScrollView>
  )
}
