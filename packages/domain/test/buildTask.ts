import { v4 as createUuid } from 'uuid';
import type { Task } from '../src/model/task';
import { NOT_COMPLETED } from '../src/tasks/completion';
import { DEFAULT_TASK_FIELDS } from '../src/tasks/taskFields';

/** Returns an open task with default values and `fields` on top. */
export function buildTask(fields: Partial<Task> = {}): Task {
  return {
    ...DEFAULT_TASK_FIELDS,
    ...NOT_COMPLETED,
    id: createUuid(),
    workspace_id: 'workspace',
    project_id: 'project',
    column_id: 'column',
    position: 1,
    archived: false,
    deleted: false,
    expires_at: null,
    created_by: 'creator',
    created_at: 0,
    updated_at: 0,
    revision: 1,
    version: 1,
    edit_id: 'edit',
    subtask_count: 0,
    subtask_done_count: 0,
    attachment_count: 0,
    source_task_id: null,
    next_task_id: null,
    ...fields,
  };
}
