import type { Column } from '@tidelane/domain/model/column';
import type { Task } from '@tidelane/domain/model/task';
import { getNeighborsAt } from '@tidelane/domain/ordering';
import type { ReactElement, ReactNode } from 'react';
import { DragArea } from '../../drag/DragArea';
import type { Drag } from '../../drag/useDrag';
import { useDropStrip, type StripOption } from '../../drag/useDropStrip';
import { TaskCard } from '../../tasks/TaskCard';
import type { ColumnScroll } from '../layout/useColumnScroll';
import type { Board } from '../useBoard';
import { useMoveTask } from '../useMoveTask';
import { CardDragContext, type CardTarget } from './cardContexts';
import { useCardTargets } from './useCardTargets';

interface CardDragAreaProps {
  drag: Drag<Task>;
  board: Board;
  scroll: ColumnScroll;
  children: ReactNode;
}

/** Lets cards be dragged to a slot of any column, or onto the strip of all columns. */
export function CardDragArea({ drag, board, scroll, children }: CardDragAreaProps): ReactElement {
  const moveTask = useMoveTask();
  const strip = useDropStrip(drag, 'Or drop on a column', board.columns.map(getStripOption));
  const { cardDrag, ...dropResolver } = useCardTargets(drag, board.layout, scroll, strip);

  function dropCard(task: Task, { columnId, slot }: CardTarget): void {
    if (!slot) return moveTask(task, { columnId, slot: 'top' });
    const tasks = board.tasksByColumn.get(columnId) ?? [];
    if (tasks[slot.index]?.id === task.id) return;
    const siblings = tasks.filter(({ id }) => id !== task.id);
    moveTask(task, { columnId, slot: getNeighborsAt(siblings, slot.index) });
  }

  return (
    <DragArea
      drag={drag}
      strip={strip}
      {...dropResolver}
      renderLifted={task => <TaskCard task={task} />}
      onDrop={dropCard}
    >
      <CardDragContext value={cardDrag}>{children}</CardDragContext>
    </DragArea>
  );
}

function getStripOption(column: Column): StripOption {
  return { label: column.name, tone: column.is_done ? 'success' : 'neutral' };
}
