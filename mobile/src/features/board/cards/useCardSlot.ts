import type { Task } from '@tidelane/domain/model/task';
import { useMemo } from 'react';
import { useAnimatedReaction, useDerivedValue } from 'react-native-reanimated';
import { findSlot, NO_INDEX, type Slot } from '../../drag/slots';
import { useAutoScroll } from '../../drag/useAutoScroll';
import type { ListGeometry } from '../../drag/useListGeometry';
import { CARD_GAP, LIST_TOP } from '../layout/columnLayout';
import { useCardDrag, type CardSlot } from './cardContexts';

const NOT_LIFTED = { index: NO_INDEX, size: 0, start: 0, liftY: 0 };

/** Finds the slot that one column shows for the lifted card, and scrolls the column near its ends. */
export function useCardSlot(
  columnId: string,
  tasks: readonly Task[],
  geometry: ListGeometry<Task>,
): CardSlot {
  const { listRef, scrollOffset, rowSpans } = geometry;
  const { drag, hoveredColumnId, shownTarget, originY, stripIndex, stripClearance } = useCardDrag();
  const { pointer } = drag;
  const lift = drag.isDragging ? drag.lift : null;

  const lifted = useMemo(() => {
    if (!lift) return NOT_LIFTED;
    const index = tasks.findIndex(task => task.id === lift.item.id);
    return {
      index: index < 0 ? NO_INDEX : index,
      size: lift.frame.height + CARD_GAP,
      start: listRef.current?.getLayout(index)?.y ?? 0,
      liftY: lift.frame.y,
    };
  }, [lift, listRef, tasks]);

  const isHovered = useDerivedValue(() => hoveredColumnId.get() === columnId);
  useAutoScroll(drag, {
    axis: 'y',
    scrollRef: listRef,
    scrollOffset,
    startInset: LIST_TOP / 2,
    endInset: stripClearance,
    isEnabled: isHovered,
  });

  const slot = useDerivedValue<Slot | null>(() => {
    const touch = pointer.get();
    if (lifted.size > 0 && touch && isHovered.get()) {
      const cardStart = lifted.liftY + touch.translation.y - LIST_TOP + scrollOffset.get();
      return findSlot(rowSpans.get(), lifted, cardStart);
    }
    const hasTarget = hoveredColumnId.get() !== null || stripIndex.get() !== null;
    return lifted.index === NO_INDEX || hasTarget ? null : lifted;
  });

  useAnimatedReaction(
    () => ({ shownSlot: slot.get(), contentY: LIST_TOP - scrollOffset.get() }),
    ({ shownSlot, contentY }) => {
      if (lifted.index !== NO_INDEX) originY.set(contentY + lifted.start);
      if (!shownSlot) return;
      shownTarget.set({
        columnId,
        slot: { index: shownSlot.index, y: contentY + shownSlot.start },
      });
    },
  );

  const slotIndex = useDerivedValue(() => slot.get()?.index ?? NO_INDEX);
  const slotStart = useDerivedValue(() => slot.get()?.start ?? 0);
  return useMemo(() => ({ lifted, slotIndex, slotStart }), [lifted, slotIndex, slotStart]);
}
