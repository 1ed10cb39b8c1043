import type { ChecklistItem } from '@tidelane/domain/model/subtask';
import { memo, type ReactElement } from 'react';
import { useCommands } from '../../store/useCommands';
import { CheckRow } from './CheckRow';
import type { RowSlot } from './useReorderableList';

interface ChecklistItemRowProps extends RowSlot {
  item: ChecklistItem;
  isReadOnly: boolean;
}

/** Connects one checklist item's row to its commands. */
export const ChecklistItemRow = memo(function ChecklistItemRow({
  item,
  ...rowProps
}: ChecklistItemRowProps): ReactElement {
  const { dispatch } = useCommands();
  const { project_id, task_id, subtask_id } = item;
  const reference = { project_id, task_id, subtask_id, item_id: item.id };
  return (
    <CheckRow
      {...rowProps}
      id={item.id}
      title={item.text}
      isDone={item.done}
      onSetDone={done => dispatch('checklist_item.set_done', { ...reference, done })}
      onRename={text => dispatch('checklist_item.rename', { ...reference, text }) !== null}
      onMove={neighbors => dispatch('checklist_item.move', { ...reference, ...neighbors })}
      onDelete={() => dispatch('checklist_item.delete', reference)}
    />
  );
});
