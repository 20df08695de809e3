import type { Href } from 'expo-router'
import type { LucideIcon } from 'lucide-react-native'
import type { Metric } from '@/domain/charts/metric'
import type { ColorName } from '@/theme/colors'
import Droplet from 'lucide-react-native/icons/droplet'
import Heart from 'lucide-react-native/icons/heart'
import Utensils from 'lucide-react-native/icons/utensils'
import Weight from 'lucide-react-native/icons/weight'

interface MetricStyle {
  icon: LucideIcon
  color: ColorName
  /** The color at the top of a bar. */
  barTopColor?: ColorName
  emptyMessage: string
  /** The next step of an empty period. */
  addAction: { label: string, href: Href }
}

export const METRIC_STYLES: Record<Metric, MetricStyle> = {
  water: {
    icon: Droplet,
    color: 'water',
    barTopColor: 'waterGradientStart',
    emptyMessage: 'Log a drink and your day shows up here as a bar.',
    addAction: { label: 'Add a drink', href: '/drink' },
  },
  weight: {
    icon: Weight,
    color: 'weight',
    emptyMessage: 'Your weigh-ins and their trend show up here.',
    addAction: { label: 'Add a weight', href: '/weight' },
  },
  heartRate: {
    icon: Heart,
    color: 'heartRate',
    emptyMessage: 'Each day’s lowest, average and highest reading show up here.',
    addAction: { label: 'Measure now', href: '/measure' },
  },
  food: {
    icon: Utensils,
    color: 'food',
    emptyMessage: 'Log food with its calories and your day shows up here as a bar.',
    addAction: { label: 'Add food', href: '/food' },
  },
}
