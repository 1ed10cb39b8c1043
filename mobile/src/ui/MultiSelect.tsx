import { xor } from 'es-toolkit';
import type { ReactElement } from 'react';
import { SelectBase } from './dropdown/SelectBase';
import type { CommonSelectProps } from './dropdown/selectProps';

interface MultiSelectProps<Value> extends CommonSelectProps<Value> {
  values: readonly Value[];
  /** Called with the whole selection each time an option is toggled. */
  onChange(values: Value[]): void;
}

/** Picks any number of options, each a `checkbox`. The list stays open until "Done". */
export function MultiSelect<Value extends string>({
  values,
  onChange,
  ...selectProps
}: MultiSelectProps<Value>): ReactElement {
  return (
    <SelectBase
      {...selectProps}
      isMultiple
      selectedValues={values}
      onChoose={value => onChange(xor(values, [value]))}
    />
  );
}
