import type { Task } from '@tidelane/domain/model/task';
import { spacing } from '@tidelane/theme';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePermission } from '../../store/useWorkspace';
import { FormScrollView } from '../../ui/FormScrollView';
import { TaskTimerButton } from '../time/TaskTimerButton';
import { ArchivedNotice } from './ArchivedNotice';
import { ColumnChip } from './ColumnChip';
import { ConflictNotice } from './ConflictNotice';
import { DescriptionCard } from './DescriptionCard';
import { FieldCard } from './FieldCard';
import { TaskSections } from './TaskSections';
import { TitleField } from './TitleField';

interface TaskContentProps {
  task: Task;
}

/** Task detail below its header. */
export function TaskContent({ task }: TaskContentProps): ReactElement {
  const isReadOnly = !usePermission('edit_tasks', task.project_id) || task.archived;
  return (
    <>
      <ConflictNotice task={task} />
      <FormScrollView contentContainerStyle={styles.content}>
        <ArchivedNotice task={task} />
        <View>
          <TitleField task={task} isReadOnly={isReadOnly} />
          <View style={styles.statusRow}>
            <ColumnChip task={task} isReadOnly={isReadOnly} />
            <TaskTimerButton task={task} variant="labelled" />
          </View>
        </View>
        <FieldCard task={task} isReadOnly={isReadOnly} />
        <DescriptionCard task={task} isReadOnly={isReadOnly} />
        <TaskSections task={task} isReadOnly={isReadOnly} />
      </FormScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingTop: spacing.sm },
  statusRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
