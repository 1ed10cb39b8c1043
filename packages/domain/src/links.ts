import type { Task } from './model/task';

/** What a `tidelane://` link opens. */
export type LinkTarget =
  | { kind: 'workspaces' }
  | { kind: 'myWork'; workspaceId: string }
  | { kind: 'board'; workspaceId: string; projectId: string }
  | { kind: 'task'; workspaceId: string; projectId: string; taskId: string; section?: 'Comments' };

export const WORKSPACES_LINK = 'tidelane://workspaces';

const ID = '([0-9a-f-]{36})';
const LINK_PATTERN = new RegExp(
  `^${WORKSPACES_LINK}(?:/${ID}/(?:my-work|projects/${ID}(?:/tasks/${ID}(/comments)?)?))?/?$`,
);

export function getMyWorkLink(workspaceId: string): string {
  return `${WORKSPACES_LINK}/${workspaceId}/my-work`;
}

export function getBoardLink(workspaceId: string, projectId: string): string {
  return `${WORKSPACES_LINK}/${workspaceId}/projects/${projectId}`;
}

export function getTaskLink(task: Pick<Task, 'workspace_id' | 'project_id' | 'id'>): string {
  return `${getBoardLink(task.workspace_id, task.project_id)}/tasks/${task.id}`;
}

export function getCommentsLink(task: Pick<Task, 'workspace_id' | 'project_id' | 'id'>): string {
  return `${getTaskLink(task)}/comments`;
}

/** Returns null for any `url` that this module did not create. */
export function parseLink(url: string): LinkTarget | null {
  const match = LINK_PATTERN.exec(url);
  if (!match) return null;
  const [, workspaceId, projectId, taskId, commentsSegment] = match;
  if (!workspaceId) return { kind: 'workspaces' };
  if (!projectId) return { kind: 'myWork', workspaceId };
  if (!taskId) return { kind: 'board', workspaceId, projectId };
  const section = commentsSegment ? 'Comments' : undefined;
  return { kind: 'task', workspaceId, projectId, taskId, section };
}
