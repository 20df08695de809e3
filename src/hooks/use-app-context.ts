import type { Context } from 'react'
import type { Formatter } from '@/domain/format/formatter'
import type { Services } from '@/services/services'
import type { Stores } from '@/stores/create-stores'
import { use } from 'react'
import { FormatterContext, ServicesContext, StoresContext } from '@/providers/contexts'

function useRequiredContext<Value>(context: Context<Value | null>, contextName: string): Value {
  const value = use(context)
  if (value === null)
    throw new Error(`${contextName} has no provider above this component`)
  return value
}

export function useServices(): Services {
  return useRequiredContext(ServicesContext, 'ServicesContext')
}

/** Call getState() only in event handlers and effects. During render, subscribe with zustand's useStore. */
export function useStores(): Stores {
  return useRequiredContext(StoresContext, 'StoresContext')
}

export function useFormatter(): Formatter {
  return useRequiredContext(FormatterContext, 'FormatterContext')
}
