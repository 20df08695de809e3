import type { ReactElement } from 'react'
import { UnitsFields } from '@/components/settings/units-fields'
import { AppText } from '@/components/ui/app-text'
import { FormSheet } from '@/components/ui/sheet'
import { useStores } from '@/hooks/use-app-context'
import { useSheet } from '@/hooks/use-sheet'
import { useUnitsForm } from '@/hooks/use-units-form'

export default function UnitsRoute(): ReactElement {
  const { settings } = useStores()
  const form = useUnitsForm()
  const { commitWrite, saveError } = useSheet(form.isChanged)

  return (
    <FormSheet title="Units and target" saveError={saveError} onSave={() => form.submit(values => commitWrite(() => settings.getState().saveUnitsAndTarget(values)))}>
      <UnitsFields form={form} />
      <AppText variant="caption" color="textSecondary" isCentered>A new target applies from today. Past days keep theirs.</AppText>
    </FormSheet>
  )
}
