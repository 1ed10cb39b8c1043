import type { Task } from '@tidelane/domain/model/task';
import { compact } from 'es-toolkit';
import Folder from 'lucide-react-native/icons/folder';
import Paperclip from 'lucide-react-native/icons/paperclip';
import SquareCheck from 'lucide-react-native/icons/square-check';
import SquareKanban from 'lucide-react-native/icons/square-kanban';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useDocuments } from '../../store/useDocuments';
import { createStyles } from '../../ui/createStyles';
import { Pill } from '../../ui/Pill';
import { Text } from '../../ui/Text';
import { TaskTimerBadge } from '../time/TaskTimerBadge';
import { Deadline } from './Deadline';
import { MemberAvatars } from './MemberAvatars';
import { PRIORITY_STYLES } from './priorityStyles';
import { TaskFact } from './TaskFact';

const MAX_LABEL_COUNT = 3;

interface TaskCardProps {
  task: Task;
  /** For lists that mix projects. */
  isProjectShown?: boolean;
}

/** The face of a task. It holds no control: the caller makes it pressable or draggable. */
export const TaskCard = memo(function TaskCard({
  task,
  isProjectShown = false,
}: TaskCardProps): ReactElement {
  const styles = useStyles();
  const labelsById = useDocuments(tables => tables.labels);
  const category = useDocuments(tables => tables.categories.get(task.category_id ?? ''));
  const project = useDocuments(tables => tables.projects.get(task.project_id));
  const labels = compact(task.label_ids.map(id => labelsById.get(id)));

  return (
    <View style={styles.card}>
      <View style={styles.pills}>
        <Pill {...PRIORITY_STYLES[task.priority]} />
        {labels.slice(0, MAX_LABEL_COUNT).map(label => (
          <Pill key={label.id} label={label.name} color={label.color} />
        ))}
        {labels.length > MAX_LABEL_COUNT && <Pill label={`+${labels.length - MAX_LABEL_COUNT}`} />}
        <TaskTimerBadge taskId={task.id} />
      </View>
      <Text variant="bodyStrong" numberOfLines={3}>
        {task.title}
      </Text>
      <View style={styles.footer}>
        <View style={styles.facts}>
          <Deadline task={task} />
          {task.subtask_count > 0 && (
            <TaskFact
              icon={SquareCheck}
              text={`${task.subtask_done_count}/${task.subtask_count}`}
            />
          )}
          {task.attachment_count > 0 && (
            <TaskFact icon={Paperclip} text={`${task.attachment_count}`} />
          )}
          {category && <TaskFact icon={Folder} text={category.name} />}
          {isProjectShown && project && <TaskFact icon={SquareKanban} text={project.name} />}
        </View>
        <MemberAvatars userIds={task.assignee_ids} />
      </View>
    </View>
  );
});

const useStyles = createStyles(({ colors, radii, shadows, spacing }) => ({
  card: {
    gap: 6,
    padding: spacing.md,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  footer: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  facts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.md,
    rowGap: spacing.xxs,
  },
}));
