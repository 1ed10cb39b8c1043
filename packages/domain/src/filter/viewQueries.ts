import type { Query } from '../data/query';
import { queryByUser } from '../data/scopeQueries';

/** Selects the views that a user has saved for one project. */
export function queryProjectViews(userId: string, projectId: string): Query<'views'> {
  return { ...queryByUser('views', userId), where: [['project_id', '==', projectId]] };
}
