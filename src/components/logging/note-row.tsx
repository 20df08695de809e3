import type { ReactElement } from 'react'
import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form'
import PenLine from 'lucide-react-native/icons/pen-line'
import { TextFieldRow } from '@/components/ui/text-field-row'

interface NoteRowProps<Fields extends FieldValues, Output> {
  control: Control<Fields, unknown, Output>
  name: FieldPathByValue<Fields, string>
}

export function NoteRow<Fields extends FieldValues, Output>(props: NoteRowProps<Fields, Output>): ReactElement {
  return <TextFieldRow {...props} icon={PenLine} label="Note" isLabelHidden placeholder="Add a note" multiline />
}
