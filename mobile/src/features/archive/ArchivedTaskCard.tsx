import type { Task } from '@tidelane/domain/model/task';
import { spacing } from '@tidelane/theme';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Columns3 from 'lucide-react-native/icons/columns-3';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDocuments } from '../../store/useDocuments';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { Pill } from '../../ui/Pill';
import { useIsLargeText } from '../../ui/useIsLargeText';
import { PRIORITY_STYLES } from '../tasks/priorityStyles';
import { TaskFact } from '../tasks/TaskFact';
import { useOpenTask } from '../tasks/useOpenTask';
import { useSetTaskArchived } from '../tasks/useSetTaskArchived';

interface ArchivedTaskCardProps {
  task: Task;
  canRestore: boolean;
}

/** One archived task, with the column that it would return to. */
export function ArchivedTaskCard({ task, canRestore }: ArchivedTaskCardProps): ReactElement {
  const openTask = useOpenTask();
  const setTaskArchived = useSetTaskArchived();
  const column = useDocuments(tables => tables.columns.get(task.column_id));
  const isLargeText = useIsLargeText();
  const restoreButton = canRestore && (
    <Button
      variant="tinted"
      size="small"
      icon={ArchiveRestore}
      label="Restore"
      aria-label={`Restore ${task.title}`}
      onPress={() => setTaskArchived(task, false)}
    />
  );
  return (
    <Card padding="rows">
      <ListRow
        title={task.title}
        actions={!isLargeText && restoreButton}
        onPress={() => openTask(task)}
      >
        <View style={styles.facts}>
          <Pill {...PRIORITY_STYLES[task.priority]} />
          {column && <TaskFact icon={Columns3} text={column.name} />}
        </View>
      </ListRow>
      {isLargeText && <View style={styles.buttonRow}>{restoreButton}</View>}
    </Card>
  );
}

const styles = StyleSheet.create({
  facts: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.xs },
  buttonRow: { flexDirection: 'row', marginBottom: spacing.sm },
});
