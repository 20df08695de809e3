import type { LogOption } from './log-options'
import type { Formatter } from '@/domain/format/formatter'

/** Returns "250 ml" or "420 kcal", or null for a food without kcal. */
export function formatOptionAmount(option: LogOption, formatter: Formatter): string | null {
  if (option.kind === 'drink')
    return formatter.formatVolume(option.volumeMl).text
  return option.kcal === null ? null : formatter.formatKcal(option.kcal).text
}

/** Returns, for example, "Tea, 250 ml". */
export function describeOption(option: LogOption, formatter: Formatter): string {
  return [option.name, formatOptionAmount(option, formatter)].filter(Boolean).join(', ')
}
