import type { ReactElement } from 'react'
import type { VolumeUnit, WeightUnit } from '@/domain/units/units'
import type { UnitsForm } from '@/hooks/use-units-form'
import { AmountField } from '@/components/ui/amount-field'
import { SectionTitle } from '@/components/ui/section-title'
import { SegmentedControl } from '@/components/ui/segmented-control'
import { WATER_TARGET_STEPS } from '@/domain/units/volume-steps'

const VOLUME_UNIT_LABELS: Record<VolumeUnit, string> = { ml: 'Milliliters', flOz: 'Fluid ounces' }
const WEIGHT_UNIT_LABELS: Record<WeightUnit, string> = { kg: 'Kilograms', lb: 'Pounds' }

export function UnitsFields({ form }: { form: UnitsForm }): ReactElement {
  return (
    <>
      <SectionTitle>Daily water target</SectionTitle>
      <AmountField control={form.control} name="waterTargetMl" label="Daily water target" input={form.targetInput} {...WATER_TARGET_STEPS[form.volumeUnit]} />
      <SectionTitle>Drinks in</SectionTitle>
      <SegmentedControl label="Volume unit" options={VOLUME_UNIT_LABELS} value={form.volumeUnit} onChange={form.changeVolumeUnit} />
      <SectionTitle>Weight in</SectionTitle>
      <SegmentedControl label="Weight unit" options={WEIGHT_UNIT_LABELS} value={form.weightUnit} onChange={form.changeWeightUnit} />
    </>
  )
}
