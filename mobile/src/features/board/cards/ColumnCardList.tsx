import { FlashList, type ListRenderItem } from '@shopify/flash-list';
import type { Task } from '@tidelane/domain/model/task';
import { useEffect, useMemo, type ReactElement } from 'react';
import { useStableCallback } from '../../../ui/useStableCallback';
import { useListGeometry } from '../../drag/useListGeometry';
import { CARD_GAP } from '../layout/columnLayout';
import { useRowMemory } from '../layout/useRowMemory';
import { CardCell } from './CardCell';
import { CardRowsContext, CardSlotContext, useCardDrag } from './cardContexts';
import { ColumnBackground } from './ColumnBackground';
import { SlotOutline, SlotSpacer } from './SlotOutline';
import { useCardRowsValue } from './useCardRowsValue';
import { useCardSlot } from './useCardSlot';

interface ColumnCardListProps {
  columnId: string;
  tasks: readonly Task[];
  emptyText: string;
  /** The height of a sheet that covers the end of the list. */
  coveredHeight: number;
  /** Scrolled into view when it changes. */
  revealedTaskId: string | null;
  renderCard: ListRenderItem<Task>;
}

/** A column's recycled cards. The list's props are stable, so a drag does not render it again. */
export function ColumnCardList({
  columnId,
  tasks,
  emptyText,
  coveredHeight,
  revealedTaskId,
  renderCard,
}: ColumnCardListProps): ReactElement {
  const geometry = useListGeometry<Task>();
  const { listRef } = geometry;
  const cardSlot = useCardSlot(columnId, tasks, geometry);
  const { stripClearance } = useCardDrag();
  const cardRows = useCardRowsValue(tasks, cardSlot);
  const rowMemory = useRowMemory(`column/${columnId}/firstRow`, listRef);
  const paddingBottom = Math.max(stripClearance, coveredHeight) + CARD_GAP;
  const contentStyle = useMemo(() => ({ paddingBottom }), [paddingBottom]);

  const revealTask = useStableCallback((taskId: string) => {
    const index = tasks.findIndex(task => task.id === taskId);
    void listRef.current?.scrollToIndex({ index, animated: true });
  });
  useEffect(() => {
    if (revealedTaskId) revealTask(revealedTaskId);
  }, [revealTask, revealedTaskId]);

  return (
    <CardSlotContext value={cardSlot}>
      <ColumnBackground
        columnId={columnId}
        geometry={geometry}
        cardCount={tasks.length}
        emptyText={emptyText}
      />
      <CardRowsContext value={cardRows}>
        <FlashList
          {...geometry.listProps}
          {...rowMemory}
          data={tasks}
          keyExtractor={getTaskId}
          renderItem={renderCard}
          CellRendererComponent={CardCell}
          ListHeaderComponent={SlotOutline}
          ListFooterComponent={SlotSpacer}
          contentContainerStyle={contentStyle}
        />
      </CardRowsContext>
    </CardSlotContext>
  );
}

function getTaskId(task: Task): string {
  return task.id;
}
