import type { Day } from '@tidelane/domain/model/base';
import type { Task } from '@tidelane/domain/model/task';
import { compareUrgency } from '@tidelane/domain/team/compareUrgency';
import { getWorkloadCell, type WorkloadCell } from '@tidelane/domain/team/workload';
import type { Assignee } from '../useTeam';
import type { GridColumn } from './useWorkloadColumns';

export type WorkloadRow =
  | { kind: 'headings'; key: string }
  | { kind: 'assignee'; key: string; assignee: Assignee }
  | { kind: 'cellTitle'; key: string; title: string; cell: WorkloadCell }
  | { kind: 'cellTask'; key: string; assignee: Assignee; task: Task };

export function getCellKey(assignee: Assignee, column: GridColumn): string {
  return `${assignee.id}/${column.key}`;
}

/** Unassigned tasks burden nobody, so their cells are never heavy. */
export function getAssigneeCell(assignee: Assignee, column: GridColumn, today: Day): WorkloadCell {
  const cell = getWorkloadCell(assignee.tasks, column, today);
  return assignee.member ? cell : { ...cell, isHeavy: false };
}

/** Lists the grid's rows, with the tasks of the expanded cell directly below its assignee. */
export function listWorkloadRows(
  assignees: Assignee[],
  columns: GridColumn[],
  expandedCellKey: string | null,
  today: Day,
): WorkloadRow[] {
  const assigneeRows = assignees.flatMap((assignee): WorkloadRow[] => {
    const expandedColumn = columns.find(column => getCellKey(assignee, column) === expandedCellKey);
    const cellRows = expandedColumn ? listCellRows(assignee, expandedColumn, today) : [];
    return [{ kind: 'assignee', key: `assignee/${assignee.id}`, assignee }, ...cellRows];
  });
  return [{ kind: 'headings', key: 'headings' }, ...assigneeRows];
}

function listCellRows(assignee: Assignee, column: GridColumn, today: Day): WorkloadRow[] {
  const cell = getAssigneeCell(assignee, column, today);
  if (cell.tasks.length === 0) return [];
  const taskRows = [...cell.tasks]
    .sort(compareUrgency)
    .map((task): WorkloadRow => ({ kind: 'cellTask', key: task.id, assignee, task }));
  return [
    { kind: 'cellTitle', key: 'cellTitle', title: `${assignee.name}, ${column.name}`, cell },
    ...taskRows,
  ];
}
