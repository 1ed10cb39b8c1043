import { countFilterValues, EMPTY_FILTER, NO_DUE_RANGE } from '@tidelane/domain/filter/taskFilter';
import { spacing } from '@tidelane/theme';
import { without } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/Button';
import { Chip } from '../../ui/Chip';
import { ChipRow } from '../../ui/ChipRow';
import { setBoardFilter, useBoardFilter } from './boardFilter';
import { useFilterFields, type FilterField } from './filterFields';
import { useDueRangeLabel } from './useDueRangeLabel';

interface FilterChipsProps {
  projectId: string;
}

/** The active filter as removable chips, below the board's header. */
export function FilterChips({ projectId }: FilterChipsProps): ReactElement | null {
  const filter = useBoardFilter(projectId);
  const fields = useFilterFields();
  const rangeLabel = useDueRangeLabel(filter.due);
  const valueCount = countFilterValues(filter);
  if (valueCount === 0) return null;

  function removeValue(field: FilterField, value: string): void {
    setBoardFilter(projectId, field.replaceValues(filter, without(field.getValues(filter), value)));
  }

  function removeRange(): void {
    setBoardFilter(projectId, { ...filter, due: { ...filter.due, ...NO_DUE_RANGE } });
  }

  return (
    <View style={styles.container}>
      <ChipRow layout="scroll" label="Active filters">
        {fields.flatMap(field =>
          field.options
            .filter(option => field.getValues(filter).includes(option.value))
            .map(({ value, label, color }) => (
              <Chip
                key={`${field.title}/${value}`}
                label={label}
                color={color}
                isRemovable
                onPress={() => removeValue(field, value)}
              />
            )),
        )}
        {rangeLabel !== null && <Chip label={rangeLabel} isRemovable onPress={removeRange} />}
        {valueCount > 1 && (
          <Button
            label="Clear all"
            variant="ghost"
            size="small"
            onPress={() => setBoardFilter(projectId, EMPTY_FILTER)}
          />
        )}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
