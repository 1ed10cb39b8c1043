import { getWeekRange, isDayInRange } from '@tidelane/domain/days';
import type { Task } from '@tidelane/domain/model/task';
import { isOpen, isOverdue } from '@tidelane/domain/tasks/progress';
import { useMemo } from 'react';
import { selectActiveTasks } from '../../store/selectors';
import { useFocusedDocuments } from '../../store/useFocusedDocuments';
import { useRegion } from '../../store/useRegion';
import { useToday } from '../../store/useToday';

interface DueTasks {
  overdue: Task[];
  /** Open tasks that are due from today to the end of the week. */
  thisWeek: Task[];
}

export function useDueTasks(): DueTasks {
  const tasks = useFocusedDocuments(selectActiveTasks);
  const today = useToday();
  const { firstDayOfWeek } = useRegion();
  return useMemo(() => {
    const restOfWeek = { from: today, to: getWeekRange(today, firstDayOfWeek).to };
    return {
      overdue: tasks.filter(task => isOverdue(task, today)),
      thisWeek: tasks.filter(task => isOpen(task) && isDayInRange(task.due_date, restOfWeek)),
    };
  }, [tasks, today, firstDayOfWeek]);
}
