import { getColumnReference } from '@tidelane/domain/columns/requireColumn';
import type { Column } from '@tidelane/domain/model/column';
import { compact } from 'es-toolkit';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import FoldHorizontal from 'lucide-react-native/icons/fold-horizontal';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { selectProjectColumns } from '../../../store/selectors';
import { useCommands } from '../../../store/useCommands';
import { useDocuments } from '../../../store/useDocuments';
import { usePermission } from '../../../store/useWorkspace';
import { MenuSheet, type MenuItem } from '../../../ui/MenuSheet';
import { showToast } from '../../../ui/showToast';
import { useColumnBulkItems } from '../../selection/useColumnBulkItems';
import { useMoveColumn } from './useMoveColumn';

interface ColumnMenuProps {
  column: Column;
  onCollapse(): void;
  onEdit(): void;
  onDelete(): void;
  onClose(): void;
}

/** What the user's role allows on a column and on all of its cards. Mount it to open it. */
export function ColumnMenu({
  column,
  onCollapse,
  onEdit,
  onDelete,
  onClose,
}: ColumnMenuProps): ReactElement {
  const { dispatch } = useCommands();
  const canManage = usePermission('manage_columns', column.project_id);
  const columns = useDocuments(tables => selectProjectColumns(tables, column.project_id));
  const moveColumn = useMoveColumn(columns);
  const bulkItems = useColumnBulkItems(column);
  const index = columns.findIndex(({ id }) => id === column.id);
  const isOnlyColumn = columns.length === 1;

  function setDone(is_done: boolean): string | null {
    return dispatch('column.update', { ...getColumnReference(column), is_done });
  }

  function markAsDone(): void {
    if (!setDone(true)) return;
    showToast({
      message: `Cards in ${column.name} now count as done`,
      action: { label: 'Undo', onPress: () => setDone(false) },
    });
  }

  const items = compact<MenuItem | false>([
    canManage && {
      label: 'Edit column',
      description: 'Name, WIP limit and done mark',
      icon: Pencil,
      onPress: onEdit,
    },
    canManage &&
      !column.is_done && { label: 'Mark as a done column', icon: CircleCheck, onPress: markAsDone },
    canManage &&
      index > 0 && {
        label: 'Move left',
        icon: ArrowLeft,
        onPress: () => moveColumn(column, index - 1),
      },
    canManage &&
      index < columns.length - 1 && {
        label: 'Move right',
        icon: ArrowRight,
        onPress: () => moveColumn(column, index + 1),
      },
    { label: 'Collapse column', icon: FoldHorizontal, onPress: onCollapse },
    ...bulkItems,
    canManage && {
      label: 'Delete column',
      description: isOnlyColumn ? 'A board needs at least one column' : undefined,
      icon: Trash,
      isDestructive: true,
      disabled: isOnlyColumn,
      onPress: onDelete,
    },
  ]);
  return <MenuSheet visible title={column.name} items={items} onClose={onClose} />;
}
