import { useLayoutEffect, useState, type ComponentProps, type ReactElement } from 'react';
import { useServices } from '../../services/AppServices';
import type { DeviceServices } from '../../services/DeviceServices';

/**
 * The text input of a sheet. A `value` held above the `Sheet` arrives one commit after the keystroke,
 * so the typed text is held for that commit. Otherwise TextInput writes the stale `value` to the
 * native view, which moves the caret and ends IME composition.
 */
export function SheetInput({
  value,
  onChangeText,
  ...inputProps
}: ComponentProps<DeviceServices['SheetTextInput']>): ReactElement {
  const { SheetTextInput } = useServices().device;
  const [pendingText, setPendingText] = useState<string>();

  useLayoutEffect(() => setPendingText(undefined), [pendingText]);

  function handleChangeText(text: string): void {
    setPendingText(text);
    onChangeText?.(text);
  }

  return (
    <SheetTextInput {...inputProps} value={pendingText ?? value} onChangeText={handleChangeText} />
  );
}
