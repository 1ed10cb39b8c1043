import { z } from 'zod';
import type { WriteContext } from '../commands/context';
import { Refusal } from '../commands/Refusal';
import type { Column } from '../model/column';
import { requireActiveProject } from '../projects/requireProject';
import { idSchema } from '../schemas';

export const columnReferenceSchema = z.strictObject({ project_id: idSchema, column_id: idSchema });

export type ColumnReference = z.infer<typeof columnReferenceSchema>;

export function getColumnReference(column: Column): ColumnReference {
  return { project_id: column.project_id, column_id: column.id };
}

/** Returns tombstones too. A column is missing only once its project has been deleted. */
export function findColumn(
  { transaction, workspaceId }: WriteContext,
  project_id: string,
  id: string,
): Column | undefined {
  return transaction.get('columns', { workspace_id: workspaceId, project_id, id });
}

/** Returns a column of an active project that has not been deleted. */
export function requireColumn(
  context: WriteContext,
  { project_id, column_id }: ColumnReference,
): Column {
  requireActiveProject(context, project_id);
  const column = findColumn(context, project_id, column_id);
  if (!column || column.merge_target_id) throw new Refusal('not_found', 'That column was deleted');
  return column;
}
