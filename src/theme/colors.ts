const LIGHT_COLORS = {
  background: '#F7F7F8',
  card: '#FFFFFF',
  control: '#F0F0F2',
  /** The selected segment of a control. */
  controlSelected: '#FFFFFF',
  border: '#E4E4E7',
  text: '#09090B',
  textSecondary: '#5F5F69',
  /** Disabled content only: it is below the contrast ratio of 4.5. */
  textDisabled: '#A1A1AA',
  /** Content on a surface of the text color. */
  textInverse: '#FFFFFF',
  water: '#2563EB',
  waterGradientStart: '#38BDF8',
  food: '#D97706',
  foodText: '#B45309',
  weight: '#7C3AED',
  heartRate: '#E11D48',
  success: '#047857',
  error: '#DC2626',
  /** Content on brandGradient. */
  onBrand: '#FFFFFF',
}

export type Colors = typeof LIGHT_COLORS
export type ColorName = keyof Colors
export type ColorScheme = 'light' | 'dark'

const DARK_COLORS: Colors = {
  background: '#000000',
  card: '#18181B',
  control: '#27272A',
  controlSelected: '#52525B',
  border: '#27272A',
  text: '#FFFFFF',
  textSecondary: '#A1A1AA',
  textDisabled: '#5F5F69',
  textInverse: '#09090B',
  water: '#60A5FA',
  waterGradientStart: '#67E8F9',
  food: '#FBBF24',
  foodText: '#FBBF24',
  weight: '#A78BFA',
  heartRate: '#FB7185',
  success: '#34D399',
  error: '#F87171',
  onBrand: '#FFFFFF',
}

export const COLORS: Record<ColorScheme, Colors> = { light: LIGHT_COLORS, dark: DARK_COLORS }

export const brandGradient = ['#1D4ED8', '#0277B5'] as const

/** The opacity of a metric's color behind its icon, and of a ring's track. */
export const TINT_OPACITY = 0.13

/** Appends an alpha channel to a #RRGGBB color. */
export function applyOpacity(color: string, opacity: number): string {
  return color + Math.round(opacity * 255).toString(16).padStart(2, '0')
}
