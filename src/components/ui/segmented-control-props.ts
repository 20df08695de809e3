export interface SegmentedControlProps<Value extends string> {
  /** The spoken name of the whole control. */
  label: string
  /** The label of each value, in display order. */
  options: Record<Value, string>
  value: Value
  onChange: (value: Value) => void
}
