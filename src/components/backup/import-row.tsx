import type { ReactElement } from 'react'
import Download from 'lucide-react-native/icons/download'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { FieldError } from '@/components/ui/field-error'
import { useIsRestoring } from '@/hooks/use-backup'
import { useRestore } from '@/hooks/use-restore'
import { spacing } from '@/theme/metrics'
import { BusyRow } from './busy-row'

export function ImportRow({ onRestored }: { onRestored?: () => void }): ReactElement {
  const { importFile } = useRestore(onRestored)
  const isRestoring = useIsRestoring()
  const [isImporting, setIsImporting] = useState(false)
  const [errorMessage, setErrorMessage] = useState<string | null>(null)

  async function handlePress(): Promise<void> {
    setIsImporting(true)
    setErrorMessage(null)
    setErrorMessage(await importFile())
    setIsImporting(false)
  }

  return (
    <View>
      <BusyRow icon={Download} color="water" title="Import backup file" isBusy={isImporting} disabled={isRestoring} onPress={handlePress} />
      {errorMessage !== null && <View style={styles.error}><FieldError>{errorMessage}</FieldError></View>}
    </View>
  )
}

const styles = StyleSheet.create({
  error: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
})
