import type { DraftTask } from '@tidelane/domain/importing/draft/ImportDraft';
import type { Task } from '@tidelane/domain/model/task';
import { NOT_COMPLETED } from '@tidelane/domain/tasks/completion';
import { DEFAULT_TASK_FIELDS } from '@tidelane/domain/tasks/taskFields';

const UNSAVED_TASK: Task = {
  ...DEFAULT_TASK_FIELDS,
  ...NOT_COMPLETED,
  id: '',
  workspace_id: '',
  project_id: '',
  column_id: '',
  position: 0,
  archived: false,
  deleted: false,
  expires_at: null,
  created_by: '',
  created_at: 0,
  updated_at: 0,
  revision: 0,
  version: 0,
  edit_id: '',
  subtask_count: 0,
  subtask_done_count: 0,
  attachment_count: 0,
  source_task_id: null,
  next_task_id: null,
};

/** Returns `draft` in the shape that `TaskCard` renders. */
export function createPreviewTask(draft: DraftTask, isDone: boolean): Task {
  return {
    ...UNSAVED_TASK,
    ...draft,
    completed_at: isDone ? (draft.completed_at ?? Date.now()) : null,
    subtask_count: draft.subtasks.length,
    subtask_done_count: draft.subtasks.filter(subtask => subtask.done).length,
  };
}
