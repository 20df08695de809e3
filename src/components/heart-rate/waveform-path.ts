import type { Signal } from '@/domain/heart-rate/signal'
import { line } from 'd3-shape'
import { WAVEFORM_LENGTH } from '@/domain/heart-rate/waveform'
import { clamp } from '@/domain/numbers/arithmetic'

export const WAVEFORM_HEIGHT = 88
export const WAVEFORM_STROKE_WIDTH = 2.5

/** The waveform has a root mean square of 1, and its peaks are sharper than its valleys. */
const VALUE_RANGE = { min: -1.8, max: 2.4 }

/** Returns an SVG path across width. A waveform shorter than WAVEFORM_LENGTH enters from the right. */
export function createWaveformPath(waveform: Signal, width: number): string {
  const values = [...Array.from({ length: WAVEFORM_LENGTH - waveform.length }, () => 0), ...waveform]
  const stepX = (width - 2 * WAVEFORM_STROKE_WIDTH) / (WAVEFORM_LENGTH - 1)
  const stepY = (WAVEFORM_HEIGHT - 2 * WAVEFORM_STROKE_WIDTH) / (VALUE_RANGE.max - VALUE_RANGE.min)
  const drawLine = line<number>()
    .x((_, index) => WAVEFORM_STROKE_WIDTH + index * stepX)
    .y(value => WAVEFORM_STROKE_WIDTH + (VALUE_RANGE.max - clamp(value, VALUE_RANGE.min, VALUE_RANGE.max)) * stepY)
  return drawLine(values) ?? ''
}
