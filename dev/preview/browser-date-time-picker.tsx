import type { ReactElement } from 'react'
import type { DateTimePickerProps } from '@/services/date-time-picker/date-time-picker'
import { useRef } from 'react'

/** Opens the browser's own picker from the app's button, through an invisible input. */
export function BrowserDateTimePicker({ mode, value, maximumDate, accessibilityLabel, onChange, renderButton }: DateTimePickerProps): ReactElement {
  const inputRef = useRef<HTMLInputElement>(null)
  const fieldName = mode === 'date' ? 'localDate' : 'time'

  return (
    <div className="picker" onClick={() => inputRef.current?.showPicker()}>
      {renderButton(() => {})}
      <input
        ref={inputRef}
        type={mode}
        aria-label={`${accessibilityLabel} picker`}
        tabIndex={-1}
        max={maximumDate}
        value={value[fieldName]}
        onChange={event => event.target.value && onChange({ ...value, [fieldName]: event.target.value })}
      />
    </div>
  )
}
