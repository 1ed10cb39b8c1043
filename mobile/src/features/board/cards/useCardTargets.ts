import type { Task } from '@tidelane/domain/model/task';
import { useCallback, useMemo } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import type { DropResolver } from '../../drag/DragArea';
import type { Drag } from '../../drag/useDrag';
import type { Strip } from '../../drag/useDropStrip';
import { useTargetHaptic } from '../../drag/useTargetHaptic';
import { CARD_GAP, type ColumnLayout } from '../layout/columnLayout';
import type { ColumnScroll } from '../layout/useColumnScroll';
import { useHoveredColumn } from '../layout/useHoveredColumn';
import type { CardDrag, CardTarget } from './cardContexts';

/** Resolves, on the UI thread, where the lifted card would land. */
export function useCardTargets(
  drag: Drag<Task>,
  layout: ColumnLayout,
  scroll: ColumnScroll,
  strip: Strip,
): DropResolver<CardTarget> & { cardDrag: CardDrag } {
  const { spans } = layout;
  const { revealSpan } = scroll;
  const { hoveredIndex: stripIndex, clearance: stripClearance } = strip;
  const originColumnId = drag.lift?.item.column_id;
  const hoveredColumnId = useHoveredColumn(drag, layout, scroll, strip);
  const shownTarget = useSharedValue<CardTarget | null>(null);
  const originY = useSharedValue(0);
  useTargetHaptic(hoveredColumnId);

  const getTarget = useCallback(() => {
    'worklet';
    const index = stripIndex.get();
    const columnId = index === null ? hoveredColumnId.get() : spans[index]?.id;
    if (!columnId) return null;
    const target = shownTarget.get();
    return index === null && target?.columnId === columnId ? target : { columnId, slot: null };
  }, [hoveredColumnId, shownTarget, spans, stripIndex]);

  const getDestination = useCallback(
    (target: CardTarget | null) => {
      'worklet';
      // After a drop on the strip, the board returns to the column that the user was working in.
      const columnId = target && stripIndex.get() === null ? target.columnId : originColumnId;
      const span = spans.find(({ id }) => id === columnId);
      if (!span) return null;
      const x = revealSpan(span) + CARD_GAP;
      if (!target) return { x, y: originY.get() };
      return target.slot && { x, y: target.slot.y };
    },
    [originColumnId, originY, revealSpan, spans, stripIndex],
  );

  const cardDrag = useMemo(
    () => ({ drag, hoveredColumnId, shownTarget, originY, stripIndex, stripClearance }),
    [drag, hoveredColumnId, shownTarget, originY, stripIndex, stripClearance],
  );
  return { cardDrag, getTarget, getDestination };
}
