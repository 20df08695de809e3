import type { ReactElement, ReactNode } from 'react'
import type { Services } from '@/services/services'
import { useEffect, useMemo, useState } from 'react'
import { useStore } from 'zustand'
import { createFormatter } from '@/domain/format/formatter'
import { createStores } from '@/stores/create-stores'
import { startBackgroundTasks } from '@/stores/start-background-tasks'
import { FormatterContext, StoresContext } from './contexts'
import { ThemeProvider } from './theme-provider'

export function AppProviders({ services, children }: { services: Services, children: ReactNode }): ReactElement {
  const [stores] = useState(() => createStores(services))
  const { appearance, volumeUnit, weightUnit } = useStore(stores.settings, state => state.settings)
  const preferences = useStore(stores.clock, state => state.preferences)
  const today = useStore(stores.clock, state => state.today)
  const formatter = useMemo(() => createFormatter({ preferences, volumeUnit, weightUnit, today }), [preferences, volumeUnit, weightUnit, today])

  useEffect(() => startBackgroundTasks(stores, services), [stores, services])

  return (
    <StoresContext value={stores}>
      <FormatterContext value={formatter}>
        <ThemeProvider appearance={appearance} system={services.system}>{children}</ThemeProvider>
      </FormatterContext>
    </StoresContext>
  )
}
