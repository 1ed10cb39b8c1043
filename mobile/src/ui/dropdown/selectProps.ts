import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { OptionContent } from '../OptionRow';

export interface SelectOption<Value = string> extends OptionContent {
  value: Value;
}

export interface OptionListProps<Value> {
  /** The field's label, and the accessible name of the list. */
  label: string;
  options: readonly SelectOption<Value>[];
  /** Every enclosing scroll view needs `keyboardShouldPersistTaps`, or it captures the first tap. */
  isSearchable?: boolean;
  /** Shown when there are no options. */
  emptyMessage?: string;
  /** Replaces the content of an option's row. */
  renderOption?(option: SelectOption<Value>): ReactNode;
}

/** The props that `Select` and `MultiSelect` share. */
export interface CommonSelectProps<Value> extends OptionListProps<Value> {
  isLabelHidden?: boolean;
  placeholder?: string;
  error?: string;
  hint?: string;
  disabled?: boolean;
  /** Replaces the whole field with a control of the caller's, whose `onPress` is `openList`. */
  renderTrigger?(openList: () => void): ReactNode;
  style?: StyleProp<ViewStyle>;
}

export interface SelectionProps<Value> {
  selectedValues: readonly Value[];
  /** Keeps the list open after a choice. */
  isMultiple: boolean;
  onChoose(value: Value): void;
}
