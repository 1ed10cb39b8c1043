import type { Task } from '@tidelane/domain/model/task';
import { isOverdue } from '@tidelane/domain/tasks/progress';
import Calendar from 'lucide-react-native/icons/calendar';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useState, type ReactElement } from 'react';
import { useDayFormat } from '../../store/useDayFormat';
import { useToday } from '../../store/useToday';
import { usePermission } from '../../store/useWorkspace';
import { createStyles } from '../../ui/createStyles';
import { Pill } from '../../ui/Pill';
import { Touchable } from '../../ui/Touchable';
import { DeadlineSheet } from '../calendar/DeadlineSheet';
import { Deadline } from '../tasks/Deadline';

interface DeadlineButtonProps {
  task: Task;
}

/** A task's deadline, which reschedules the task for those who may edit it. */
export function DeadlineButton({ task }: DeadlineButtonProps): ReactElement {
  const styles = useStyles();
  const { formatRelativeDay } = useDayFormat();
  const canEdit = usePermission('edit_tasks');
  const isLate = isOverdue(task, useToday());
  const [editedTaskId, setEditedTaskId] = useState<string>();
  const closeSheet = (): void => setEditedTaskId(undefined);

  // A recycled row must close its sheet, or the chosen day would go to another task.
  if (editedTaskId && editedTaskId !== task.id) closeSheet();
  if (!canEdit) return <Deadline task={task} />;

  const text = task.due_date ? formatRelativeDay(task.due_date) : 'No date';
  return (
    <>
      <Touchable
        aria-label={`Reschedule ${task.title}: ${isLate ? 'overdue, ' : ''}${text}`}
        onPress={() => setEditedTaskId(task.id)}
        style={styles.button}
      >
        <Pill
          label={text}
          icon={isLate ? CalendarX : Calendar}
          tone={isLate ? 'danger' : 'neutral'}
          style={styles.pill}
        />
      </Touchable>
      {editedTaskId === task.id && <DeadlineSheet task={task} onClose={closeSheet} />}
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: { justifyContent: 'center' },
  pill: { borderWidth: 1, borderColor: colors.borderStrong, backgroundColor: colors.surface },
}));
