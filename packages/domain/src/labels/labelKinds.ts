import { compact, without } from 'es-toolkit';
import type { Query } from '../data/query';
import { LIMITS } from '../limits';
import type { LabelCollection } from '../model/label';
import type { Task } from '../model/task';
import { queryTasksInCategory, queryTasksWithLabel } from './labelQueries';

interface LabelKind {
  /** Used in messages, and as the prefix of the command types. */
  noun: 'label' | 'category';
  maxCount: number;
  listIds(task: Task): string[];
  queryTasks(workspaceId: string, id: string): Query<'tasks'>;
  /** Returns the fields that remove `id` from `task`. */
  getRemovalFields(task: Task, id: string): Partial<Task>;
}

/** Everything that differs between labels and categories. */
export const LABEL_KINDS: Record<LabelCollection, LabelKind> = {
  labels: {
    noun: 'label',
    maxCount: LIMITS.labelsPerWorkspace,
    listIds: task => task.label_ids,
    queryTasks: queryTasksWithLabel,
    getRemovalFields: (task, id) => ({ label_ids: without(task.label_ids, id) }),
  },
  categories: {
    noun: 'category',
    maxCount: LIMITS.categoriesPerWorkspace,
    listIds: task => compact([task.category_id]),
    queryTasks: queryTasksInCategory,
    getRemovalFields: () => ({ category_id: null }),
  },
};
