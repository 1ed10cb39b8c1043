import type { Column } from '@tidelane/domain/model/column';
import type { Task } from '@tidelane/domain/model/task';
import { zip } from 'es-toolkit';
import { useCallback, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { useDrag } from '../drag/useDrag';
import { useFrozenValue } from '../drag/useFrozenValue';
import type { ProjectViewProps } from '../tasks/taskProps';
import { BoardCard } from './cards/BoardCard';
import { CardDragArea } from './cards/CardDragArea';
import { ALL_MOVE_ACTIONS } from './cards/moveActions';
import { useMoveActions } from './cards/useMoveActions';
import { AddColumnButton } from './columns/AddColumnButton';
import { BoardColumn } from './columns/BoardColumn';
import { ColumnDragArea } from './columns/ColumnDragArea';
import { ColumnFrame } from './columns/ColumnFrame';
import type { ColumnSpan } from './layout/columnLayout';
import { useColumnScroll, type ColumnVisibility } from './layout/useColumnScroll';
import { useBoard } from './useBoard';

/** The project's columns, side by side. Other people's changes wait while something is lifted. */
export function ColumnsView({
  projectId,
  tasks,
  isReadOnly,
  onOpenTask,
}: ProjectViewProps): ReactElement {
  const cardDrag = useDrag<Task>();
  const columnDrag = useDrag<Column>();
  const board = useFrozenValue(
    useBoard(projectId, tasks),
    cardDrag.isDragging || columnDrag.isDragging,
  );
  const scroll = useColumnScroll(`board/${projectId}/columnsOffset`, board.layout);
  const { runMoveAction, moveSheet } = useMoveActions(board);
  const liftCard = cardDrag.liftItem;

  const renderCard = useCallback(
    ({ item }: { item: Task }) => (
      <BoardCard
        task={item}
        isReadOnly={isReadOnly}
        moveActions={ALL_MOVE_ACTIONS}
        onOpen={onOpenTask}
        onLift={liftCard}
        onMoveAction={runMoveAction}
      />
    ),
    [isReadOnly, liftCard, onOpenTask, runMoveAction],
  );

  /** A drop must show at once, in its own column and in any that it can reach. */
  function getVisibility(column: Column, span: ColumnSpan): ColumnVisibility {
    const visibility = scroll.getVisibility(span);
    if (!cardDrag.lift) return visibility;
    return cardDrag.lift.item.column_id === column.id || visibility === 'partial'
      ? 'visible'
      : visibility;
  }

  return (
    <ColumnDragArea drag={columnDrag} board={board} scroll={scroll}>
      <CardDragArea drag={cardDrag} board={board} scroll={scroll}>
        <ScrollView ref={scroll.scrollRef} {...scroll.scrollViewProps}>
          {zip(board.columns, board.layout.spans).map(([column, span]) => (
            <ColumnFrame key={column.id} column={column} span={span}>
              <BoardColumn
                column={column}
                tasks={board.tasksByColumn.get(column.id) ?? []}
                totalCount={board.allTasksByColumn.get(column.id)?.length ?? 0}
                isFiltered={board.tasksByColumn !== board.allTasksByColumn}
                isCollapsed={board.collapsedIds.includes(column.id)}
                visibility={getVisibility(column, span)}
                isReadOnly={isReadOnly}
                renderCard={renderCard}
                onLift={board.canManageColumns ? columnDrag.liftItem : undefined}
                onToggleCollapsed={board.toggleCollapsed}
              />
            </ColumnFrame>
          ))}
          {board.canManageColumns && (
            <AddColumnButton
              projectId={projectId}
              columns={board.columns}
              layout={board.layout}
              scrollRef={scroll.scrollRef}
            />
          )}
        </ScrollView>
      </CardDragArea>
      {moveSheet}
    </ColumnDragArea>
  );
}
