import type { JobDefinition } from '../commands/definitions';
import { JOB_PAGE_SIZE } from '../commands/jobs';
import type { LabelCollection } from '../model/label';
import { LABEL_KINDS } from './labelKinds';

/**
 * Removes a deleted label or category from its tasks. It does not raise `version`, so that it
 * never makes a user's save conflict.
 */
export const removeFromTasksJob: JobDefinition<{ collection: LabelCollection; id: string }> = {
  type: 'label.remove_from_tasks',
  runStep({ transaction, workspaceId }, params) {
    const { queryTasks, getRemovalFields } = LABEL_KINDS[params.collection];
    const tasks = transaction.query({
      ...queryTasks(workspaceId, params.id),
      limit: JOB_PAGE_SIZE,
    });
    tasks.forEach(task => transaction.update('tasks', task, getRemovalFields(task, params.id)));
    return tasks.length === JOB_PAGE_SIZE ? params : null;
  },
};
