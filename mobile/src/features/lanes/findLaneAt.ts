import type { AssigneeId } from '@tidelane/domain/team/groupByAssignee';
import { findSpanAt, type IndexedSpan, type Span } from '../drag/slots';
import { countCardRows, type Lane } from './laneRows';

/** A lane's list rows, from its header to its last row of cards. */
interface LaneRange {
  assigneeId: AssigneeId;
  headerIndex: number;
  lastIndex: number;
}

export function listLaneRanges(lanes: readonly Lane[]): LaneRange[] {
  let lastIndex = -1;
  return lanes.map(lane => {
    const headerIndex = lastIndex + 1;
    lastIndex = headerIndex + countCardRows(lane);
    return { assigneeId: lane.assigneeId, headerIndex, lastIndex };
  });
}

/**
 * Returns the lane at `position` in the list's content, with the span of its cells or, when it is
 * collapsed, of its header. Returns null below the last lane.
 */
export function findLaneAt(
  ranges: readonly LaneRange[],
  rowSpans: readonly IndexedSpan[],
  position: number,
): (Span & { assigneeId: AssigneeId }) | null {
  'worklet';
  const row = findSpanAt(rowSpans, position);
  const range = row && ranges.find(({ lastIndex }) => row.index <= lastIndex);
  if (!row || !range || position > row.start + row.size) return null;

  const cardRows = rowSpans.filter(
    ({ index }) => index > range.headerIndex && index <= range.lastIndex,
  );
  const { start } = cardRows[0] ?? row;
  const lastRow = cardRows[cardRows.length - 1] ?? row;
  return { assigneeId: range.assigneeId, start, size: lastRow.start + lastRow.size - start };
}
