import type { Task } from '@tidelane/domain/model/task';
import { isOverdue } from '@tidelane/domain/tasks/progress';
import Calendar from 'lucide-react-native/icons/calendar';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import type { ReactElement } from 'react';
import { useDayFormat } from '../../store/useDayFormat';
import { useToday } from '../../store/useToday';
import { TaskFact } from './TaskFact';

interface DeadlineProps {
  task: Task;
}

/** A task's deadline, in red and with another icon when it is overdue. */
export function Deadline({ task }: DeadlineProps): ReactElement | null {
  const { formatRelativeDay } = useDayFormat();
  const isLate = isOverdue(task, useToday());
  if (!task.due_date) return null;
  return (
    <TaskFact
      icon={isLate ? CalendarX : Calendar}
      text={formatRelativeDay(task.due_date)}
      isAlert={isLate}
    />
  );
}
