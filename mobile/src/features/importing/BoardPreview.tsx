import { formatCount } from '@tidelane/domain/formatCount';
import { spacing } from '@tidelane/theme';
import { compact, groupBy, partition } from 'es-toolkit';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { InlineNotice } from '../../ui/InlineNotice';
import { ScreenScrollView } from '../../ui/ScreenScrollView';
import { SectionHeader } from '../../ui/SectionHeader';
import { DateOrderQuestion } from './DateOrderQuestion';
import { PreviewColumn } from './PreviewColumn';
import type { ReviewProps } from './useImportPreview';

const INITIAL_COLUMN_COUNT = 4;

interface BoardPreviewProps extends ReviewProps {
  onShowNotes(): void;
}

/** The board that the import will create, where the user says which columns mean done. */
export function BoardPreview({ onShowNotes, ...reviewProps }: BoardPreviewProps): ReactElement {
  const { preview, choices, onChange } = reviewProps;
  const [archivedTasks, boardTasks] = partition(preview.tasks, task => task.archived);
  const tasksByColumnIndex = groupBy(boardTasks, task => task.column_index);
  const counts = compact([
    formatCount(preview.columns.length, 'column'),
    archivedTasks.length > 0 && formatCount(archivedTasks.length, 'archived task'),
  ]);

  function setColumnDone(key: string, isDone: boolean): void {
    onChange({
      ...choices,
      isDoneByColumnKey: new Map(choices.isDoneByColumnKey).set(key, isDone),
    });
  }

  return (
    <ScreenScrollView width="wide">
      <DateOrderQuestion {...reviewProps} />
      {preview.notes.length > 0 && (
        <InlineNotice
          tone="warning"
          message="Some values were not understood or do not fit."
          actions={[{ label: 'See notes', onPress: onShowNotes }]}
        />
      )}
      <SectionHeader title="Your board" detail={counts.join(' · ')} />
      <FlatList
        horizontal
        data={preview.columns}
        initialNumToRender={INITIAL_COLUMN_COUNT}
        style={styles.board}
        contentContainerStyle={styles.columns}
        renderItem={({ item: column, index }) => (
          <PreviewColumn
            column={column}
            tasks={tasksByColumnIndex[index] ?? []}
            labels={preview.labels}
            onChangeDone={isDone => setColumnDone(column.key, isDone)}
          />
        )}
      />
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  board: { flexGrow: 0, marginHorizontal: -spacing.lg },
  columns: { alignItems: 'flex-start', gap: spacing.md, paddingHorizontal: spacing.lg },
});
