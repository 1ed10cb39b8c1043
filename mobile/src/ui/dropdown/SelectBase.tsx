import { useState, type ReactElement } from 'react';
import { AccessibilityInfo, Keyboard, Platform, View } from 'react-native';
import { Field } from '../Field';
import { FieldButton } from '../FieldButton';
import { DropdownList } from './DropdownList';
import type { Bounds } from './getListFrame';
import { OptionSheet } from './OptionSheet';
import type { CommonSelectProps, SelectionProps } from './selectProps';

async function isVoiceOverEnabled(): Promise<boolean> {
  return Platform.OS === 'ios' && (await AccessibilityInfo.isScreenReaderEnabled());
}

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
  const { label, options, selectedValues, isMultiple, onChoose } = listProps;
  const [triggerView, setTriggerView] = useState<View | null>(null);
  const [triggerBounds, setTriggerBounds] = useState<Bounds | null>(null);
  const [usesVoiceOver, setUsesVoiceOver] = useState(false);

  async function openList(): Promise<void> {
    if (disabled) return;
    Keyboard.dismiss();
    setUsesVoiceOver(await isVoiceOverEnabled());
    triggerView?.measureInWindow((left, top, width, height) => {
      setTriggerBounds({ left, top, right: left + width, bottom: top + height });
    });
  }

  function chooseValue(value: Value): void {
    if (!isMultiple) setTriggerBounds(null);
    onChoose(value);
  }

  const OptionList = usesVoiceOver ? OptionSheet : DropdownList;
  const list = triggerBounds && (
    <OptionList
      {...listProps}
      triggerBounds={triggerBounds}
      onChoose={chooseValue}
      onClose={() => setTriggerBounds(null)}
    />
  );

  if (renderTrigger) {
    return (
      <View ref={setTriggerView} collapsable={false} style={style}>
        {renderTrigger(() => void openList())}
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
        onPress={() => void openList()}
      />
      {list}
    </Field>
  );
}
