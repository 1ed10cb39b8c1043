import type { DayRange } from '@tidelane/domain/days';
import type { Column } from '@tidelane/domain/model/column';
import type { Member } from '@tidelane/domain/model/member';
import type { Task } from '@tidelane/domain/model/task';
import { getTaskRange } from '@tidelane/domain/scheduling/taskRange';
import {
  listTimelineItems,
  overlapsRange,
  type TimelineGroup,
  type TimelineItem,
} from '@tidelane/domain/scheduling/timelineItems';
import { isOpen } from '@tidelane/domain/tasks/progress';
import { groupByAssignee } from '@tidelane/domain/team/groupByAssignee';
import { groupBy } from 'es-toolkit';
import { useMemo } from 'react';
import { selectMembers, selectProjectColumns } from '../../store/selectors';
import { useDocuments } from '../../store/useDocuments';
import type { TimelineOptions } from './timelineOptions';

/** Returns the rows of the chart: the tasks within `range` by group, then the open ones without dates. */
export function useTimelineItems(
  projectId: string,
  tasks: Task[],
  range: DayRange,
  grouping: TimelineOptions['grouping'],
): TimelineItem[] {
  const columns = useDocuments(tables => selectProjectColumns(tables, projectId));
  const members = useDocuments(selectMembers);

  return useMemo(() => {
    const tasksInRange = tasks.filter(task => overlapsRange(task, range));
    const undatedTasks = tasks.filter(task => isOpen(task) && !getTaskRange(task));
    const groups =
      grouping === 'column'
        ? groupByColumn(tasksInRange, columns)
        : groupByPerson(tasksInRange, members);
    return listTimelineItems([...groups, { id: 'undated', name: 'No dates', tasks: undatedTasks }]);
  }, [tasks, range, grouping, columns, members]);
}

function groupByColumn(tasks: Task[], columns: Column[]): TimelineGroup[] {
  const tasksByColumn = groupBy(tasks, task => task.column_id);
  return columns.map(({ id, name }) => ({ id, name, tasks: tasksByColumn[id] ?? [] }));
}

function groupByPerson(tasks: Task[], members: Member[]): TimelineGroup[] {
  const memberIds = members.map(member => member.id);
  const tasksByAssignee = groupByAssignee(tasks, memberIds);
  return [
    ...members.map(({ id, display_name }) => ({
      id,
      name: display_name,
      tasks: tasksByAssignee.get(id) ?? [],
    })),
    { id: 'unassigned', name: 'Unassigned', tasks: tasksByAssignee.get(null) ?? [] },
  ];
}
