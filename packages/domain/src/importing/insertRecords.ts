import { compact, pick, uniq } from 'es-toolkit';
import { queryColumns } from '../columns/columnQueries';
import type { WriteContext } from '../commands/context';
import { deriveId } from '../commands/deriveId';
import { Refusal } from '../commands/Refusal';
import { insertComment } from '../comments/insertComment';
import type { ProjectScope } from '../data/scopeQueries';
import { getLocalDay } from '../days';
import type { Task } from '../model/task';
import { comparePositions } from '../ordering';
import { insertPlan } from '../plans/insertPlan';
import { getOccurrenceDay } from '../recurrence/getNextSchedule';
import { insertSubtask } from '../subtasks/insertSubtask';
import { insertTask } from '../tasks/insertTask';
import type { TaskKey } from '../tasks/taskScope';
import { getCompletionInstant } from './getCompletionInstant';
import { createLabelIdLookup } from './importLabels';
import type { ImportRecord, TaskRecord } from './importSchemas';

const COLLECTIONS_BY_KIND = { task: 'tasks', subtask: 'subtasks', comment: 'comments' } as const;

interface KeyedRecord {
  record: ImportRecord;
  key: TaskKey;
  taskKey: TaskKey;
}

/** Creates the documents of `records`. A task's record precedes those of its content. */
export function insertRecords(
  context: WriteContext,
  scope: ProjectScope,
  records: ImportRecord[],
): void {
  requireMembers(
    context,
    records.filter(record => record.kind === 'task'),
  );
  const insertTaskRecord = createTaskInserter(context, scope);
  const keyedRecords = records.map(record => deriveKeys(scope, record));
  requireUnusedKeys(context, keyedRecords);

  for (const { record, key, taskKey } of keyedRecords) {
    if (record.kind === 'task') {
      insertTaskRecord(key.id, record);
      continue;
    }
    const task = context.transaction.get('tasks', taskKey);
    if (!task) throw new Refusal('not_found', 'That task has not been imported');
    if (record.kind === 'subtask') {
      insertSubtask(context, task, { ...record, id: key.id });
    } else {
      // Comments sort by `created_at`, so `position` breaks the tie between equal times.
      const created_at = Math.min(record.created_at ?? Infinity, task.created_at) + record.position;
      insertComment(context, task, { id: key.id, body: record.body, created_at });
    }
  }
}

function deriveKeys(scope: ProjectScope, record: ImportRecord): KeyedRecord {
  const taskPosition = record.kind === 'task' ? record.position : record.task_position;
  const taskKey = { ...scope, id: deriveId(scope.project_id, `task/${taskPosition}`) };
  if (record.kind === 'task') return { record, key: taskKey, taskKey };
  const id = deriveId(taskKey.id, `${record.kind}/${record.position}`);
  return { record, key: { ...scope, id }, taskKey };
}

function requireUnusedKeys({ transaction }: WriteContext, keyedRecords: KeyedRecord[]): void {
  for (const [kind, collection] of Object.entries(COLLECTIONS_BY_KIND)) {
    const keys = keyedRecords.filter(({ record }) => record.kind === kind).map(({ key }) => key);
    const hasDuplicate = uniq(keys.map(key => key.id)).length < keys.length;
    if (hasDuplicate || transaction.getMany(collection, keys).some(Boolean)) {
      throw new Refusal('invalid', 'This has already been imported');
    }
  }
}

/** Reads every assignee and plan owner in one round trip. */
function requireMembers({ transaction, workspaceId }: WriteContext, records: TaskRecord[]): void {
  const userIds = records.flatMap(record => [...record.assignee_ids, record.plan?.who_id]);
  const keys = uniq(compact(userIds)).map(id => ({ workspace_id: workspaceId, id }));
  if (transaction.getMany('members', keys).includes(undefined)) {
    throw new Refusal('not_found', 'Someone in this import is not a member of the workspace');
  }
}

function createTaskInserter(
  context: WriteContext,
  scope: ProjectScope,
): (id: string, record: TaskRecord) => void {
  const columns = context.transaction.query(queryColumns(scope)).sort(comparePositions);
  const getLabelId = createLabelIdLookup(context, 'labels');
  const getCategoryId = createLabelIdLookup(context, 'categories');
  const today = getLocalDay(context.now);

  return (id, record) => {
    const { frequency, category_name, plan } = record;
    const column = columns[record.column_index];
    if (!column) throw new Refusal('not_found', 'That column is not in this import');
    const task = insertTask(context, column, {
      ...pick(record, ['title', 'description', 'priority', 'start_date', 'due_date']),
      ...pick(record, ['position', 'archived', 'assignee_ids']),
      id,
      label_ids: record.label_names.map(getLabelId),
      category_id: category_name && getCategoryId(category_name),
      recurrence: frequency && { frequency, anchor_date: getOccurrenceDay(record, today) },
    });
    backdateCompletion(context, task, record);
    if (plan) insertPlan(context, task, plan);
  };
}

/** Keeps work that was finished earlier out of the report of the import's day. */
function backdateCompletion(context: WriteContext, task: Task, record: TaskRecord): void {
  const deadlineInstant = record.due_date ? getCompletionInstant(record.due_date) : null;
  const sourceInstant = record.completed_at ?? deadlineInstant;
  if (task.completed_at === null || sourceInstant === null) return;
  const completed_at = Math.min(task.completed_at, sourceInstant);
  context.transaction.update('tasks', task, { completed_at });
}
