import type { WriteContext } from '../commands/context';
import type { JobDefinition } from '../commands/definitions';
import { deletePage, enqueueJob } from '../commands/jobs';
import { queryByTask } from '../data/scopeQueries';
import { RETENTION_MS } from '../limits';
import type { Collection } from '../model/collections';
import type { Task } from '../model/task';
import { NOT_COMPLETED } from '../tasks/completion';
import { getTaskReference, type TaskReference } from '../tasks/requireTask';
import { DEFAULT_TASK_FIELDS } from '../tasks/taskFields';

/** Time entries are not listed: logged time outlives its task. */
const PURGED_COLLECTIONS: Collection[] = [
  'subtasks',
  'checklist_items',
  'comments',
  'attachments',
  'plans',
  'activity',
];

export const purgeTaskJob: JobDefinition<TaskReference> = {
  type: 'task.purge',
  runStep(context, reference) {
    const { project_id, task_id } = reference;
    const taskKey = { workspace_id: context.workspaceId, project_id, id: task_id };
    const queries = PURGED_COLLECTIONS.map(collection => queryByTask(collection, taskKey));
    return deletePage(context, queries) ? reference : null;
  },
};

/** Replaces `task` with its tombstone, and deletes its content in a job. */
export function deleteTask(context: WriteContext, task: Task): void {
  context.transaction.update('tasks', task, {
    ...DEFAULT_TASK_FIELDS,
    ...NOT_COMPLETED,
    archived: true,
    deleted: true,
    expires_at: context.now + RETENTION_MS,
    subtask_count: 0,
    subtask_done_count: 0,
    attachment_count: 0,
  });
  enqueueJob(context, purgeTaskJob, getTaskReference(task));
}
