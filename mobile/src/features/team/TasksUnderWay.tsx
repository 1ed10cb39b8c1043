import type { Task } from '@tidelane/domain/model/task';
import { compareUrgency } from '@tidelane/domain/team/compareUrgency';
import { isUnderWay } from '@tidelane/domain/team/load';
import { spacing } from '@tidelane/theme';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { selectColumnsByProject } from '../../store/selectors';
import { useDocuments } from '../../store/useDocuments';
import { Pill } from '../../ui/Pill';
import { Text } from '../../ui/Text';

const MAX_SHOWN_COUNT = 3;

interface TasksUnderWayProps {
  openTasks: Task[];
}

/** The most urgent of a person's tasks that are under way, each with its column. */
export function TasksUnderWay({ openTasks }: TasksUnderWayProps): ReactElement | null {
  const columnsByProject = useDocuments(selectColumnsByProject);
  const columnsById = useDocuments(tables => tables.columns);
  const tasks = openTasks
    .filter(task => isUnderWay(task, columnsByProject[task.project_id] ?? []))
    .sort(compareUrgency);
  if (tasks.length === 0) return null;

  const hiddenCount = tasks.length - MAX_SHOWN_COUNT;
  return (
    <View style={styles.list}>
      {tasks.slice(0, MAX_SHOWN_COUNT).map((task, index) => (
        // An index key lets a recycled card reuse its lines.
        <View key={index} style={styles.line}>
          <Pill label={columnsById.get(task.column_id)?.name ?? ''} style={styles.column} />
          <Text variant="caption" numberOfLines={1} style={styles.title}>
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
  column: { maxWidth: '40%' },
  title: { flex: 1 },
});
