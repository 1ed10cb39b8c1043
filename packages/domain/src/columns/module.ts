import type { WriteContext } from '../commands/context';
import { defineCommand, type FeatureModule } from '../commands/definitions';
import { requireUnusedId, requireWithinLimit } from '../commands/guards';
import { startJob } from '../commands/jobs';
import { Refusal } from '../commands/Refusal';
import { LIMITS } from '../limits';
import type { Column } from '../model/column';
import {
  allocatePosition,
  createSiblings,
  END_OF_LIST,
  neighborsSchema,
  type Siblings,
} from '../ordering';
import { requireActiveProject } from '../projects/requireProject';
import { idSchema } from '../schemas';
import { columnFieldsSchema } from './columnFields';
import { mergeColumnJob, syncCompletionJob } from './columnJobs';
import { queryColumns } from './columnQueries';
import { columnReferenceSchema, requireColumn } from './requireColumn';

function readSiblings(
  { transaction }: WriteContext,
  key: Pick<Column, 'workspace_id' | 'project_id' | 'id'>,
): Siblings<Column> {
  return createSiblings(
    transaction.query(queryColumns(key)).filter(column => column.id !== key.id),
    (column, position) => transaction.update('columns', column, { position }),
  );
}

const createColumn = defineCommand({
  schema: columnReferenceSchema.extend(columnFieldsSchema.shape),
  permission: 'manage_columns',
  summary: 'Add a column',
  getTypedText: payload => payload.name,
  apply(context, { project_id, column_id, ...fields }): void {
    const key = { workspace_id: context.workspaceId, project_id, id: column_id };
    requireActiveProject(context, project_id);
    requireUnusedId(context, 'columns', key);
    const siblings = readSiblings(context, key);
    requireWithinLimit(
      siblings.listAll().length + 1,
      LIMITS.columnsPerProject,
      'A project',
      'columns',
    );
    const position = allocatePosition(siblings, END_OF_LIST);
    context.transaction.create('columns', { ...key, ...fields, position, merge_target_id: null });
  },
});

const updateColumn = defineCommand({
  schema: columnReferenceSchema.extend(columnFieldsSchema.partial().shape),
  permission: 'manage_columns',
  summary: 'Edit a column',
  getTypedText: payload => payload.name,
  apply(context, { project_id, column_id, ...fields }): void {
    const column = requireColumn(context, { project_id, column_id });
    const updated = context.transaction.update('columns', column, fields);
    if (updated.is_done !== column.is_done) {
      startJob(context, syncCompletionJob, { project_id, column_id });
    }
  },
});

const moveColumn = defineCommand({
  schema: columnReferenceSchema.extend(neighborsSchema.shape),
  permission: 'manage_columns',
  summary: 'Move a column',
  apply(context, payload): void {
    const column = requireColumn(context, payload);
    const position = allocatePosition(readSiblings(context, column), payload);
    context.transaction.update('columns', column, { position });
  },
});

const deleteColumn = defineCommand({
  // Required even when the column looks empty: it may hold archived tasks, or gain a task meanwhile.
  schema: columnReferenceSchema.extend({ target_column_id: idSchema }),
  permission: 'manage_columns',
  summary: 'Delete a column',
  apply(context, { project_id, column_id, target_column_id }): void {
    const column = requireColumn(context, { project_id, column_id });
    const target = requireColumn(context, { project_id, column_id: target_column_id });
    if (target.id === column.id)
      throw new Refusal('invalid', 'Choose another column for its cards');
    context.transaction.update('columns', column, { merge_target_id: target.id });
    startJob(context, mergeColumnJob, { project_id, column_id });
  },
});

export const columnsModule = {
  commands: {
    'column.create': createColumn,
    'column.update': updateColumn,
    'column.move': moveColumn,
    'column.delete': deleteColumn,
  },
  jobs: [mergeColumnJob, syncCompletionJob],
} satisfies FeatureModule;
