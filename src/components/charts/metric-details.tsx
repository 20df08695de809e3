import type { LucideIcon } from 'lucide-react-native'
import type { ReactElement } from 'react'
import type { BreakdownRow, PeriodChartInput } from '@/domain/charts/chart'
import type { Metric } from '@/domain/charts/metric'
import type { HeartRateReading, Meal } from '@/domain/entries/entry-schemas'
import type { ColorName } from '@/theme/colors'
import Armchair from 'lucide-react-native/icons/armchair'
import Cookie from 'lucide-react-native/icons/cookie'
import Dumbbell from 'lucide-react-native/icons/dumbbell'
import Heart from 'lucide-react-native/icons/heart'
import Moon from 'lucide-react-native/icons/moon'
import Sun from 'lucide-react-native/icons/sun'
import Sunrise from 'lucide-react-native/icons/sunrise'
import { memo } from 'react'
import { getCategoryIcon } from '@/components/categories/category-icons'
import { RowCard } from '@/components/ui/card'
import { ListRow } from '@/components/ui/list-row'
import { GoalPaceCard } from '@/components/weight/goal-pace-card'
import { listMealBreakdown } from '@/domain/charts/food-chart'
import { listContextBreakdown } from '@/domain/charts/heart-rate-chart'
import { listDrinkBreakdown } from '@/domain/charts/water-chart'
import { useBeverageCategories } from '@/hooks/use-categories'

const MEAL_ICONS: Record<Meal, LucideIcon> = { breakfast: Sunrise, lunch: Sun, dinner: Moon, snack: Cookie }
const CONTEXT_ICONS: Record<HeartRateReading['context'], LucideIcon> = { resting: Armchair, exercise: Dumbbell, other: Heart }

interface BreakdownCardProps<Key extends string> {
  rows: Array<BreakdownRow<Key>>
  color: ColorName
  getIcon: (iconKey: Key) => LucideIcon
}

function BreakdownCard<Key extends string>({ rows, color, getIcon }: BreakdownCardProps<Key>): ReactElement | null {
  if (rows.length === 0)
    return null
  return (
    <RowCard>
      {rows.map(({ iconKey, title, subtitle, quantity }) => (
        <ListRow key={title} icon={getIcon(iconKey)} color={color} title={title} titleLineCount={2} subtitle={subtitle} quantity={quantity} />
      ))}
    </RowCard>
  )
}

/** The card below the summary figures. Memoized, because it aggregates the whole period. */
export const MetricDetails = memo(({ metric, input }: { metric: Metric, input: PeriodChartInput }): ReactElement => {
  const categories = useBeverageCategories()

  switch (metric) {
    case 'water':
      return <BreakdownCard rows={listDrinkBreakdown(input, categories)} color="water" getIcon={iconName => getCategoryIcon('drink', iconName)} />
    case 'weight':
      return <GoalPaceCard />
    case 'heartRate':
      return <BreakdownCard rows={listContextBreakdown(input)} color="heartRate" getIcon={context => CONTEXT_ICONS[context]} />
    case 'food':
      return <BreakdownCard rows={listMealBreakdown(input)} color="food" getIcon={meal => MEAL_ICONS[meal]} />
  }
})
