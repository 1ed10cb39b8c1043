import { compareUrgency } from '@tidelane/domain/team/compareUrgency';
import { isUnderWay } from '@tidelane/domain/team/load';
import { spacing } from '@tidelane/theme';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { selectColumnsByProject } from '../../store/selectors';
import { useDocuments } from '../../store/useDocuments';
import { Pill } from '../../ui/Pill';
import { Text } from '../../ui/Text';
import { useIsLargeText } from '../../ui/useIsLargeText';
import { selectUserRunningEntry } from '../time/timerSelectors';
import type { Assignee } from './useTeam';

const MAX_SHOWN_COUNT = 2;

interface TasksUnderWayProps {
  assignee: Assignee;
}

/** The most urgent of a person's tasks under way, except the one that their timer line names. */
export function TasksUnderWay({ assignee }: TasksUnderWayProps): ReactElement | null {
  const isRow = !useIsLargeText();
  const columnsByProject = useDocuments(selectColumnsByProject);
  const columnsById = useDocuments(tables => tables.columns);
  const runningEntry = useDocuments(tables => selectUserRunningEntry(tables, assignee.id ?? ''));
  const tasks = assignee.tasks
    .filter(task => task.id !== runningEntry?.task_id)
    .filter(task => isUnderWay(task, columnsByProject[task.project_id] ?? []))
    .sort(compareUrgency);
  if (tasks.length === 0) return null;

  const hiddenCount = tasks.length - MAX_SHOWN_COUNT;
  return (
    <View style={styles.list}>
      {tasks.slice(0, MAX_SHOWN_COUNT).map((task, index) => (
        // An index key lets a recycled card reuse its lines.
        <View key={index} style={isRow ? styles.line : styles.stackedLine}>
          <Pill
            label={columnsById.get(task.column_id)?.name ?? ''}
            style={isRow && styles.column}
          />
          <Text variant="caption" numberOfLines={isRow ? 1 : 2} style={isRow && styles.title}>
            {task.title}
          </Text>
        </View>
      ))}
      {hiddenCount > 0 && (
        <Text variant="micro" color="muted">{`${hiddenCount} more under way`}</Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.xs },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  stackedLine: { alignItems: 'flex-start' },
  column: { maxWidth: '40%' },
  title: { flex: 1 },
});
