import type { WriteContext } from '../commands/context';
import { Refusal } from '../commands/Refusal';
import type { Column } from '../model/column';
import { requireActiveProject } from '../projects/requireProject';

export interface ColumnReference {
  project_id: string;
  column_id: string;
}

/** Returns a column of an active project that is not being deleted. */
export function requireColumn(
  context: WriteContext,
  { project_id, column_id }: ColumnReference,
): Column {
  requireActiveProject(context, project_id);
  const key = { workspace_id: context.workspaceId, project_id, id: column_id };
  const column = context.transaction.get('columns', key);
  if (!column || column.merge_target_id) throw new Refusal('not_found', 'That column was deleted');
  return column;
}
