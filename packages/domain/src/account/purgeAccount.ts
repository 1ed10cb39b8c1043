import { omit, without } from 'es-toolkit';
import type { WriteContext } from '../commands/context';
import type { JobDefinition } from '../commands/definitions';
import { deletePage, JOB_PAGE_SIZE } from '../commands/jobs';
import { queryByUser } from '../data/scopeQueries';
import { removeFormerMember } from '../members/formerMembers';
import { COLLECTION_PARENTS, COLLECTIONS } from '../model/collections';
import { queryMemberships } from '../workspaces/workspaceQueries';
import {
  queryFormerWorkspaces,
  queryInvitationsTo,
  queryNotificationsNaming,
} from './accountQueries';
import { leaveWorkspace } from './leaveWorkspace';

const USER_COLLECTIONS = COLLECTIONS.filter(
  collection => COLLECTION_PARENTS[collection] === 'user',
);

/**
 * Removes the memberships, name, email and own documents of the job's actor. `email` is null unless
 * it was verified, because the invitations to that address may be someone else's.
 */
export const purgeAccountJob: JobDefinition<{ email: string | null }> = {
  type: 'account.purge',
  runStep(context, params) {
    // Each stage returns whether it has more to do, and runs once those before it are done.
    const hasMoreSteps =
      leaveNextWorkspace(context) ||
      removeNameFromWorkspaces(context) ||
      removeNameFromNotifications(context) ||
      deletePersonalDocuments(context, params.email);
    return hasMoreSteps ? params : null;
  },
};

function leaveNextWorkspace(context: WriteContext): boolean {
  const [membership] = context.transaction.query({
    ...queryMemberships(context.actorId),
    limit: 1,
  });
  if (membership) leaveWorkspace(context, membership);
  return membership !== undefined;
}

function removeNameFromWorkspaces(context: WriteContext): boolean {
  const { transaction, actorId } = context;
  const workspaces = transaction.query({ ...queryFormerWorkspaces(actorId), limit: JOB_PAGE_SIZE });
  workspaces.forEach(workspace => removeFormerMember(context, workspace, actorId));
  return workspaces.length === JOB_PAGE_SIZE;
}

function removeNameFromNotifications({ transaction, actorId }: WriteContext): boolean {
  const notifications = transaction.query({
    ...queryNotificationsNaming(actorId),
    limit: JOB_PAGE_SIZE,
  });
  for (const notification of notifications) {
    const { payload, named_user_ids } = notification;
    transaction.update('notifications', notification, {
      payload: { ...payload, user_names: omit(payload.user_names, [actorId]) },
      named_user_ids: without(named_user_ids, actorId),
    });
  }
  return notifications.length === JOB_PAGE_SIZE;
}

function deletePersonalDocuments(context: WriteContext, email: string | null): boolean {
  const userQueries = USER_COLLECTIONS.map(collection => queryByUser(collection, context.actorId));
  return deletePage(context, email ? [queryInvitationsTo(email), ...userQueries] : userQueries);
}
