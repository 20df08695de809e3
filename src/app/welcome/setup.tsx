import type { ReactElement } from 'react'
import { router } from 'expo-router'
import { View } from 'react-native'
import { UnitsFields } from '@/components/settings/units-fields'
import { AppText } from '@/components/ui/app-text'
import { Button } from '@/components/ui/button'
import { FormLayout } from '@/components/ui/form-layout'
import { runWithErrorToast } from '@/hooks/toast'
import { useStores } from '@/hooks/use-app-context'
import { useUnitsForm } from '@/hooks/use-units-form'

export default function SetupRoute(): ReactElement {
  const { settings } = useStores()
  const form = useUnitsForm()
  const completeFirstLaunch = (): Promise<void> => form.submit(values => runWithErrorToast(() => settings.getState().completeFirstLaunch(values)))

  return (
    <FormLayout
      footer={(
        <>
          <Button label="Start logging" onPress={completeFirstLaunch} />
          <Button label="Restore from a backup" variant="plain" size="small" onPress={() => router.navigate('/welcome/restore')} />
        </>
      )}
    >
      <View>
        <AppText role="heading" variant="title">Set your target</AppText>
        <AppText color="textSecondary">You can change all of this later.</AppText>
      </View>
      <UnitsFields form={form} />
    </FormLayout>
  )
}
