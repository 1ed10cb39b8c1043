import { groupByDeadline } from '@tidelane/domain/scheduling/calendarTasks';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DragArea } from '../drag/DragArea';
import { useFrozenValue } from '../drag/useFrozenValue';
import type { ProjectViewProps } from '../tasks/taskProps';
import { Agenda } from './Agenda';
import { DragLabel } from './DragLabel';
import { MonthCard } from './MonthCard';
import { useCalendarDrag } from './useCalendarDrag';
import { useCalendarLayout } from './useCalendarLayout';
import { useCalendarPage } from './useCalendarPage';
import { useDateActions } from './useDateActions';

interface CalendarViewProps extends Omit<ProjectViewProps, 'projectId'> {
  /** Absent in the calendar of all projects. */
  projectId?: string;
}

/** A month of deadlines with the selected day's tasks. Dropping a task on a day sets its deadline. */
export function CalendarView({
  projectId,
  tasks,
  isReadOnly,
  onOpenTask,
}: CalendarViewProps): ReactElement {
  const { isSideBySide } = useCalendarLayout();
  const { setDeadline } = useDateActions();
  const page = useCalendarPage();
  const calendarDrag = useCalendarDrag(page.days);
  const { drag, targetDay, liftTask, getTarget } = calendarDrag;
  const shownTasks = useFrozenValue(tasks, drag.isDragging);
  const { tasksByDay, unscheduledTasks } = useMemo(() => groupByDeadline(shownTasks), [shownTasks]);

  return (
    <DragArea
      drag={drag}
      getTarget={getTarget}
      renderLifted={item => <DragLabel {...item} targetDay={targetDay} />}
      onDrop={({ task }, day) => setDeadline(task, day)}
    >
      <View style={[styles.view, isSideBySide && styles.sideBySide]}>
        <MonthCard
          page={page}
          tasksByDay={tasksByDay}
          calendarDrag={calendarDrag}
          isReadOnly={isReadOnly}
        />
        <Agenda
          page={page}
          projectId={projectId}
          tasksByDay={tasksByDay}
          unscheduledTasks={unscheduledTasks}
          liftedTaskId={drag.lift?.item.task.id}
          isReadOnly={isReadOnly}
          onOpenTask={onOpenTask}
          onLiftTask={liftTask}
        />
      </View>
    </DragArea>
  );
}

const styles = StyleSheet.create({ view: { flex: 1 }, sideBySide: { flexDirection: 'row' } });
