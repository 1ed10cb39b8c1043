import { compact } from 'es-toolkit';
import type { WriteContext } from '../commands/context';
import type { JobDefinition } from '../commands/definitions';
import { enqueueJob } from '../commands/jobs';
import { queryByTask } from '../data/scopeQueries';
import type { TaskKey } from '../tasks/taskScope';
import { copyItems, copyPlans, copySubtasks } from './copyDocuments';
import { queryTaskItemPage } from './copyQueries';
import { readPage } from './readPage';

interface TaskCopy {
  source: TaskKey;
  target: TaskKey;
  /** Empty in the first step, which also copies the subtasks and the plan. */
  after_item_id: string;
}

export const copyTaskContentJob: JobDefinition<TaskCopy> = {
  type: 'task.copy_content',
  runStep(context, { source, target, after_item_id }) {
    const { transaction } = context;
    const getTarget = (): TaskKey => target;
    if (after_item_id === '') {
      copySubtasks(context, transaction.query(queryByTask('subtasks', source)), getTarget);
      copyPlans(context, compact([transaction.get('plans', source)]), getTarget);
    }
    const { documents, nextAfterId } = readPage(context, queryTaskItemPage(source, after_item_id));
    copyItems(context, documents, getTarget);
    return nextAfterId ? { source, target, after_item_id: nextAfterId } : null;
  },
};

/** Lists the created tasks whose source has subtasks or a plan. */
function listTaskCopies({ transaction }: WriteContext): TaskCopy[] {
  const copies = transaction.listChanges('tasks').flatMap(({ before, after }) => {
    if (before || !after?.source_task_id) return [];
    const scope = { workspace_id: after.workspace_id, project_id: after.project_id };
    return {
      source: { ...scope, id: after.source_task_id },
      target: { ...scope, id: after.id },
      after_item_id: '',
    };
  });
  const sourceKeys = copies.map(copy => copy.source);
  const sources = transaction.getMany('tasks', sourceKeys);
  const plans = transaction.getMany('plans', sourceKeys);
  return copies.filter((_copy, index) => sources[index]?.subtask_count || plans[index]);
}

/**
 * Gives each created task that has a `source_task_id` the source's subtasks and plan. One step runs
 * in this transaction, which completes an ordinary copy; jobs do the rest.
 */
export function copySourceContent(context: WriteContext): void {
  const [firstCopy, ...otherCopies] = listTaskCopies(context);
  if (!firstCopy) return;
  const remainder = copyTaskContentJob.runStep(context, firstCopy);
  for (const copy of compact([remainder, ...otherCopies])) {
    enqueueJob(context, copyTaskContentJob, copy);
  }
}
