// A new position costs about 4.6 kB of a commit's 10 MiB: the task, and its old and new entries in
// six indexes. One commit therefore renumbers at most a page, and a job does a longer column.
import { findColumn, getColumnReference, type ColumnReference } from '../columns/requireColumn';
import type { WriteContext } from '../commands/context';
import type { JobDefinition } from '../commands/definitions';
import { JOB_PAGE_SIZE, enqueueJob } from '../commands/jobs';
import type { Transaction } from '../data/Transaction';
import type { Column } from '../model/column';
import type { Task } from '../model/task';
import { renumberAroundSlot } from '../ordering';
import { queryColumnTasksAfter, queryColumnTasksBefore } from './taskQueries';

interface Progress {
  pass: 'increase' | 'decrease';
  /** The position of the last task that the pass has processed. */
  cursor: number;
  /** The number that the next task should have. */
  next_number: number;
}

const DECREASE_START: Progress = {
  pass: 'decrease',
  cursor: -Number.MAX_SAFE_INTEGER,
  next_number: 1,
};

/**
 * Numbers a column 1, 2, 3, … in two passes: from the bottom it only increases positions, and from the
 * top it only decreases them. No task can pass a neighbor, so the order is right after every step,
 * whatever users move in between.
 */
export const renumberColumnJob: JobDefinition<ColumnReference & Progress> = {
  type: 'column.renumber',
  runStep(context, params) {
    const column = findColumn(context, params.project_id, params.column_id);
    if (!column) return null;
    const processPage = params.pass === 'increase' ? increasePage : decreasePage;
    const progress = processPage(context.transaction, column, params);
    return progress && { ...params, ...progress };
  },
};

/** Renumbers `tasks`, the sorted tasks of `column`, and returns the position of slot `slotIndex`. */
export function renumberColumn(
  context: WriteContext,
  column: Column,
  tasks: Task[],
  slotIndex: number,
): number {
  const { transaction } = context;
  if (tasks.length <= JOB_PAGE_SIZE) {
    return renumberAroundSlot(tasks, slotIndex, (task, position) =>
      transaction.update('tasks', task, { position }),
    );
  }
  enqueueJob(context, renumberColumnJob, {
    ...getColumnReference(column),
    pass: 'increase',
    cursor: Number.MAX_SAFE_INTEGER,
    next_number: tasks.length + 1,
  });
  return spreadAroundSlot(transaction, tasks, slotIndex);
}

/** Spaces the page of `tasks` around the slot evenly over its range, and returns the slot's position. */
function spreadAroundSlot(transaction: Transaction, tasks: Task[], slotIndex: number): number {
  const startIndex = Math.max(0, slotIndex - JOB_PAGE_SIZE / 2);
  const page = tasks.slice(startIndex, startIndex + JOB_PAGE_SIZE);
  const positions = page.map(task => task.position);
  const lowerBound = tasks[startIndex - 1]?.position ?? Math.min(...positions) - 1;
  const upperBound = tasks[startIndex + page.length]?.position ?? Math.max(...positions) + 1;
  const gap = (upperBound - lowerBound) / (page.length + 2);
  const slotNumber = renumberAroundSlot(page, slotIndex - startIndex, (task, number) =>
    transaction.update('tasks', task, { position: lowerBound + number * gap }),
  );
  return lowerBound + slotNumber * gap;
}

function increasePage(
  transaction: Transaction,
  column: Column,
  { cursor, next_number }: Progress,
): Progress {
  const tasks = transaction.query({
    ...queryColumnTasksBefore(column, cursor),
    limit: JOB_PAGE_SIZE,
  });
  const updatedTasks = tasks.map((task, index) =>
    transaction.update('tasks', task, { position: Math.max(task.position, next_number - index) }),
  );
  const lastTask = updatedTasks[JOB_PAGE_SIZE - 1];
  if (!lastTask) return DECREASE_START;
  return { pass: 'increase', cursor: lastTask.position, next_number: next_number - tasks.length };
}

function decreasePage(
  transaction: Transaction,
  column: Column,
  { cursor, next_number }: Progress,
): Progress | null {
  const tasks = transaction.query({
    ...queryColumnTasksAfter(column, cursor),
    limit: JOB_PAGE_SIZE,
  });
  const updatedTasks = tasks.map((task, index) =>
    transaction.update('tasks', task, { position: Math.min(task.position, next_number + index) }),
  );
  const lastTask = updatedTasks[JOB_PAGE_SIZE - 1];
  if (!lastTask) return null;
  return { pass: 'decrease', cursor: lastTask.position, next_number: next_number + tasks.length };
}
