import { TASK_CONTENT_COLLECTIONS } from '@tidelane/domain/model/collections';
import { keyBy, sumBy } from 'es-toolkit';
import { checkEach, type Check } from './Check';
import type { ServerState } from './serverState';

/** Tests the invariants that hold between the server's documents once every job has finished. */
export function checkDocuments(server: ServerState): Check[] {
  const admins = server.listDocuments('members').filter(member => member.role === 'admin');
  return [
    ...checkTaskReferences(server),
    ...checkTaskContent(server),
    ...checkTime(server),
    checkEach('Every workspace has an admin', server.workspaceIds, id =>
      admins.some(admin => admin.workspace_id === id),
    ),
  ];
}

function checkTaskReferences({ listDocuments }: ServerState): Check[] {
  const tasks = listDocuments('tasks').filter(task => !task.deleted);
  const columnsById = keyBy(listDocuments('columns'), column => column.id);
  const labelIds = new Set(listDocuments('labels').map(label => label.id));
  const viewers = listDocuments('members').filter(member => member.role === 'viewer');
  return [
    checkEach(
      'Each task is in a live column',
      tasks,
      task => columnsById[task.column_id]?.merge_target_id === null,
    ),
    checkEach(
      'completed_at matches the column',
      tasks,
      task => columnsById[task.column_id]?.is_done === (task.completed_at !== null),
    ),
    checkEach('No task has a deleted label', tasks, task =>
      task.label_ids.every(id => labelIds.has(id)),
    ),
    checkEach(
      'No open task is assigned to a viewer',
      tasks.filter(task => task.completed_at === null),
      task =>
        !viewers.some(
          viewer =>
            viewer.workspace_id === task.workspace_id && task.assignee_ids.includes(viewer.id),
        ),
    ),
  ];
}

function checkTaskContent({ listDocuments }: ServerState): Check[] {
  const tasks = listDocuments('tasks').filter(task => !task.deleted);
  const taskIds = new Set(tasks.map(task => task.id));
  return [
    checkEach('Counts on cards match their documents', tasks, task => {
      const subtasks = listDocuments('subtasks').filter(({ task_id }) => task_id === task.id);
      const attachments = listDocuments('attachments').filter(({ task_id }) => task_id === task.id);
      return (
        task.subtask_count === subtasks.length &&
        task.subtask_done_count === subtasks.filter(subtask => subtask.done).length &&
        task.attachment_count === attachments.length
      );
    }),
    checkEach(
      'No content outlives its task',
      TASK_CONTENT_COLLECTIONS.flatMap(collection => listDocuments(collection)),
      ({ task_id }) => taskIds.has(task_id),
    ),
  ];
}

function checkTime({ listDocuments }: ServerState): Check[] {
  const entries = listDocuments('time_entries');
  const runningEntries = entries.filter(entry => entry.ended_at === null);
  return [
    checkEach('Nobody has two timers', listDocuments('state'), state => {
      const runningCount = runningEntries.filter(entry => entry.user_id === state.user_id).length;
      return runningCount === (state.ended_at === null ? 1 : 0);
    }),
    checkEach('Time totals match their entries', listDocuments('time_totals'), total => {
      const totalEntries = entries.filter(
        ({ project_id, user_id, day }) =>
          project_id === total.project_id &&
          user_id === total.user_id &&
          day.startsWith(total.month),
      );
      return (
        sumBy(totalEntries, entry => entry.duration_sec) ===
        sumBy(Object.values(total.days), time => time.total_sec)
      );
    }),
  ];
}
