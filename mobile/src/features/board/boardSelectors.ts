import { groupTasksByColumn } from '@tidelane/domain/columns/groupTasksByColumn';
import type { Task } from '@tidelane/domain/model/task';
import type { Tables } from '@tidelane/sync/DocumentStore';
import { weakMapMemoize } from 'reselect';
import { selectProjectTasks } from '../../store/selectors';

export const getTasksByColumn = weakMapMemoize(groupTasksByColumn);

/** A project's unarchived tasks by column id, in board order. */
export function selectTasksByColumn(tables: Tables, projectId: string): Map<string, Task[]> {
  return getTasksByColumn(selectProjectTasks(tables, projectId), tables.columns);
}
