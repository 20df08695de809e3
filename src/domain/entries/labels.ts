import type { HeartRateReading, Meal } from './entry-schemas'

export const MEAL_LABELS: Record<Meal, string> = {
  breakfast: 'Breakfast',
  lunch: 'Lunch',
  dinner: 'Dinner',
  snack: 'Snack',
}

export const HEART_RATE_CONTEXT_LABELS: Record<HeartRateReading['context'], string> = {
  resting: 'Resting',
  exercise: 'After exercise',
  other: 'Other',
}
