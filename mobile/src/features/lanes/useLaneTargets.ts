import type { AssigneeId } from '@tidelane/domain/team/groupByAssignee';
import { useCallback, useMemo } from 'react';
import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';
import { CARD_GAP, COLUMN_GAP } from '../board/layout/columnLayout';
import type { ColumnScroll } from '../board/layout/useColumnScroll';
import { useHoveredColumn } from '../board/layout/useHoveredColumn';
import type { DropResolver } from '../drag/DragArea';
import { useAutoScroll } from '../drag/useAutoScroll';
import type { Drag } from '../drag/useDrag';
import type { Strip } from '../drag/useDropStrip';
import type { ListGeometry } from '../drag/useListGeometry';
import { useTargetHaptic } from '../drag/useTargetHaptic';
import { COLUMN_NAMES_HEIGHT } from './ColumnNames';
import { findLaneAt, listLaneRanges } from './findLaneAt';
import type { LaneCard } from './laneContext';
import type { LaneRow } from './laneRows';
import type { LaneBoard } from './useLanes';

export interface LaneTarget {
  assigneeId: AssigneeId;
  columnId: string;
}

export interface HoveredCell {
  target: LaneTarget;
  /** Relative to the list's viewport. */
  frame: { left: number; top: number; width: number; height: number };
}

interface LaneTargetSources {
  board: LaneBoard;
  scroll: ColumnScroll;
  geometry: ListGeometry<LaneRow>;
  strip: Strip;
}

/** Resolves, on the UI thread, the lane and the column that would take the lifted card. */
export function useLaneTargets(
  drag: Drag<LaneCard>,
  { board, scroll, geometry, strip }: LaneTargetSources,
): DropResolver<LaneTarget> & { hoveredCell: DerivedValue<HoveredCell | null> } {
  const { lift, pointer } = drag;
  const { spans } = board.layout;
  const { revealSpan } = scroll;
  const { listRef, rowSpans, scrollOffset } = geometry;
  const stripIndex = strip.hoveredIndex;
  const laneRanges = useMemo(() => listLaneRanges(board.lanes), [board.lanes]);
  const origin = useMemo(
    () =>
      lift && {
        assigneeId: lift.item.assigneeId,
        columnId: lift.item.task.column_id,
        contentY: lift.frame.y + (listRef.current?.getAbsoluteLastScrollOffset() ?? 0),
      },
    [lift, listRef],
  );

  const hoveredColumnId = useHoveredColumn(drag, board.layout, scroll, strip);
  const isOverLanes = useDerivedValue(() => hoveredColumnId.get() !== null);
  useAutoScroll(drag, {
    axis: 'y',
    scrollRef: listRef,
    scrollOffset,
    startInset: COLUMN_NAMES_HEIGHT / 2,
    endInset: strip.clearance,
    isEnabled: isOverLanes,
  });

  const hoveredCell = useDerivedValue(() => {
    const touch = pointer.get();
    const column = spans.find(({ id }) => id === hoveredColumnId.get());
    const lane =
      touch &&
      findLaneAt(laneRanges, rowSpans.get(), touch.y - COLUMN_NAMES_HEIGHT + scrollOffset.get());
    if (!column || !lane) return null;
    return {
      target: { assigneeId: lane.assigneeId, columnId: column.id },
      frame: {
        left: column.start,
        top: lane.start - scrollOffset.get(),
        width: column.size - COLUMN_GAP,
        height: lane.size,
      },
    };
  });
  useTargetHaptic(
    useDerivedValue(() => {
      const cell = hoveredCell.get();
      return cell && `${cell.target.assigneeId}/${cell.target.columnId}`;
    }),
  );

  const getTarget = useCallback(() => {
    'worklet';
    if (!origin) return null;
    const stripLane = laneRanges[stripIndex.get() ?? -1];
    const { assigneeId, columnId } = { ...origin, ...(stripLane ?? hoveredCell.get()?.target) };
    const isOrigin = assigneeId === origin.assigneeId && columnId === origin.columnId;
    return isOrigin ? null : { assigneeId, columnId };
  }, [hoveredCell, laneRanges, origin, stripIndex]);

  const getDestination = useCallback(
    (target: LaneTarget | null) => {
      'worklet';
      const span = spans.find(({ id }) => id === (target ?? origin)?.columnId);
      if (!span || !origin) return null;
      const x = revealSpan(span) + CARD_GAP;
      // A drop changes the lanes' heights, so the card fades out instead of aiming at a cell.
      return target ? null : { x, y: origin.contentY - scrollOffset.get() };
    },
    [origin, revealSpan, scrollOffset, spans],
  );

  return { hoveredCell, getTarget, getDestination };
}
