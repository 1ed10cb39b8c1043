import type { Member } from '@tidelane/domain/model/member';
import type { Task } from '@tidelane/domain/model/task';
import { groupByAssignee, type AssigneeId } from '@tidelane/domain/team/groupByAssignee';
import { range } from 'es-toolkit';

/** A user id cannot contain "@". */
const UNASSIGNED_KEY = '@unassigned';

export interface Lane {
  key: string;
  assigneeId: AssigneeId;
  member: Member | undefined;
  name: string;
  /** The lane's tasks in each column, in board order. */
  cells: Task[][];
  isCollapsed: boolean;
}

/** A lane is its header, then one row for each card of its fullest cell, so that rows recycle. */
export interface LaneRow {
  lane: Lane;
  /** The index, within each cell, of the row's cards. Null for the header. */
  cardIndex: number | null;
}

/** Returns a lane for each of `members`, then the lane of the tasks that none of them has. */
export function listLanes(
  members: readonly Member[],
  columnTasks: readonly Task[][],
  collapsedKeys: readonly string[],
): Lane[] {
  const memberIds = members.map(member => member.id);
  const columnGroups = columnTasks.map(tasks => groupByAssignee(tasks, memberIds));
  return [...members, undefined].map(member => {
    const assigneeId = member?.id ?? null;
    const key = assigneeId ?? UNASSIGNED_KEY;
    return {
      key,
      assigneeId,
      member,
      name: member?.display_name ?? 'Unassigned',
      cells: columnGroups.map(tasksByAssignee => tasksByAssignee.get(assigneeId) ?? []),
      isCollapsed: collapsedKeys.includes(key),
    };
  });
}

/** An empty lane keeps one row, to take drops. */
export function countCardRows({ cells, isCollapsed }: Lane): number {
  return isCollapsed ? 0 : Math.max(1, ...cells.map(tasks => tasks.length));
}

export function listLaneRows(lanes: readonly Lane[]): LaneRow[] {
  return lanes.flatMap(lane =>
    [null, ...range(countCardRows(lane))].map(cardIndex => ({ lane, cardIndex })),
  );
}
