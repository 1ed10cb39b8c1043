import { spacing } from '@tidelane/theme';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { OptionRow } from '../OptionRow';
import { Sheet } from '../Sheet';
import type { OptionListProps, SelectionProps } from './selectProps';

interface OptionSheetProps<Value> extends OptionListProps<Value>, SelectionProps<Value> {
  onClose(): void;
}

/**
 * Replaces `DropdownList` under VoiceOver. element-dropdown wraps its list in one accessible
 * element, and iOS cannot focus the children of such an element.
 */
export function OptionSheet<Value>({
  label,
  options,
  selectedValues,
  isMultiple,
  onChoose,
  onClose,
}: OptionSheetProps<Value>): ReactElement {
  return (
    <Sheet visible title={label} onClose={onClose}>
      <View style={styles.list}>
        {options.map(option => (
          <OptionRow
            key={String(option.value)}
            option={option}
            role={isMultiple ? 'checkbox' : 'radio'}
            isSelected={selectedValues.includes(option.value)}
            onPress={() => onChoose(option.value)}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ list: { marginHorizontal: -spacing.lg } });
