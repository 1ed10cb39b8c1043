import {
  getBoardLink,
  getCommentsLink,
  getMyWorkLink,
  getTaskLink,
  WORKSPACES_LINK,
} from '../links';
import type { Notification } from '../model/notification';

/** Returns the link that a tap on `notification` opens. */
export function getNotificationLink({ type, task_id, payload }: Notification): string {
  const { workspace_id, project } = payload;
  if (type === 'invited') return WORKSPACES_LINK;
  if (project && task_id) {
    const task = { workspace_id, project_id: project.id, id: task_id };
    return type === 'commented' ? getCommentsLink(task) : getTaskLink(task);
  }
  if (project && type === 'moved') return getBoardLink(workspace_id, project.id);
  return getMyWorkLink(workspace_id);
}
