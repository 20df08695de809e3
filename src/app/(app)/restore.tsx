import type { ReactElement } from 'react'
import { useNavigation } from 'expo-router'
import { RestoreScreen } from '@/components/backup/restore-screen'

export default function RestoreRoute(): ReactElement {
  const navigation = useNavigation()

  // The user can have left this screen while the restore ran.
  function closeScreen(): void {
    if (navigation.isFocused())
      navigation.goBack()
  }

  return <RestoreScreen hasLocalSection footnote="Restoring replaces everything on this phone. A copy is saved first, so you can undo it." onRestored={closeScreen} />
}
