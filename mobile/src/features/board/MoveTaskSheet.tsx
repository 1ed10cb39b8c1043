import type { Task } from '@tidelane/domain/model/task';
import { useState, type ReactElement } from 'react';
import { selectProjectColumns } from '../../store/selectors';
import { useDocuments } from '../../store/useDocuments';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Sheet } from '../../ui/Sheet';
import { ColumnOptions } from './ColumnOptions';
import { useMoveTask } from './useMoveTask';

const SLOT_OPTIONS = [
  { value: 'top', label: 'At the top' },
  { value: 'bottom', label: 'At the bottom' },
] as const;

interface MoveTaskSheetProps {
  task: Task;
  onClose(): void;
}

/** Moves a card to the top or the bottom of a column without a drag. Mount it to open it. */
export function MoveTaskSheet({ task, onClose }: MoveTaskSheetProps): ReactElement {
  const moveTask = useMoveTask();
  const columns = useDocuments(tables => selectProjectColumns(tables, task.project_id));
  const [slot, setSlot] = useState<'top' | 'bottom'>('bottom');

  function chooseColumn(columnId: string): void {
    onClose();
    moveTask(task, { columnId, slot });
  }

  return (
    <Sheet visible title="Move to…" subtitle={task.title} onClose={onClose}>
      <SegmentedControl
        label="Position"
        options={SLOT_OPTIONS}
        value={slot}
        onChange={value => setSlot(value)}
      />
      <ColumnOptions
        role="menuitem"
        columns={columns}
        selectedId={task.column_id}
        onChoose={chooseColumn}
      />
    </Sheet>
  );
}
