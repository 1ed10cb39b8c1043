import { queryByTask } from '@tidelane/domain/data/scopeQueries';
import { comparePositions } from '@tidelane/domain/ordering';
import { getTaskReference } from '@tidelane/domain/tasks/requireTask';
import { spacing } from '@tidelane/theme';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { v4 as createUuid } from 'uuid';
import { useCommands } from '../../store/useCommands';
import { useLiveQuery } from '../../store/useLiveQuery';
import { Card } from '../../ui/Card';
import { ProgressBar } from '../../ui/ProgressBar';
import { SectionHeader } from '../../ui/SectionHeader';
import { Text } from '../../ui/Text';
import { LoadingState } from '../shell/LoadingState';
import type { TaskSectionProps } from '../tasks/taskProps';
import { AddRowField } from './AddRowField';
import { SubtaskRow } from './SubtaskRow';
import { useChecklistMode } from './useChecklistMode';
import { useReorderableList } from './useReorderableList';

/** A task's subtasks with their checklists and progress. */
export function SubtasksSection({ task, isReadOnly }: TaskSectionProps): ReactElement {
  const { subtask_count: totalCount, subtask_done_count: doneCount } = task;
  const { dispatch } = useCommands();
  const { documents } = useLiveQuery(queryByTask('subtasks', task));
  const subtasks = useMemo(() => [...documents].sort(comparePositions), [documents]);
  const checklistMode = useChecklistMode(task);
  const list = useReorderableList(subtasks);

  function addSubtask(title: string): boolean {
    const payload = { ...getTaskReference(task), subtask_id: createUuid(), title };
    return dispatch('subtask.create', payload) !== null;
  }

  return (
    <Card role="group" aria-label="Subtasks" style={styles.card}>
      <SectionHeader
        title="Subtasks"
        detail={totalCount > 0 ? `${doneCount}/${totalCount}` : undefined}
      />
      {totalCount > 0 ? (
        <ProgressBar label="Subtask progress" progress={doneCount / totalCount} />
      ) : (
        <Text color="muted">
          {isReadOnly
            ? 'This task has no subtasks.'
            : 'Break this task into steps. Each can have its own checklist.'}
        </Text>
      )}
      {totalCount > 0 && subtasks.length === 0 && <LoadingState rowCount={2} />}
      <View style={styles.rows}>
        {subtasks.map((subtask, index) => (
          <SubtaskRow
            key={subtask.id}
            subtask={subtask}
            checklistMode={checklistMode}
            isReadOnly={isReadOnly}
            list={list}
            index={index}
            isLast={index === subtasks.length - 1}
          />
        ))}
        {!isReadOnly && <AddRowField parentId={task.id} label="Add a subtask" onAdd={addSubtask} />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  // Aligns the icons, which are centered in 44 pt targets, with the card's padding.
  rows: { marginHorizontal: -spacing.md, marginBottom: -spacing.sm },
});
