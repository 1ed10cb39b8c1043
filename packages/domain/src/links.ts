import type { Task } from './model/task';

export function getTaskLink(task: Pick<Task, 'workspace_id' | 'project_id' | 'id'>): string {
  return `tidelane://workspaces/${task.workspace_id}/projects/${task.project_id}/tasks/${task.id}`;
}
