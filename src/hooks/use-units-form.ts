import type { Control } from 'react-hook-form'
import type { AmountInput } from '@/domain/units/amount-input'
import type { VolumeUnit, WeightUnit } from '@/domain/units/units'
import type { UnitsAndTarget } from '@/stores/settings-store'
import { zodResolver } from '@hookform/resolvers/zod'
import { useState } from 'react'
import { useForm, useFormState } from 'react-hook-form'
import { z } from 'zod'
import { WATER_TARGET_RANGE_ML } from '@/domain/settings/settings'
import { createAmountInput, createAmountSchema } from '@/domain/units/amount-input'
import { UNITS } from '@/domain/units/units'
import { useRegionalPreferences } from './use-clock'
import { useSettings } from './use-settings'

export interface UnitsForm {
  control: Control<{ waterTargetMl: string }, unknown, { waterTargetMl: number }>
  targetInput: AmountInput
  volumeUnit: VolumeUnit
  weightUnit: WeightUnit
  isChanged: boolean
  changeVolumeUnit: (volumeUnit: VolumeUnit) => void
  changeWeightUnit: (weightUnit: WeightUnit) => void
  /** Calls onValid when the target is valid, and otherwise shows its error. */
  submit: (onValid: (values: UnitsAndTarget) => unknown) => Promise<void>
}

/** The form of the water target and both units, starting from the stored settings. */
export function useUnitsForm(): UnitsForm {
  const settings = useSettings()
  const { separators } = useRegionalPreferences()
  const [volumeUnit, setVolumeUnit] = useState(settings.volumeUnit)
  const [weightUnit, setWeightUnit] = useState(settings.weightUnit)
  const [prefilledMl, setPrefilledMl] = useState(settings.waterTargetMl)

  const createTargetInput = (unit: VolumeUnit): AmountInput => createAmountInput({ unit: UNITS[unit], range: WATER_TARGET_RANGE_ML, separators })
  const targetInput = createTargetInput(volumeUnit)
  const targetSchema = createAmountSchema(targetInput, prefilledMl)
  const { control, handleSubmit, getValues, setValue, clearErrors } = useForm({
    resolver: zodResolver(z.object({ waterTargetMl: targetSchema })),
    defaultValues: { waterTargetMl: targetInput.toText(prefilledMl) },
  })
  const { isDirty } = useFormState({ control })

  function changeVolumeUnit(nextUnit: VolumeUnit): void {
    const targetMl = targetSchema.safeParse(getValues('waterTargetMl')).data
    setVolumeUnit(nextUnit)
    clearErrors()
    // Text that is invalid in the old unit stays, because it may have been typed for the new one.
    if (targetMl === undefined)
      return
    setPrefilledMl(targetMl)
    setValue('waterTargetMl', createTargetInput(nextUnit).toText(targetMl), { shouldDirty: true })
  }

  return {
    control,
    targetInput,
    volumeUnit,
    weightUnit,
    isChanged: isDirty || weightUnit !== settings.weightUnit,
    changeVolumeUnit,
    changeWeightUnit: setWeightUnit,
    submit: onValid => handleSubmit(({ waterTargetMl }) => {
      onValid({ waterTargetMl, volumeUnit, weightUnit })
    })(),
  }
}
