export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const

export const radius = { control: 12, card: 20, pill: 999 } as const

export const sizes = {
  touchTarget: 44,
  button: 52,
  row: 56,
  /** Space below a tab's content, which scrolls behind the floating tab bar. */
  tabBarClearance: 112,
} as const
