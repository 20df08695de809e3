import type { ReactElement } from 'react'
import type { FoodEntry, Meal } from '@/domain/entries/entry-schemas'
import type { LocalDate } from '@/domain/time/local-date'
import Repeat from 'lucide-react-native/icons/repeat'
import { Button } from '@/components/ui/button'
import { RowCard } from '@/components/ui/card'
import { ListRow } from '@/components/ui/list-row'
import { getCategoryLabel } from '@/domain/categories/category-rules'
import { sumKcal } from '@/domain/entries/day-totals'
import { useFormatter } from '@/hooks/use-app-context'
import { useFoodCategories } from '@/hooks/use-categories'
import { useLastMeal } from '@/hooks/use-last-meal'

interface RepeatMealCardProps {
  meal: Meal
  localDate: LocalDate
  onRepeat: (foods: FoodEntry[]) => void
}

export function RepeatMealCard({ meal, localDate, onRepeat }: RepeatMealCardProps): ReactElement | null {
  const formatter = useFormatter()
  const categories = useFoodCategories()
  const foods = useLastMeal(meal, localDate)
  if (foods.length === 0)
    return null

  const title = `Repeat last ${meal}`
  const names = foods.map(food => getCategoryLabel('food', categories, food.categoryId).name).join(', ')
  const kcal = sumKcal({ foodEntries: foods })

  return (
    <RowCard>
      <ListRow
        icon={Repeat}
        color="food"
        title={title}
        subtitle={kcal > 0 ? `${names} · ${formatter.formatKcal(kcal).text}` : names}
        trailing={<Button label="Add" aria-label={title} size="small" onPress={() => onRepeat(foods)} />}
      />
    </RowCard>
  )
}
