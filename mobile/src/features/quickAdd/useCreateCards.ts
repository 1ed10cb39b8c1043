import type { Column } from '@tidelane/domain/model/column';
import type { Task } from '@tidelane/domain/model/task';
import type { Entry } from '@tidelane/domain/quickAdd/parseEntry';
import { union } from 'es-toolkit';
import { v4 as createUuid } from 'uuid';
import { useCommands } from '../../store/useCommands';

/** A typed date replaces the default deadline, and typed assignees join the default ones. */
export type CardDefaults = Partial<Pick<Task, 'due_date' | 'assignee_ids'>>;

/** Returns a function that creates a card per entry, up to the first refusal, and returns the ids. */
export function useCreateCards(
  column: Column,
  defaults: CardDefaults = {},
): (entries: Entry[]) => string[] {
  const { dispatch } = useCommands();

  return entries => {
    const taskIds: string[] = [];
    for (const { title, fields } of entries) {
      const taskId = createUuid();
      const commandId = dispatch('task.create', {
        ...defaults,
        ...fields,
        assignee_ids: union(defaults.assignee_ids ?? [], fields.assignee_ids ?? []),
        title,
        task_id: taskId,
        project_id: column.project_id,
        column_id: column.id,
      });
      if (commandId === null) break;
      taskIds.push(taskId);
    }
    return taskIds;
  };
}
