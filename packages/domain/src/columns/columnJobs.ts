import type { WriteContext } from '../commands/context';
import type { JobDefinition } from '../commands/definitions';
import { JOB_PAGE_SIZE } from '../commands/jobs';
import type { Column } from '../model/column';
import { getCompletion } from '../tasks/completion';
import { queryLastColumnTask } from '../tasks/taskQueries';
import { queryCompletedTaskPage, queryOpenTaskPage, queryTopTaskPage } from './columnQueries';
import { findColumn, type ColumnReference } from './requireColumn';

type ColumnJob = JobDefinition<ColumnReference>;

/** Sets or clears `completed_at` on a column's tasks, to match its `is_done` at each step. */
export const syncCompletionJob = defineColumnJob('column.sync_completion', syncCompletionPage);

/** Appends a deleted column's tasks to its merge target, in order. */
export const mergeColumnJob = defineColumnJob('column.merge', mergeTaskPage);

/** `processPage` returns whether tasks may remain. */
function defineColumnJob(
  type: string,
  processPage: (context: WriteContext, column: Column) => boolean,
): ColumnJob {
  return {
    type,
    runStep(context, reference) {
      const column = findColumn(context, reference.project_id, reference.column_id);
      return column && processPage(context, column) ? reference : null;
    },
  };
}

function syncCompletionPage(context: WriteContext, column: Column): boolean {
  const { transaction } = context;
  const tasks = transaction.query(
    column.is_done ? queryOpenTaskPage(column) : queryCompletedTaskPage(column),
  );
  tasks.forEach(task => transaction.update('tasks', task, getCompletion(context, task, column)));
  return tasks.length === JOB_PAGE_SIZE;
}

function mergeTaskPage(context: WriteContext, column: Column): boolean {
  const { transaction } = context;
  const chain = listMergeChain(context, column);
  const target = chain.pop();
  // A target that was deleted in turn is emptied first, or the two columns' pages would interleave.
  const source = chain
    .reverse()
    .find(deleted => transaction.query(queryTopTaskPage(deleted)).length > 0);
  if (!source || !target) return false;

  const tasks = transaction.query(queryTopTaskPage(source));
  const lastPosition = transaction.query(queryLastColumnTask(target))[0]?.position ?? 0;
  tasks.forEach((task, index) =>
    transaction.update('tasks', task, {
      column_id: target.id,
      position: lastPosition + index + 1,
      ...getCompletion(context, task, target),
    }),
  );
  return source.id !== column.id || tasks.length === JOB_PAGE_SIZE;
}

/** Lists `column`, its merge target, that column's merge target, and so on. */
function listMergeChain(context: WriteContext, column: Column): Column[] {
  const target =
    column.merge_target_id && findColumn(context, column.project_id, column.merge_target_id);
  return target ? [column, ...listMergeChain(context, target)] : [column];
}
