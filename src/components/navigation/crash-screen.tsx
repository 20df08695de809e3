import type { ErrorBoundaryProps } from 'expo-router'
import type { ReactElement } from 'react'
import { hide as hideSplashScreen } from 'expo-splash-screen'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import { useEffect } from 'react'
import { View } from 'react-native'
import { Button } from '@/components/ui/button'
import { StatusMessage } from '@/components/ui/status-message'
import { createThemedStyles } from '@/hooks/use-theme'
import { ColorSchemeContext } from '@/providers/contexts'
import { useSystemScheme } from '@/providers/use-system-scheme'
import { NewerStorageError } from '@/storage/database'
import { spacing } from '@/theme/metrics'

function CrashMessage({ error, retry }: ErrorBoundaryProps): ReactElement {
  const styles = useStyles()
  const text = error instanceof NewerStorageError
    ? { title: 'Update Brimwell to continue', message: 'Your history was saved by a newer version. It is safe, and opens again after the update.' }
    : { title: 'Something went wrong', message: 'Everything you have logged is still on this phone.' }

  useEffect(hideSplashScreen, [])

  return (
    <View style={styles.screen}>
      <StatusMessage icon={TriangleAlert} color="error" {...text}>
        <Button label="Try again" onPress={retry} />
      </StatusMessage>
    </View>
  )
}

/** Renders outside AppProviders, and touches no storage. Retry rebuilds the stores from what is stored. */
export function CrashScreen(props: ErrorBoundaryProps): ReactElement {
  return <ColorSchemeContext value={useSystemScheme()}><CrashMessage {...props} /></ColorSchemeContext>
}

const useStyles = createThemedStyles(colors => ({
  screen: { flex: 1, justifyContent: 'center', padding: spacing.xxl, backgroundColor: colors.background },
}))
