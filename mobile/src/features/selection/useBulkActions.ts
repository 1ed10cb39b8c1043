import { sortColumn, type SortField } from '@tidelane/domain/bulkEdits/sortColumn';
import { formatCount } from '@tidelane/domain/formatCount';
import type { Column } from '@tidelane/domain/model/column';
import type { Task } from '@tidelane/domain/model/task';
import { useCommands } from '../../store/useCommands';
import { dispatchInChunks } from './dispatchInChunks';

/** Each action shows a toast with Undo, or shows the refusal and returns false. */
interface BulkActions {
  /** Appends `tasks` to `column` in their order. */
  moveTasks(tasks: Task[], column: Column): boolean;
  archiveTasks(tasks: Task[]): boolean;
  /** `tasks` must be all the unarchived tasks of `column`. */
  sortTasks(tasks: Task[], column: Column, field: SortField): boolean;
}

/** Returns the actions that move, archive or sort any number of a project's tasks. */
export function useBulkActions(projectId: string): BulkActions {
  const { dispatch } = useCommands();

  function moveTasks(tasks: Task[], column: Column): boolean {
    const target = { project_id: projectId, column_id: column.id };
    const movedTasks = tasks.filter(task => task.column_id !== column.id);
    return dispatchInChunks({
      items: movedTasks,
      message: `Moved ${formatCount(movedTasks.length, 'card')} to ${column.name}`,
      dispatchChunk: items =>
        dispatch('task.bulk_move', { ...target, task_ids: items.map(task => task.id) }),
      undoChunk: (items, commandId) =>
        dispatch('task.undo_bulk_move', {
          ...target,
          move_id: commandId,
          origins: items.map(({ id, column_id, position }) => ({
            task_id: id,
            column_id,
            position,
          })),
        }),
    });
  }

  function archiveTasks(tasks: Task[]): boolean {
    const setArchived = (items: Task[], archived: boolean): string | null =>
      dispatch('task.bulk_archive', {
        project_id: projectId,
        task_ids: items.map(task => task.id),
        archived,
      });
    return dispatchInChunks({
      items: tasks,
      message: `Archived ${formatCount(tasks.length, 'card')}`,
      dispatchChunk: items => setArchived(items, true),
      undoChunk: items => setArchived(items, false),
    });
  }

  function sortTasks(tasks: Task[], column: Column, field: SortField): boolean {
    const setPositions = (positions: { task_id: string; position: number }[]): string | null =>
      dispatch('task.bulk_reorder', { project_id: projectId, column_id: column.id, positions });
    return dispatchInChunks({
      items: sortColumn(tasks, field),
      message: `Sorted ${column.name} by ${field}`,
      dispatchChunk: items =>
        setPositions(items.map(({ task, position }) => ({ task_id: task.id, position }))),
      undoChunk: items =>
        setPositions(items.map(({ task }) => ({ task_id: task.id, position: task.position }))),
    });
  }

  return { moveTasks, archiveTasks, sortTasks };
}
