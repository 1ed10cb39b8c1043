import type { ReactElement } from 'react';
import { SelectBase } from './dropdown/SelectBase';
import type { CommonSelectProps } from './dropdown/selectProps';

export type { SelectOption } from './dropdown/selectProps';

interface SelectProps<Value> extends CommonSelectProps<Value> {
  value: Value | null | undefined;
  onChange(value: Value): void;
}

/** Picks one option, each a `radio`. To allow clearing, include an option whose value is null. */
export function Select<Value extends string | number | null>({
  value,
  onChange,
  ...selectProps
}: SelectProps<Value>): ReactElement {
  const selectedOption = selectProps.options.find(option => option.value === value);

  function chooseValue(chosenValue: Value): void {
    if (chosenValue !== value) onChange(chosenValue);
  }

  return (
    <SelectBase
      {...selectProps}
      isMultiple={false}
      selectedValues={selectedOption ? [selectedOption.value] : []}
      onChoose={chooseValue}
    />
  );
}
