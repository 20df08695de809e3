import { z } from 'zod'

export const metricSchema = z.enum(['water', 'weight', 'heartRate', 'food'])

export type Metric = z.infer<typeof metricSchema>

export const METRIC_LABELS: Record<Metric, string> = { water: 'Water', weight: 'Weight', heartRate: 'Heart rate', food: 'Food' }
