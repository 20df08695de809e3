import { brandGradient, COLORS } from './colors'

const MIN_TEXT_CONTRAST = 4.5

/** Relative luminance as WCAG defines it. */
function calculateLuminance(color: string) {
  const [red, green, blue] = [1, 3, 5]
    .map(offset => Number.parseInt(color.slice(offset, offset + 2), 16) / 255)
    .map(channel => channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4)
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue
}

function calculateContrast(firstColor: string, secondColor: string) {
  const luminances = [firstColor, secondColor].map(calculateLuminance)
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05)
}

const TEXT_ON_SURFACE = [
  ...['text', 'textSecondary', 'water', 'foodText', 'weight', 'heartRate', 'success', 'error'].map(text => [text, 'card']),
  ...['text', 'textSecondary', 'water', 'error'].map(text => [text, 'background']),
  ['textSecondary', 'control'],
  ['text', 'controlSelected'],
  ['textInverse', 'text'],
]

describe.each(['light', 'dark'])('the %s scheme', (scheme) => {
  it.each(TEXT_ON_SURFACE)('has enough contrast for %s on %s', (text, surface) => {
    expect(calculateContrast(COLORS[scheme][text], COLORS[scheme][surface])).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST)
  })
})

it.each(brandGradient)('has enough contrast for onBrand on the gradient stop %s', (stop) => {
  expect(calculateContrast(COLORS.light.onBrand, stop)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST)
})
