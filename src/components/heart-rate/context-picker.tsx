import type { ReactElement } from 'react'
import type { ReadingContext } from '@/domain/heart-rate/readings'
import { SectionTitle } from '@/components/ui/section-title'
import { SegmentedControl } from '@/components/ui/segmented-control'
import { HEART_RATE_CONTEXT_LABELS } from '@/domain/entries/labels'

export function ContextPicker({ value, onChange }: { value: ReadingContext, onChange: (context: ReadingContext) => void }): ReactElement {
  return (
    <>
      <SectionTitle>What were you doing?</SectionTitle>
      <SegmentedControl label="Activity" options={HEART_RATE_CONTEXT_LABELS} value={value} onChange={onChange} />
    </>
  )
}
