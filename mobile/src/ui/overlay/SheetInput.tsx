import {
  useContext,
  useLayoutEffect,
  useState,
  type ComponentProps,
  type ReactElement,
} from 'react';
import { useServices } from '../../services/AppServices';
import type { DeviceServices } from '../../services/DeviceServices';
import { SetFocusedInputContext } from './SheetScrollView';

/**
 * The text input of a sheet. A `value` held above the `Sheet` arrives one commit after the keystroke,
 * so the typed text is held for that commit. Otherwise TextInput writes the stale `value` to the
 * native view, which moves the caret and ends IME composition.
 */
export function SheetInput({
  value,
  onChangeText,
  onFocus,
  onBlur,
  ...inputProps
}: ComponentProps<DeviceServices['SheetTextInput']>): ReactElement {
  const { SheetTextInput } = useServices().device;
  const setFocusedInput = useContext(SetFocusedInputContext);
  const [pendingText, setPendingText] = useState<string>();

  useLayoutEffect(() => setPendingText(undefined), [pendingText]);

  function handleChangeText(text: string): void {
    setPendingText(text);
    onChangeText?.(text);
  }

  return (
    <SheetTextInput
      {...inputProps}
      value={pendingText ?? value}
      onChangeText={handleChangeText}
      onFocus={event => {
        setFocusedInput(event.target);
        onFocus?.(event);
      }}
      onBlur={event => {
        setFocusedInput(null);
        onBlur?.(event);
      }}
    />
  );
}
