import type { Column } from '@tidelane/domain/model/column';
import type { Task } from '@tidelane/domain/model/task';
import { END_OF_LIST } from '@tidelane/domain/ordering';
import { getTaskReference } from '@tidelane/domain/tasks/requireTask';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { selectProjectColumns } from '../../store/selectors';
import { useCommands } from '../../store/useCommands';
import { useDocuments } from '../../store/useDocuments';
import { MenuSheet } from '../../ui/MenuSheet';

interface MoveTaskSheetProps {
  task: Task;
  onClose(): void;
}

/** Moves a task to the end of another column. Mount it to open it. */
export function MoveTaskSheet({ task, onClose }: MoveTaskSheetProps): ReactElement {
  const { dispatch } = useCommands();
  const columns = useDocuments(tables => selectProjectColumns(tables, task.project_id));

  function moveToColumn(column: Column): void {
    if (column.id === task.column_id) return;
    dispatch('task.move', { ...getTaskReference(task), column_id: column.id, ...END_OF_LIST });
  }

  return (
    <MenuSheet
      visible
      title="Move to column"
      onClose={onClose}
      items={columns.map(column => ({
        label: column.name,
        icon: column.is_done ? CircleCheck : Circle,
        isSelected: column.id === task.column_id,
        onPress: () => moveToColumn(column),
      }))}
    />
  );
}
