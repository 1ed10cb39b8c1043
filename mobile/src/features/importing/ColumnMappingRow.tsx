import { FIELD_LABELS, FIELDS, type ColumnRole } from '@tidelane/domain/importing/table/fields';
import type { TableColumn } from '@tidelane/domain/importing/table/layOutTable';
import { spacing } from '@tidelane/theme';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Select, type SelectOption } from '../../ui/Select';
import { Text } from '../../ui/Text';
import { useIsLargeText } from '../../ui/useIsLargeText';

const ROLE_OPTIONS: SelectOption<ColumnRole>[] = [
  ...FIELDS.map(field => ({ value: field, label: FIELD_LABELS[field] })),
  { value: 'extra', label: 'In description' },
  { value: 'skip', label: 'Do not import' },
];

interface ColumnMappingRowProps {
  column: TableColumn;
  onChange(role: ColumnRole): void;
}

/** A column of the sheet with its first value, and the field that it fills. */
export function ColumnMappingRow({ column, onChange }: ColumnMappingRowProps): ReactElement {
  const isRow = !useIsLargeText();
  return (
    <View style={[styles.mapping, isRow && styles.row]}>
      <View style={isRow && styles.source}>
        <Text variant="bodyStrong" numberOfLines={2}>
          {column.name}
        </Text>
        <Text variant="caption" color="muted" numberOfLines={1}>
          {column.sample}
        </Text>
      </View>
      <Select
        label={`${column.name} becomes`}
        isLabelHidden
        options={ROLE_OPTIONS}
        value={column.role}
        onChange={onChange}
        style={isRow && styles.role}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  mapping: { gap: spacing.md, paddingVertical: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center' },
  source: { flex: 2 },
  role: { flex: 3 },
});
