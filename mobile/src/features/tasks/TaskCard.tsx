import type { Label } from '@tidelane/domain/model/label';
import type { Task } from '@tidelane/domain/model/task';
import { compact } from 'es-toolkit';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useDocuments } from '../../store/useDocuments';
import { createStyles } from '../../ui/createStyles';
import { Pill } from '../../ui/Pill';
import { Text } from '../../ui/Text';
import { TaskTimerBadge } from '../time/TaskTimerBadge';
import { MemberAvatars } from './MemberAvatars';
import { PRIORITY_STYLES } from './priorityStyles';
import { TaskFacts } from './TaskFacts';

const MAX_LABEL_COUNT = 3;

interface TaskCardProps {
  task: Task;
  /** Replaces the labels of `task.label_ids`, for a task whose labels are not saved yet. */
  draftLabels?: Pick<Label, 'name' | 'color'>[];
  /** For lists that mix projects. */
  isProjectShown?: boolean;
  /** Keeps the pills clear of a button that the caller lays over the top right corner. */
  hasCornerButton?: boolean;
}

/** The face of a task. It holds no control: the caller makes it pressable or draggable. */
export const TaskCard = memo(function TaskCard({
  task,
  draftLabels,
  isProjectShown = false,
  hasCornerButton = false,
}: TaskCardProps): ReactElement {
  const styles = useStyles();
  const labelsById = useDocuments(tables => tables.labels);
  const labels = draftLabels ?? compact(task.label_ids.map(id => labelsById.get(id)));

  return (
    <View style={styles.card}>
      <View style={[styles.pills, hasCornerButton && styles.pillsBesideButton]}>
        <Pill {...PRIORITY_STYLES[task.priority]} />
        {labels.slice(0, MAX_LABEL_COUNT).map((label, index) => (
          // An index key lets a recycled list row reuse its pills.
          <Pill key={index} label={label.name} color={label.color} style={styles.label} />
        ))}
        {labels.length > MAX_LABEL_COUNT && <Pill label={`+${labels.length - MAX_LABEL_COUNT}`} />}
        <TaskTimerBadge taskId={task.id} />
      </View>
      <Text variant="bodyStrong" numberOfLines={3}>
        {task.title}
      </Text>
      <View style={styles.footer}>
        <TaskFacts task={task} isProjectShown={isProjectShown} />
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
  pillsBesideButton: { paddingRight: spacing.xl },
  label: { maxWidth: '48%' },
  footer: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
}));
