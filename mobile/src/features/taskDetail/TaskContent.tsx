import type { Task } from '@tidelane/domain/model/task';
import { spacing } from '@tidelane/theme';
import { useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import type { TaskDetailParams } from '../../store/routes';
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

interface TaskContentProps extends Pick<TaskDetailParams, 'section'> {
  task: Task;
}

/** Task detail below its header. */
export function TaskContent({ task, section }: TaskContentProps): ReactElement {
  const isReadOnly = !usePermission('edit_tasks', task.project_id) || task.archived;
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  return (
    <>
      <ConflictNotice task={task} />
      <FormScrollView ref={scrollRef} contentContainerStyle={styles.content}>
        <ArchivedNotice task={task} />
        <View>
          <TitleField task={task} isReadOnly={isReadOnly} />
          <View style={styles.statusRow}>
            <ColumnChip task={task} isReadOnly={isReadOnly} />
            <TaskTimerButton task={task} variant="labeled" />
          </View>
        </View>
        <FieldCard task={task} isReadOnly={isReadOnly} />
        <DescriptionCard task={task} isReadOnly={isReadOnly} />
        <TaskSections
          key={section}
          task={task}
          isReadOnly={isReadOnly}
          startsAtComments={section === 'Comments'}
          onScrollRequest={y => scrollRef.current?.scrollTo({ y, animated: false })}
        />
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
