import { formatCount } from '@tidelane/domain/formatCount';
import type { Column } from '@tidelane/domain/model/column';
import { compact } from 'es-toolkit';
import Archive from 'lucide-react-native/icons/archive';
import ArrowDownWideNarrow from 'lucide-react-native/icons/arrow-down-wide-narrow';
import CalendarArrowDown from 'lucide-react-native/icons/calendar-arrow-down';
import SquareCheck from 'lucide-react-native/icons/square-check';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { selectProjectTasks } from '../../store/selectors';
import { useDocuments } from '../../store/useDocuments';
import { usePermission } from '../../store/useWorkspace';
import { confirmAction } from '../../ui/confirmAction';
import type { MenuItem } from '../../ui/MenuSheet';
import { useVisibilityPredicate } from '../filter/useVisibilityPredicate';
import { selectTasks, startSelection, useIsSelecting } from './selectionStore';
import { useBulkActions } from './useBulkActions';

/** Returns the items of a column's menu that act on all of its cards: select, sort and archive. */
export function useColumnBulkItems(column: Column): MenuItem[] {
  const canEdit = usePermission('edit_tasks', column.project_id);
  const projectTasks = useDocuments(tables => selectProjectTasks(tables, column.project_id));
  const isVisible = useVisibilityPredicate(column.project_id);
  const isSelecting = useIsSelecting();
  const { archiveTasks, sortTasks } = useBulkActions(column.project_id);
  const tasks = projectTasks.filter(task => task.column_id === column.id);
  const visibleTasks = tasks.filter(isVisible);
  if (!canEdit || tasks.length === 0) return [];

  async function archiveAll(): Promise<void> {
    const hiddenCount = tasks.length - visibleTasks.length;
    const isConfirmed =
      hiddenCount === 0 ||
      (await confirmAction({
        title: `Archive all cards in ${column.name}?`,
        message: `This includes ${formatCount(hiddenCount, 'card')} that the filter hides.`,
        confirmLabel: `Archive ${formatCount(tasks.length, 'card')}`,
      }));
    if (isConfirmed) archiveTasks(tasks);
  }

  const canSelect = visibleTasks.length > 0;
  const canSort = tasks.length > 1;
  return compact([
    canSelect &&
      !isSelecting && { label: 'Select cards', icon: SquareCheck, onPress: startSelection },
    canSelect && {
      label: 'Select all in this column',
      icon: ListChecks,
      onPress: () => selectTasks(visibleTasks.map(task => task.id)),
    },
    canSort && {
      label: 'Sort by deadline',
      icon: CalendarArrowDown,
      onPress: () => sortTasks(tasks, column, 'deadline'),
    },
    canSort && {
      label: 'Sort by priority',
      icon: ArrowDownWideNarrow,
      onPress: () => sortTasks(tasks, column, 'priority'),
    },
    column.is_done && { label: 'Archive all cards', icon: Archive, onPress: archiveAll },
  ]);
}
