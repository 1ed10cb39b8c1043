import type { ChecklistItem, Subtask } from '@tidelane/domain/model/subtask';
import { getSubtaskReference } from '@tidelane/domain/subtasks/requireSubtask';
import { groupBy } from 'es-toolkit';
import ListPlus from 'lucide-react-native/icons/list-plus';
import { memo, useState, type ReactElement } from 'react';
import { v4 as createUuid } from 'uuid';
import { useShallow } from 'zustand/react/shallow';
import { createTableSelector } from '../../store/selectors';
import { useCommands } from '../../store/useCommands';
import { useDocuments } from '../../store/useDocuments';
import { confirmAction } from '../../ui/confirmAction';
import { Checklist } from './Checklist';
import { ChecklistToggle } from './ChecklistToggle';
import { CheckRow } from './CheckRow';
import { LazyChecklist } from './LazyChecklist';
import type { ChecklistMode } from './useChecklistMode';
import type { RowSlot } from './useReorderableList';

interface SubtaskRowProps extends RowSlot {
  subtask: Subtask;
  checklistMode: ChecklistMode;
  isReadOnly: boolean;
}

const selectItemsBySubtask = createTableSelector([tables => tables.checklist_items], items =>
  groupBy([...items.values()], item => item.subtask_id),
);

function useLoadedItems(subtaskId: string): ChecklistItem[] {
  return useDocuments(useShallow(tables => selectItemsBySubtask(tables)[subtaskId] ?? []));
}

/** One subtask with its collapsible checklist. */
export const SubtaskRow = memo(function SubtaskRow({
  subtask,
  checklistMode,
  ...rowProps
}: SubtaskRowProps): ReactElement {
  const { dispatch } = useCommands();
  const reference = getSubtaskReference(subtask);
  const items = useLoadedItems(subtask.id);
  const [wasDoneOnMount] = useState(subtask.done);
  const [isExpandedByUser, setIsExpandedByUser] = useState<boolean>();
  const [focusRequestCount, setFocusRequestCount] = useState(0);

  const isLazy = checklistMode === 'lazy';
  const mayHaveItems = isLazy || items.length > 0;
  const isExpanded =
    isExpandedByUser ?? (checklistMode === 'expanded' && mayHaveItems && !wasDoneOnMount);

  function toggleChecklist(): void {
    setIsExpandedByUser(!isExpanded);
    setFocusRequestCount(0);
  }

  function startAddingItem(): void {
    setIsExpandedByUser(true);
    setFocusRequestCount(count => count + 1);
  }

  function addItem(text: string): boolean {
    // Keeps the checklist open when this item changes `checklistMode`.
    setIsExpandedByUser(true);
    return (
      dispatch('checklist_item.create', { ...reference, item_id: createUuid(), text }) !== null
    );
  }

  async function deleteSubtask(): Promise<void> {
    const isConfirmed =
      !mayHaveItems ||
      (await confirmAction({
        title: 'Delete this subtask?',
        message: 'Its checklist is deleted with it.',
        confirmLabel: 'Delete subtask',
        isDestructive: true,
      }));
    if (isConfirmed) dispatch('subtask.delete', reference);
  }

  const { isReadOnly } = rowProps;
  const checklistProps = { subtask, isReadOnly, focusRequestCount, onAddItem: addItem };
  return (
    <CheckRow
      {...rowProps}
      id={subtask.id}
      title={subtask.title}
      isDone={subtask.done}
      onSetDone={done => dispatch('subtask.set_done', { ...reference, done })}
      onRename={title => dispatch('subtask.rename', { ...reference, title }) !== null}
      onMove={neighbors => dispatch('subtask.move', { ...reference, ...neighbors })}
      onDelete={deleteSubtask}
      firstMenuItems={[{ label: 'Add a checklist item', icon: ListPlus, onPress: startAddingItem }]}
      trailing={
        mayHaveItems && (
          <ChecklistToggle
            subtaskTitle={subtask.title}
            items={isLazy ? undefined : items}
            isExpanded={isExpanded}
            onPress={toggleChecklist}
          />
        )
      }
    >
      {isExpanded && isLazy && <LazyChecklist {...checklistProps} />}
      {isExpanded && !isLazy && <Checklist {...checklistProps} items={items} />}
    </CheckRow>
  );
});
