import type { Column } from '@tidelane/domain/model/column';
import { spacing } from '@tidelane/theme';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { OptionRow } from '../../ui/OptionRow';

interface ColumnOptionsProps {
  /** A `menuitem` acts at once; a `radio` waits for the sheet's button. */
  role: 'menuitem' | 'radio';
  columns: readonly Column[];
  selectedId: string;
  onChoose(columnId: string): void;
}

/** A sheet's list of columns to choose from. */
export function ColumnOptions({
  role,
  columns,
  selectedId,
  onChoose,
}: ColumnOptionsProps): ReactElement {
  return (
    <View role={role === 'radio' ? 'radiogroup' : 'menu'} style={styles.options}>
      {columns.map(column => (
        <OptionRow
          key={column.id}
          role={role}
          option={{ label: column.name, icon: column.is_done ? CircleCheck : Circle }}
          isSelected={column.id === selectedId}
          onPress={() => onChoose(column.id)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ options: { marginHorizontal: -spacing.lg } });
