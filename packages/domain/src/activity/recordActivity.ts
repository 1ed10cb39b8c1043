import { compact, uniqBy, xor } from 'es-toolkit';
import type { WriteContext } from '../commands/context';
import { deriveId } from '../commands/deriveId';
import type { Task } from '../model/task';
import { listActivityChanges } from './listActivityChanges';

interface TaskUpdate {
  before: Task;
  after: Task;
}

/**
 * Writes one activity document for each task that the command or job step updated. A creation needs
 * none: the task holds `created_by` and `created_at`. `deletedNames` names deleted documents by id.
 */
export function recordActivity(
  context: WriteContext,
  deletedNames: Record<string, string> = {},
): void {
  const updates = context.transaction
    .listChanges('tasks')
    .flatMap(({ before, after }) => (before && after && !after.deleted ? [{ before, after }] : []));
  const namesById = new Map([
    ...Object.entries(deletedNames),
    ...readChangedNames(context, updates),
  ]);

  for (const { before, after } of updates) {
    const changes = listActivityChanges(before, after, namesById);
    if (changes.length === 0) continue;
    context.transaction.create('activity', {
      id: deriveId(context.operationId, `activity/${after.id}`),
      workspace_id: after.workspace_id,
      project_id: after.project_id,
      task_id: after.id,
      actor_id: context.actorId,
      created_at: context.now,
      changes,
    });
  }
}

/** Reads the columns, labels and categories that a task gained or lost, one batch a collection. */
function readChangedNames(
  { transaction }: WriteContext,
  updates: TaskUpdate[],
): Map<string, string> {
  function readNames(
    collection: 'columns' | 'labels' | 'categories',
    listIds: (task: Task) => (string | null)[],
  ): [id: string, name: string][] {
    const keys = updates.flatMap(({ before, after }) => {
      const { workspace_id, project_id } = after;
      const ids = compact(xor(listIds(before), listIds(after)));
      return ids.map(id => ({ workspace_id, project_id, id }));
    });
    const storedDocuments = transaction.getMany(
      collection,
      uniqBy(keys, key => key.id),
    );
    // Includes a column that this same command deleted.
    const previousDocuments = transaction.listChanges(collection).map(change => change.before);
    return compact([...previousDocuments, ...storedDocuments]).map(({ id, name }) => [id, name]);
  }

  return new Map([
    ...readNames('columns', task => [task.column_id]),
    ...readNames('labels', task => task.label_ids),
    ...readNames('categories', task => [task.category_id]),
  ]);
}
