import type { JobDefinition } from '../commands/definitions';
import { JOB_PAGE_SIZE } from '../commands/jobs';
import type { LabelCollection } from '../model/label';
import { LABEL_KINDS } from './labelKinds';

interface DeletedLabel {
  collection: LabelCollection;
  id: string;
  /** A stored job may lack it, and then records no activity. */
  name?: string;
}

/**
 * Removes a deleted label or category from its tasks. It does not raise `version`, so that it
 * never makes a user's save conflict.
 */
export const removeFromTasksJob: JobDefinition<DeletedLabel> = {
  type: 'label.remove_from_tasks',
  getDeletedNames: ({ id, name }) => (name ? { [id]: name } : {}),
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
