import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';

/** A list of at least this many items gets a search field. */
export const MIN_SEARCHABLE_COUNT = 8;

interface SearchFieldProps extends Partial<TextFieldProps> {
  value: string;
  onChangeText(text: string): void;
}

/** A search box with a clear button. `label` is its accessible name and default placeholder. */
export function SearchField({ label = 'Search', ...fieldProps }: SearchFieldProps): ReactElement {
  const { value, onChangeText } = fieldProps;
  return (
    <TextField
      role="searchbox"
      label={label}
      isLabelHidden
      placeholder={label}
      icon={Search}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        value !== '' && (
          <IconButton
            icon={X}
            label="Clear search"
            color="muted"
            size="sm"
            onPress={() => onChangeText('')}
          />
        )
      }
      {...fieldProps}
    />
  );
}
