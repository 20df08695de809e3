import type { LucideIcon } from 'lucide-react-native'
import type { CategoryKind } from '@/domain/categories/category-schemas'
import type { ColorName } from '@/theme/colors'
import Apple from 'lucide-react-native/icons/apple'
import Banana from 'lucide-react-native/icons/banana'
import Bean from 'lucide-react-native/icons/bean'
import Beef from 'lucide-react-native/icons/beef'
import Beer from 'lucide-react-native/icons/beer'
import BottleWine from 'lucide-react-native/icons/bottle-wine'
import CakeSlice from 'lucide-react-native/icons/cake-slice'
import Carrot from 'lucide-react-native/icons/carrot'
import Cherry from 'lucide-react-native/icons/cherry'
import Citrus from 'lucide-react-native/icons/citrus'
import Coffee from 'lucide-react-native/icons/coffee'
import Cookie from 'lucide-react-native/icons/cookie'
import Croissant from 'lucide-react-native/icons/croissant'
import CupSoda from 'lucide-react-native/icons/cup-soda'
import Droplet from 'lucide-react-native/icons/droplet'
import Drumstick from 'lucide-react-native/icons/drumstick'
import EggFried from 'lucide-react-native/icons/egg-fried'
import Fish from 'lucide-react-native/icons/fish'
import GlassWater from 'lucide-react-native/icons/glass-water'
import Grape from 'lucide-react-native/icons/grape'
import Hamburger from 'lucide-react-native/icons/hamburger'
import IceCreamCone from 'lucide-react-native/icons/ice-cream-cone'
import Leaf from 'lucide-react-native/icons/leaf'
import Martini from 'lucide-react-native/icons/martini'
import Milk from 'lucide-react-native/icons/milk'
import Nut from 'lucide-react-native/icons/nut'
import Pizza from 'lucide-react-native/icons/pizza'
import Popcorn from 'lucide-react-native/icons/popcorn'
import Salad from 'lucide-react-native/icons/salad'
import Sandwich from 'lucide-react-native/icons/sandwich'
import Shrimp from 'lucide-react-native/icons/shrimp'
import Soup from 'lucide-react-native/icons/soup'
import Utensils from 'lucide-react-native/icons/utensils'
import Wheat from 'lucide-react-native/icons/wheat'
import Wine from 'lucide-react-native/icons/wine'
import Zap from 'lucide-react-native/icons/zap'

/** The keys are stored in categories and backups, so a key is never renamed. */
export const CATEGORY_ICONS: Record<CategoryKind, Record<string, LucideIcon>> = {
  drink: {
    'glass-water': GlassWater,
    'droplet': Droplet,
    'leaf': Leaf,
    'coffee': Coffee,
    'citrus': Citrus,
    'milk': Milk,
    'cup-soda': CupSoda,
    'bottle-wine': BottleWine,
    'wine': Wine,
    'beer': Beer,
    'martini': Martini,
    'zap': Zap,
  },
  food: {
    'utensils': Utensils,
    'wheat': Wheat,
    'salad': Salad,
    'sandwich': Sandwich,
    'apple': Apple,
    'soup': Soup,
    'egg-fried': EggFried,
    'croissant': Croissant,
    'pizza': Pizza,
    'hamburger': Hamburger,
    'drumstick': Drumstick,
    'beef': Beef,
    'fish': Fish,
    'shrimp': Shrimp,
    'carrot': Carrot,
    'bean': Bean,
    'banana': Banana,
    'cherry': Cherry,
    'grape': Grape,
    'nut': Nut,
    'cookie': Cookie,
    'cake-slice': CakeSlice,
    'ice-cream-cone': IceCreamCone,
    'popcorn': Popcorn,
  },
}

export const CATEGORY_COLORS: Record<CategoryKind, ColorName> = { drink: 'water', food: 'food' }

const FALLBACK_ICONS: Record<CategoryKind, LucideIcon> = { drink: GlassWater, food: Utensils }

/** A backup can hold an icon name that this version does not have. */
export function getCategoryIcon(kind: CategoryKind, iconName: string): LucideIcon {
  return Object.entries(CATEGORY_ICONS[kind]).find(([name]) => name === iconName)?.[1] ?? FALLBACK_ICONS[kind]
}
