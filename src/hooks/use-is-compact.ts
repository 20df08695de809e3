import { useWindowDimensions } from 'react-native'

const MIN_REGULAR_WIDTH = 350
const MAX_REGULAR_FONT_SCALE = 1.3

/** True on a narrow phone or with large text, where side-by-side content must stack or wrap. */
export function useIsCompact(): boolean {
  const { width, fontScale } = useWindowDimensions()
  return width / fontScale < MIN_REGULAR_WIDTH
}

export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > MAX_REGULAR_FONT_SCALE
}
