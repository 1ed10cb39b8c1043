import { uniq } from 'es-toolkit';
import type { WriteContext } from '../commands/context';
import type { Column } from '../model/column';
import type { Task, TaskFields } from '../model/task';
import { END_OF_LIST } from '../ordering';
import { getCompletion, NOT_COMPLETED } from './completion';
import { allocateTaskPosition } from './moveTask';
import { DEFAULT_TASK_FIELDS, validateTaskFields } from './taskFields';

export type NewTask = Pick<Task, 'id' | 'title'> &
  Partial<TaskFields & Pick<Task, 'position' | 'archived' | 'source_task_id'>>;

/** Creates a task in `column`, at its end unless `newTask.position` is given. */
export function insertTask(context: WriteContext, column: Column, newTask: NewTask): Task {
  const fields = {
    ...DEFAULT_TASK_FIELDS,
    ...NOT_COMPLETED,
    ...newTask,
    assignee_ids: uniq(newTask.assignee_ids ?? []),
    label_ids: uniq(newTask.label_ids ?? []),
  };
  validateTaskFields(context, DEFAULT_TASK_FIELDS, fields);

  return context.transaction.create('tasks', {
    archived: false,
    source_task_id: null,
    ...fields,
    ...getCompletion(context, fields, column),
    workspace_id: column.workspace_id,
    project_id: column.project_id,
    column_id: column.id,
    position: newTask.position ?? allocateTaskPosition(context, newTask.id, column, END_OF_LIST),
    deleted: false,
    expires_at: null,
    created_by: context.actorId,
    created_at: context.now,
    version: 1,
    edit_id: context.operationId,
    subtask_count: 0,
    subtask_done_count: 0,
    attachment_count: 0,
    next_task_id: null,
  });
}
