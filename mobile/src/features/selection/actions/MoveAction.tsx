import { groupTasksByColumn } from '@tidelane/domain/columns/groupTasksByColumn';
import { formatCount } from '@tidelane/domain/formatCount';
import type { Column } from '@tidelane/domain/model/column';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState, type ReactElement } from 'react';
import { selectProjectColumns } from '../../../store/selectors';
import { useDocuments } from '../../../store/useDocuments';
import { MenuSheet } from '../../../ui/MenuSheet';
import { endSelection } from '../selectionStore';
import { useBulkActions } from '../useBulkActions';
import { ActionButton } from './ActionButton';
import { getCommonValue, type SelectionActionProps } from './selectionAction';

/** Moves the selected cards, in board order, to the end of a column. */
export function MoveAction({ projectId, tasks }: SelectionActionProps): ReactElement {
  const columns = useDocuments(tables => selectProjectColumns(tables, projectId));
  const columnsById = useDocuments(tables => tables.columns);
  const { moveTasks } = useBulkActions(projectId);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const commonColumnId = getCommonValue(tasks, 'column_id');

  function moveToColumn(target: Column): void {
    const tasksByColumn = groupTasksByColumn(tasks, columnsById);
    const orderedTasks = columns.flatMap(column => tasksByColumn.get(column.id) ?? []);
    if (moveTasks(orderedTasks, target)) endSelection();
  }

  return (
    <>
      <ActionButton
        icon={ArrowRightLeft}
        label="Move"
        disabled={tasks.length === 0 || columns.length < 2}
        onPress={() => setIsMenuOpen(true)}
      />
      <MenuSheet
        visible={isMenuOpen}
        title={`Move ${formatCount(tasks.length, 'card')} to`}
        items={columns
          .filter(column => column.id !== commonColumnId)
          .map(column => ({
            label: column.name,
            icon: column.is_done ? CircleCheck : Circle,
            onPress: () => moveToColumn(column),
          }))}
        onClose={() => setIsMenuOpen(false)}
      />
    </>
  );
}
