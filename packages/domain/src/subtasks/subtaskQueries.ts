import type { Query } from '../data/query';
import { queryByProject } from '../data/scopeQueries';
import type { Subtask } from '../model/subtask';

export function querySubtaskItems(subtask: Subtask): Query<'checklist_items'> {
  return {
    ...queryByProject('checklist_items', subtask),
    where: [['subtask_id', '==', subtask.id]],
  };
}
