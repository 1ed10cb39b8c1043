import { useState, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';
import { Field } from '../Field';
import { FieldButton } from '../FieldButton';
import { DropdownList } from './DropdownList';
import type { Bounds } from './getListFrame';
import type { CommonSelectProps, SelectionProps } from './selectProps';

/** A trigger and its dropdown list. The list is mounted only while open, so a closed one is cheap. */
export function SelectBase<Value>({
  isLabelHidden,
  placeholder,
  error,
  hint,
  disabled,
  renderTrigger,
  style,
  ...listProps
}: CommonSelectProps<Value> & SelectionProps<Value>): ReactElement {
  const { label, options, selectedValues } = listProps;
  const [triggerView, setTriggerView] = useState<View | null>(null);
  const [triggerBounds, setTriggerBounds] = useState<Bounds | null>(null);

  function openList(): void {
    if (disabled) return;
    Keyboard.dismiss();
    triggerView?.measureInWindow((left, top, width, height) => {
      setTriggerBounds({ left, top, right: left + width, bottom: top + height });
    });
  }

  const list = triggerBounds && (
    <DropdownList
      {...listProps}
      triggerBounds={triggerBounds}
      onClose={() => setTriggerBounds(null)}
    />
  );

  if (renderTrigger) {
    return (
      <View ref={setTriggerView} collapsable={false} style={style}>
        {renderTrigger(openList)}
        {list}
      </View>
    );
  }

  const selectedOptions = options.filter(option => selectedValues.includes(option.value));
  return (
    <Field label={isLabelHidden ? undefined : label} error={error} hint={hint} style={style}>
      <FieldButton
        ref={setTriggerView}
        label={label}
        value={selectedOptions.map(option => option.label).join(', ')}
        placeholder={placeholder}
        isInvalid={Boolean(error)}
        disabled={disabled}
        onPress={openList}
      />
      {list}
    </Field>
  );
}
