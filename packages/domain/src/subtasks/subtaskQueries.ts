import type { Query } from '../data/query';
import { queryByProject, queryByTask } from '../data/scopeQueries';
import type { Subtask } from '../model/subtask';
import type { TaskKey } from '../tasks/taskScope';

export function querySubtaskItems(subtask: Subtask): Query<'checklist_items'> {
  return {
    ...queryByProject('checklist_items', subtask),
    where: [['subtask_id', '==', subtask.id]],
  };
}

export function queryTaskItems(task: TaskKey, limit: number): Query<'checklist_items'> {
  return { ...queryByTask('checklist_items', task), limit };
}
