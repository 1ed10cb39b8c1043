import type { ReactElement } from 'react';
import { TextField, type TextFieldProps } from '../../ui/TextField';

interface EntryFieldProps extends Pick<TextFieldProps, 'error' | 'onSelectionChange' | 'ref'> {
  value: string;
  onChangeText(text: string): void;
  onSubmit(): void;
}

/** The composer's input. It is multiline so that a paste keeps its lines, but Enter submits. */
export function EntryField({
  value,
  onChangeText,
  onSubmit,
  ...fieldProps
}: EntryFieldProps): ReactElement {
  // Some keyboards ignore `submitBehavior` in a multiline input and commit a line break.
  function handleChangeText(text: string): void {
    if (isLineBreakInserted(value, text)) onSubmit();
    else onChangeText(text);
  }

  return (
    <TextField
      {...fieldProps}
      label="Card title"
      isLabelHidden
      placeholder="Card title"
      autoFocus
      multiline
      submitBehavior="submit"
      enterKeyHint="done"
      value={value}
      onChangeText={handleChangeText}
      onSubmitEditing={() => onSubmit()}
    />
  );
}

function isLineBreakInserted(before: string, after: string): boolean {
  return after.length === before.length + 1 && after.split('\n').length > before.split('\n').length;
}
