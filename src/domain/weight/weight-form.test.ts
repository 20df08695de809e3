import type { WeightEntry } from '@/domain/entries/entry-schemas'
import type { WeightUnit } from '@/domain/units/units'
import { WEIGHT_RANGE_KG, weightEntrySchema } from '@/domain/entries/entry-schemas'
import { createTimeSelection } from '@/domain/entries/entry-time'
import { DEFAULT_SETTINGS } from '@/domain/settings/settings'
import { createAmountInput } from '@/domain/units/amount-input'
import { UNITS } from '@/domain/units/units'
import { createUsFormatter } from '../../../tests/support/chart-input'
import { createHistory, createWeight } from '../../../tests/support/entry-factories'
import { createWeightFormSchema, findOverwrittenWeight } from './weight-form'

const NOW = { timestamp: '2027-01-11T15:10:00.000-05:00', timeZone: 'America/New_York' }
const POUND_TEXTS = Array.from({ length: 2001 }, (_, index) => (100 + index / 10).toFixed(1))

function createWeightInput(weightUnit: WeightUnit) {
  return createAmountInput({ unit: UNITS[weightUnit], range: WEIGHT_RANGE_KG, separators: { decimal: '.', grouping: ',' } })
}

function submitWeight(weightUnit: WeightUnit, text: string, storedEntry?: WeightEntry): WeightEntry {
  const values = createWeightFormSchema(createWeightInput(weightUnit), () => NOW, storedEntry).parse({ weight: text, time: createTimeSelection(storedEntry) })
  return weightEntrySchema.parse(createWeight(values).row)
}

function submitUnchangedEdit(storedEntry: WeightEntry, weightUnit: WeightUnit): WeightEntry {
  return submitWeight(weightUnit, createWeightInput(weightUnit).toText(storedEntry.kg), storedEntry)
}

describe('every value from 100.0 to 300.0 lb', () => {
  const formatter = createUsFormatter({ ...DEFAULT_SETTINGS, weightUnit: 'lb' })
  const savedEntries = POUND_TEXTS.map(text => submitWeight('lb', text))

  it.each<[string, WeightUnit[]]>([
    ['saving', []],
    ['an unchanged edit', ['lb']],
    ['an unchanged edit in kg and switching back', ['kg', 'lb']],
  ])('displays as typed after %s', (_step, editUnits) => {
    const entries = savedEntries.map(entry => editUnits.reduce(submitUnchangedEdit, entry))

    expect(entries.map(entry => formatter.formatWeight(entry.kg).value)).toEqual(POUND_TEXTS)
  })
})

it.each<[string, WeightUnit, number]>([
  ['20', 'kg', 20],
  ['300', 'kg', 300],
  ['44.1', 'lb', 20],
  ['661.4', 'lb', 300],
])('stores the limit %s %s as %d kg', (text, weightUnit, expectedKg) => {
  expect(submitWeight(weightUnit, text).kg).toBe(expectedKg)
})

describe('findOverwrittenWeight', () => {
  const stored = createWeight({ kg: 70 })

  it('returns another weight of the same date', () => {
    expect(findOverwrittenWeight(createHistory([stored]), createWeight({ kg: 69.5 }).row)).toEqual(stored.row)
  })

  it('ignores the weight that is being edited', () => {
    expect(findOverwrittenWeight(createHistory([stored]), { ...stored.row, kg: 69.5 })).toBeUndefined()
  })
})
