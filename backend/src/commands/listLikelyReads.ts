import type { ParsedCommand } from '@tidelane/domain/commands/parseCommand';
import { getDocumentPath } from '@tidelane/domain/data/paths';
import { compact } from 'es-toolkit';

type ReferenceField = 'project_id' | 'column_id' | 'task_id' | 'previous_id' | 'next_id';

/** Lists the paths that `command` names, so that one round trip loads them all. */
export function listLikelyReads(command: ParsedCommand, userId: string): string[] {
  const { workspace_id } = command;
  const payload = command.payload as Partial<Record<ReferenceField, string | null>>;
  const paths = [
    getDocumentPath('receipts', { user_id: userId, id: command.id }),
    getDocumentPath('members', { workspace_id, id: userId }),
  ];
  const { project_id } = payload;
  if (!project_id) return paths;

  const neighborIds = command.type === 'task.move' ? [payload.previous_id, payload.next_id] : [];
  // A query, not a path, checks the id of a new task.
  const taskIds = command.type === 'task.create' ? [] : [payload.task_id, ...neighborIds];
  return [
    ...paths,
    getDocumentPath('projects', { workspace_id, id: project_id }),
    ...compact([payload.column_id]).map(id =>
      getDocumentPath('columns', { workspace_id, project_id, id }),
    ),
    ...compact(taskIds).map(id => getDocumentPath('tasks', { workspace_id, project_id, id })),
  ];
}
