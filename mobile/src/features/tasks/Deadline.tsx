import { formatRelativeDay } from '@tidelane/domain/formatDay';
import type { Task } from '@tidelane/domain/model/task';
import { isOverdue } from '@tidelane/domain/tasks/progress';
import Calendar from 'lucide-react-native/icons/calendar';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import type { ReactElement } from 'react';
import { useRegion } from '../../store/useRegion';
import { useToday } from '../../store/useToday';
import { TaskFact } from './TaskFact';

interface DeadlineProps {
  task: Task;
}

/** A task's deadline, in red and with another icon when it is overdue. */
export function Deadline({ task }: DeadlineProps): ReactElement | null {
  const today = useToday();
  const { locale } = useRegion();
  if (!task.due_date) return null;
  const isLate = isOverdue(task, today);
  const text = formatRelativeDay(task.due_date, today, locale);
  return (
    <TaskFact
      icon={isLate ? CalendarX : Calendar}
      text={text}
      accessibleName={isLate ? `Overdue, due ${text}` : `Due ${text}`}
      isAlert={isLate}
    />
  );
}
