import { EMPTY_FILTER, type TaskFilter } from '@tidelane/domain/filter/taskFilter';
import { formatCount } from '@tidelane/domain/formatCount';
import { spacing } from '@tidelane/theme';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { Sheet } from '../../ui/Sheet';
import { useStableCallback } from '../../ui/useStableCallback';
import { setBoardFilter, useBoardFilter } from './boardFilter';
import { DueRangeChip } from './DueRangeChip';
import { DUE_FIELD, useFilterFields, type FilterField } from './filterFields';
import { FilterFieldSection } from './FilterFieldSection';
import { SavedViewsSection } from './SavedViewsSection';
import { SaveViewSheet } from './SaveViewSheet';
import { useFilteredTasks } from './useFilteredTasks';
import type { ParsedView } from './useSavedViews';

interface FilterSheetProps {
  projectId: string;
  views: ParsedView[];
  onClose(): void;
}

/** Edits a board's filter. Each choice applies at once. Mount it to open it. */
export function FilterSheet({ projectId, views, onClose }: FilterSheetProps): ReactElement {
  const filter = useBoardFilter(projectId);
  const fields = useFilterFields();
  const { tasks, isFiltered } = useFilteredTasks(projectId);
  const [isSavingView, setIsSavingView] = useState(false);

  const setFilter = (newFilter: TaskFilter): void => setBoardFilter(projectId, newFilter);
  const setFieldValues = useStableCallback((field: FilterField, values: string[]) =>
    setFilter(field.replaceValues(filter, values)),
  );
  const clearAction = { label: 'Clear all', onPress: (): void => setFilter(EMPTY_FILTER) };
  const footer = (
    <ButtonRow>
      <Button
        label="Save view"
        variant="secondary"
        disabled={!isFiltered}
        onPress={() => setIsSavingView(true)}
      />
      <Button label={`Show ${formatCount(tasks.length, 'card')}`} onPress={onClose} />
    </ButtonRow>
  );

  return (
    <>
      <Sheet
        visible
        title="Filter"
        onClose={onClose}
        headerAction={isFiltered ? clearAction : undefined}
        footer={footer}
      >
        <View style={styles.sections}>
          {views.length > 0 && <SavedViewsSection projectId={projectId} views={views} />}
          {fields.map(field => (
            <FilterFieldSection
              key={field.title}
              field={field}
              values={field.getValues(filter)}
              onChange={setFieldValues}
            >
              {field === DUE_FIELD && (
                <DueRangeChip
                  range={filter.due}
                  onChange={range => setFilter({ ...filter, due: { ...filter.due, ...range } })}
                />
              )}
            </FilterFieldSection>
          ))}
        </View>
      </Sheet>
      <SaveViewSheet
        visible={isSavingView}
        projectId={projectId}
        views={views}
        onClose={() => setIsSavingView(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({ sections: { gap: spacing.sm } });
