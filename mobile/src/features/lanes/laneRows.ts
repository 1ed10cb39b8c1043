import type { Member } from '@tidelane/domain/model/member';
import type { Task } from '@tidelane/domain/model/task';
import { groupByAssignee, type AssigneeId } from '@tidelane/domain/team/groupByAssignee';
import { at, range } from 'es-toolkit';

/** A user id cannot contain "@". */
const UNASSIGNED_KEY = '@unassigned';
const MAX_PREVIEW_ROW_COUNT = 3;

export interface Lane {
  key: string;
  assigneeId: AssigneeId;
  member: Member | undefined;
  name: string;
  /** The lane's tasks in each column, in board order. */
  cells: Task[][];
  /** The number of cards that each cell shows while none is expanded. */
  previewRowCount: number;
  /** The column indexes of the cells that show all of their cards. */
  expandedIndexes: number[];
  isCollapsed: boolean;
}

interface LaneOptions {
  /** The indexes of the columns whose cells determine `previewRowCount`. */
  previewColumnIndexes: number[];
  collapsedKeys: readonly string[];
  isCellExpanded(laneKey: string, columnIndex: number): boolean;
}

/** A lane is its header, then rows of one card from each cell, so that rows recycle. */
export interface LaneRow {
  lane: Lane;
  /** The index, within each cell, of the row's cards. Null for the header. */
  cardIndex: number | null;
}

/** Returns a lane for each of `members`, then the lane of the tasks that none of them has. */
export function listLanes(
  members: readonly Member[],
  columnTasks: readonly Task[][],
  { previewColumnIndexes, collapsedKeys, isCellExpanded }: LaneOptions,
): Lane[] {
  const memberIds = members.map(member => member.id);
  const columnGroups = columnTasks.map(tasks => groupByAssignee(tasks, memberIds));
  return [...members, undefined].map(member => {
    const assigneeId = member?.id ?? null;
    const key = assigneeId ?? UNASSIGNED_KEY;
    const cells = columnGroups.map(tasksByAssignee => tasksByAssignee.get(assigneeId) ?? []);
    const previewCells = at(cells, previewColumnIndexes);
    return {
      key,
      assigneeId,
      member,
      name: member?.display_name ?? 'Unassigned',
      cells,
      previewRowCount: Math.min(countFullRows(previewCells), MAX_PREVIEW_ROW_COUNT),
      expandedIndexes: range(cells.length).filter(index => isCellExpanded(key, index)),
      isCollapsed: collapsedKeys.includes(key),
    };
  });
}

/** An empty lane keeps one row, to take drops. */
function countFullRows(cells: readonly Task[][]): number {
  return Math.max(1, ...cells.map(tasks => tasks.length));
}

export function countCardRows(lane: Lane): number {
  if (lane.isCollapsed) return 0;
  return Math.max(lane.previewRowCount, countFullRows(at(lane.cells, lane.expandedIndexes)));
}

/** True when the cell at `columnIndex` would hide a card if it held `taskCount` of them. */
export function wouldHideCards(lane: Lane, columnIndex: number, taskCount: number): boolean {
  return !lane.expandedIndexes.includes(columnIndex) && taskCount > countCardRows(lane);
}

export function listLaneRows(lanes: readonly Lane[]): LaneRow[] {
  return lanes.flatMap(lane =>
    [null, ...range(countCardRows(lane))].map(cardIndex => ({ lane, cardIndex })),
  );
}
