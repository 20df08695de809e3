import type { Formatter } from '@/domain/format/formatter'
import type { Services } from '@/services/services'
import type { Stores } from '@/stores/create-stores'
import type { ColorScheme } from '@/theme/colors'
import { createContext } from 'react'

export const ServicesContext = createContext<Services | null>(null)
export const StoresContext = createContext<Stores | null>(null)
export const FormatterContext = createContext<Formatter | null>(null)
export const ColorSchemeContext = createContext<ColorScheme>('light')
