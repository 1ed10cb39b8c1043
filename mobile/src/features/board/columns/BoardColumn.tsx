import type { ListRenderItem } from '@shopify/flash-list';
import type { Column } from '@tidelane/domain/model/column';
import type { Task } from '@tidelane/domain/model/task';
import { memo, useDeferredValue, useState, type ReactElement } from 'react';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { shallow } from 'zustand/shallow';
import { useStableCallback } from '../../../ui/useStableCallback';
import type { LiftItem } from '../../drag/useDrag';
import { CardComposer } from '../../quickAdd/CardComposer';
import { ColumnCardList } from '../cards/ColumnCardList';
import type { ColumnVisibility } from '../layout/useColumnScroll';
import { CollapsedColumn } from './CollapsedColumn';
import { describeColumnCount } from './describeColumnCount';
import { ColumnHeader } from './ColumnHeader';

const COMPOSER_HEIGHT = 280;

interface BoardColumnProps {
  column: Column;
  /** The tasks that pass the filter, in order. */
  tasks: readonly Task[];
  totalCount: number;
  isFiltered: boolean;
  isCollapsed: boolean;
  visibility: ColumnVisibility;
  isReadOnly: boolean;
  renderCard: ListRenderItem<Task>;
  onLift: LiftItem<Column> | undefined;
  onToggleCollapsed(columnId: string): void;
}

/** One column: its header, its cards and the sheet that adds to them. */
export const BoardColumn = memo(function BoardColumn(props: BoardColumnProps): ReactElement {
  const { column, tasks, totalCount, isFiltered, isReadOnly, visibility } = props;
  const deferredTasks = useDeferredValue(tasks);
  const [isComposing, setIsComposing] = useState(false);
  const [createdTaskId, setCreatedTaskId] = useState<string | null>(null);
  const coveredHeight = useKeyboardState(keyboard =>
    isComposing ? keyboard.height + COMPOSER_HEIGHT : 0,
  );
  const count = describeColumnCount(column.wip_limit, totalCount, isFiltered ? tasks.length : null);
  const toggleCollapsed = useStableCallback(() => props.onToggleCollapsed(column.id));
  const openComposer = useStableCallback(() => setIsComposing(true));

  function closeComposer(): void {
    setIsComposing(false);
    setCreatedTaskId(null);
  }

  if (props.isCollapsed)
    return <CollapsedColumn column={column} count={count} onExpand={toggleCollapsed} />;
  return (
    <>
      <ColumnHeader
        column={column}
        count={count}
        onLift={props.onLift}
        onAddCard={isReadOnly ? undefined : openComposer}
        onCollapse={toggleCollapsed}
      />
      {visibility !== 'far' && (
        <ColumnCardList
          columnId={column.id}
          tasks={visibility === 'visible' ? tasks : deferredTasks}
          emptyText={getEmptyText(totalCount, isReadOnly)}
          coveredHeight={coveredHeight}
          revealedTaskId={createdTaskId}
          renderCard={props.renderCard}
        />
      )}
      {isComposing && (
        <CardComposer column={column} onCreated={setCreatedTaskId} onClose={closeComposer} />
      )}
    </>
  );
}, arePropsEqual);

function getEmptyText(totalCount: number, isReadOnly: boolean): string {
  if (totalCount > 0) return 'No cards match the filter';
  return isReadOnly ? 'No cards yet' : 'Tap + to add a card, or drag one here';
}

/** Any change to the project regroups its tasks, so `tasks` is compared item by item. */
function arePropsEqual(
  { tasks, ...props }: BoardColumnProps,
  { tasks: nextTasks, ...nextProps }: BoardColumnProps,
): boolean {
  return (
    shallow(props, nextProps) &&
    tasks.length === nextTasks.length &&
    tasks.every((task, index) => task === nextTasks[index])
  );
}
