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
import { useColumnScroll } from './layout/useColumnScroll';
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
                visibility={
                  cardDrag.lift?.item.column_id === column.id
                    ? 'visible'
                    : scroll.getVisibility(span)
                }
                isReadOnly={isReadOnly}
                renderCard={renderCard}
                onLift={board.canManageColumns ? columnDrag.liftItem : undefined}
                onToggleCollapsed={board.toggleCollapsed}
              />
            </ColumnFrame>
          ))}
          {board.canManageColumns && (
            <AddColumnButton projectId={projectId} scrollRef={scroll.scrollRef} />
          )}
        </ScrollView>
      </CardDragArea>
      {moveSheet}
    </ColumnDragArea>
  );
}
