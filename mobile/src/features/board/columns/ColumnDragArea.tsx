import type { Column } from '@tidelane/domain/model/column';
import { useCallback, useMemo, type ReactElement, type ReactNode } from 'react';
import { useDerivedValue } from 'react-native-reanimated';
import { DragArea } from '../../drag/DragArea';
import { findSlot, type Slot } from '../../drag/slots';
import { useAutoScroll } from '../../drag/useAutoScroll';
import type { Drag } from '../../drag/useDrag';
import { BOARD_PADDING, COLUMN_GAP } from '../layout/columnLayout';
import type { ColumnScroll } from '../layout/useColumnScroll';
import type { Board } from '../useBoard';
import { ColumnDragContext } from './columnDragContext';
import { ColumnPreview } from './ColumnPreview';
import { useMoveColumn } from './useMoveColumn';

interface ColumnDragAreaProps {
  drag: Drag<Column>;
  board: Board;
  scroll: ColumnScroll;
  children: ReactNode;
}

/** Lets an admin reorder the columns by dragging their headers. */
export function ColumnDragArea({
  drag,
  board,
  scroll,
  children,
}: ColumnDragAreaProps): ReactElement {
  const moveColumn = useMoveColumn(board.columns);
  const { lift, pointer } = drag;
  const { spans } = board.layout;
  const { scrollRef, scrollOffset, revealSpan } = scroll;
  const span = spans.find(({ id }) => id === lift?.item.id);
  const liftedSpan = drag.isDragging ? span : undefined;
  const liftX = lift?.frame.x ?? 0;
  useAutoScroll(drag, { axis: 'x', scrollRef, scrollOffset });

  const slot = useDerivedValue(() => {
    const touch = pointer.get();
    if (!touch || !liftedSpan) return null;
    return findSlot(spans, liftedSpan, liftX + touch.translation.x + scrollOffset.get());
  });

  const getTarget = useCallback(() => {
    'worklet';
    return slot.get();
  }, [slot]);

  const getDestination = useCallback(
    (target: Slot | null) => {
      'worklet';
      if (!liftedSpan) return null;
      const { start } = target ?? liftedSpan;
      return { x: revealSpan({ start, size: liftedSpan.size }), y: BOARD_PADDING };
    },
    [liftedSpan, revealSpan],
  );

  const columnDrag = useMemo(() => ({ liftedSpan, slot }), [liftedSpan, slot]);

  return (
    <DragArea
      drag={drag}
      getTarget={getTarget}
      getDestination={getDestination}
      renderLifted={column =>
        span && (
          <ColumnPreview
            column={column}
            tasks={board.tasksByColumn.get(column.id) ?? []}
            width={span.size - COLUMN_GAP}
          />
        )
      }
      onDrop={(column, target) => moveColumn(column, target.index)}
    >
      <ColumnDragContext value={columnDrag}>{children}</ColumnDragContext>
    </DragArea>
  );
}
