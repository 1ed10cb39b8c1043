import type { WriteContext } from '../commands/context';
import type { JobDefinition } from '../commands/definitions';
import { deletePage, enqueueJob } from '../commands/jobs';
import { queryByTask } from '../data/scopeQueries';
import { RETENTION_MS } from '../limits';
import { TASK_CONTENT_COLLECTIONS, type Collection } from '../model/collections';
import type { Task } from '../model/task';
import { purgeTaskNotifications } from '../notifications/purgeNotifications';
import { NOT_COMPLETED } from '../tasks/completion';
import { getTaskReference, type TaskReference } from '../tasks/requireTask';
import { DEFAULT_TASK_FIELDS } from '../tasks/taskFields';

const PURGED_COLLECTIONS: Collection[] = [...TASK_CONTENT_COLLECTIONS, 'activity'];

export const purgeTaskJob: JobDefinition<TaskReference & { title?: string }> = {
  type: 'task.purge',
  runStep(context, params) {
    const { project_id, task_id, title } = params;
    const taskKey = { workspace_id: context.workspaceId, project_id, id: task_id };
    const queries = PURGED_COLLECTIONS.map(collection => queryByTask(collection, taskKey));
    const hasMoreSteps =
      purgeTaskNotifications(context, task_id, title) || deletePage(context, queries);
    return hasMoreSteps ? params : null;
  },
};

/** Replaces `task` with its tombstone, and deletes its content and notifications in a job. */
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
  enqueueJob(context, purgeTaskJob, { ...getTaskReference(task), title: task.title });
}
