// A notification copies titles and comment excerpts, which must not outlast their source.
import { omit } from 'es-toolkit';
import type { WriteContext } from '../commands/context';
import type { JobDefinition } from '../commands/definitions';
import { JOB_PAGE_SIZE, deletePage } from '../commands/jobs';
import type { Query } from '../data/query';
import type { Instant } from '../model/base';
import {
  queryMemberNotifications,
  queryNotificationsByTitle,
  queryNotificationsByTitleSource,
  queryProjectNotifications,
  queryTaskNotifications,
} from './notificationQueries';

/** Firestore indexes and compares 1,500 bytes of a value, and a code unit takes up to 3. */
const MAX_QUERY_TITLE_LENGTH = 490;

/** Keeps what arrives after `removed_at`, such as a new invitation. */
export const purgeMemberNotificationsJob: JobDefinition<{ user_id: string; removed_at: Instant }> =
  {
    type: 'member.purge_notifications',
    runStep(context, params) {
      const query = queryMemberNotifications(
        context.workspaceId,
        params.user_id,
        params.removed_at,
      );
      return deletePage(context, [query]) ? params : null;
    },
  };

/**
 * Purges one page, and returns whether any may remain. `title` finds the stored notifications that
 * have no `title_source_ids`.
 */
export function purgeTaskNotifications(
  context: WriteContext,
  taskId: string,
  title: string | undefined,
): boolean {
  const { workspaceId } = context;
  const isTitleQueryable = title !== undefined && title.length <= MAX_QUERY_TITLE_LENGTH;
  return (
    deletePage(context, [queryTaskNotifications(workspaceId, taskId)]) ||
    removeTitles(context, queryNotificationsByTitleSource(workspaceId, taskId)) ||
    (isTitleQueryable && removeTitles(context, queryNotificationsByTitle(workspaceId, title)))
  );
}

/** Purges one page, and returns whether any may remain. */
export function purgeProjectNotifications(context: WriteContext, projectId: string): boolean {
  const { workspaceId } = context;
  return (
    deletePage(context, [queryProjectNotifications(workspaceId, projectId)]) ||
    removeTitles(context, queryNotificationsByTitleSource(workspaceId, projectId))
  );
}

/** A notification about several tasks stays, because it still applies to the others. */
function removeTitles({ transaction }: WriteContext, query: Query<'notifications'>): boolean {
  const notifications = transaction.query({ ...query, limit: JOB_PAGE_SIZE });
  for (const notification of notifications) {
    const payload = omit(notification.payload, ['task_title', 'title_source_ids']);
    transaction.update('notifications', notification, { payload });
  }
  return notifications.length === JOB_PAGE_SIZE;
}
