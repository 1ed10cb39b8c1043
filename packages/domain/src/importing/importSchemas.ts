import { z } from 'zod';
import { columnFieldsSchema } from '../columns/columnFields';
import { commentTextSchema } from '../comments/commentSchemas';
import { labelFieldsSchema } from '../labels/labelFields';
import { LIMITS } from '../limits';
import { FREQUENCIES } from '../model/recurrence';
import { planAnswersSchema } from '../plans/planAnswers';
import { projectFieldsSchema } from '../projects/insertProject';
import { idSchema, nameSchema, titleSchema } from '../schemas';
import { assigneeIdsSchema, taskValuesSchema } from '../tasks/taskFields';

/** The documents that one `import.add_records` command may create. */
export const MAX_CHUNK_WRITES = 400;

const MAX_RECORD_COUNT = 1_000_000;

/** Returns the arguments of a schema's `max`: `limit`, and a message that names it. */
function describeLimit(limit: number, owner: string, items: string): [number, string] {
  return [limit, `${owner} can have at most ${limit.toLocaleString('en-US')} ${items}`];
}

const recordNumberSchema = z
  .int()
  .min(1)
  .max(...describeLimit(MAX_RECORD_COUNT, 'An import', 'tasks, subtasks and comments'));
const indexSchema = z.int().min(0);
const instantSchema = z.int().positive();

/** `position` is the task's 1-based index in the import. Its id is derived from it. */
const taskRecordSchema = taskValuesSchema.omit({ category_id: true }).extend({
  kind: z.literal('task'),
  position: z
    .int()
    .min(1)
    .max(...describeLimit(LIMITS.importTasks, 'An import', 'tasks')),
  column_index: indexSchema,
  archived: z.boolean(),
  assignee_ids: assigneeIdsSchema,
  label_names: z.array(nameSchema).max(...describeLimit(LIMITS.labelsPerTask, 'A task', 'labels')),
  category_name: nameSchema.nullable(),
  frequency: z.enum(FREQUENCIES).nullable(),
  /** Applies in a done column. Null means the time of the import. */
  completed_at: instantSchema.nullable(),
  plan: planAnswersSchema.nullable(),
});

const taskContentSchema = z.strictObject({
  task_position: taskRecordSchema.shape.position,
  position: recordNumberSchema,
});

const subtaskRecordSchema = taskContentSchema.extend({
  kind: z.literal('subtask'),
  position: z
    .int()
    .min(1)
    .max(...describeLimit(LIMITS.subtasksPerTask, 'A task', 'subtasks')),
  title: titleSchema,
  done: z.boolean(),
  items: z
    .array(z.strictObject({ text: titleSchema, done: z.boolean() }))
    .max(...describeLimit(LIMITS.itemsPerSubtask, 'A subtask', 'items')),
});

const commentRecordSchema = taskContentSchema.extend({
  kind: z.literal('comment'),
  body: commentTextSchema,
  /** Null means the time of the import. */
  created_at: instantSchema.nullable(),
});

const recordSchema = z.discriminatedUnion('kind', [
  taskRecordSchema,
  subtaskRecordSchema,
  commentRecordSchema,
]);

export type TaskRecord = z.output<typeof taskRecordSchema>;

export type ImportRecord = z.output<typeof recordSchema>;

export const startImportSchema = projectFieldsSchema.extend({
  project_id: idSchema,
  fingerprint: idSchema,
  record_count: recordNumberSchema,
  columns: z
    .array(columnFieldsSchema)
    .min(1)
    .max(...describeLimit(LIMITS.columnsPerProject, 'A board', 'columns')),
  labels: z
    .array(labelFieldsSchema)
    .max(...describeLimit(LIMITS.labelsPerWorkspace, 'A workspace', 'labels')),
  categories: z
    .array(labelFieldsSchema)
    .max(...describeLimit(LIMITS.categoriesPerWorkspace, 'A workspace', 'categories')),
});

export const addRecordsSchema = z.strictObject({
  project_id: idSchema,
  /** The number of records that precede `records`. */
  offset: indexSchema,
  records: z
    .array(recordSchema)
    .min(1)
    .max(...describeLimit(MAX_CHUNK_WRITES, 'An import step', 'items')),
});

/** Returns the number of documents that `record` creates. */
export function countWrites(record: ImportRecord): number {
  if (record.kind === 'subtask') return 1 + record.items.length;
  return record.kind === 'task' && record.plan ? 2 : 1;
}
