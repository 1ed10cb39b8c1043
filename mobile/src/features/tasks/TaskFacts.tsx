import { formatCount } from '@tidelane/domain/formatCount';
import type { Task } from '@tidelane/domain/model/task';
import { FREQUENCY_LABELS } from '@tidelane/domain/recurrence/frequencyLabels';
import { spacing } from '@tidelane/theme';
import Folder from 'lucide-react-native/icons/folder';
import Paperclip from 'lucide-react-native/icons/paperclip';
import Repeat from 'lucide-react-native/icons/repeat';
import SquareCheck from 'lucide-react-native/icons/square-check';
import SquareKanban from 'lucide-react-native/icons/square-kanban';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDocuments } from '../../store/useDocuments';
import { Deadline } from './Deadline';
import { TaskFact } from './TaskFact';

interface TaskFactsProps {
  task: Task;
  isProjectShown: boolean;
}

/** The facts on the bottom line of a card. */
export function TaskFacts({ task, isProjectShown }: TaskFactsProps): ReactElement {
  const { subtask_count, subtask_done_count, attachment_count } = task;
  const frequency = task.recurrence && FREQUENCY_LABELS[task.recurrence.frequency];
  const category = useDocuments(tables => tables.categories.get(task.category_id ?? ''));
  const project = useDocuments(tables => isProjectShown && tables.projects.get(task.project_id));
  return (
    <View style={styles.facts}>
      <Deadline task={task} />
      {frequency !== null && (
        <TaskFact icon={Repeat} text={frequency} accessibleName={`Repeats: ${frequency}`} />
      )}
      {subtask_count > 0 && (
        <TaskFact
          icon={SquareCheck}
          text={`${subtask_done_count}/${subtask_count}`}
          accessibleName={`${subtask_done_count} of ${formatCount(subtask_count, 'subtask')} done`}
        />
      )}
      {attachment_count > 0 && (
        <TaskFact
          icon={Paperclip}
          text={`${attachment_count}`}
          accessibleName={formatCount(attachment_count, 'attachment')}
        />
      )}
      {category && (
        <TaskFact
          icon={Folder}
          text={category.name}
          accessibleName={`Category: ${category.name}`}
        />
      )}
      {project && (
        <TaskFact
          icon={SquareKanban}
          text={project.name}
          accessibleName={`Project: ${project.name}`}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  facts: {
    flex: 1,
    alignSelf: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.md,
    rowGap: spacing.xxs,
  },
});
