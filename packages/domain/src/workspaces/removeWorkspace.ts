import { listRemovedFiles, type RemovedFiles } from '../attachments/removedFiles';
import type { WriteContext } from '../commands/context';
import type { JobDefinition } from '../commands/definitions';
import { deletePage, enqueueJob } from '../commands/jobs';
import { queryByWorkspace } from '../data/scopeQueries';
import { WORKSPACE_COLLECTIONS, type Collection } from '../model/collections';
import type { Workspace } from '../model/workspace';
import { queryWorkspaceNotifications } from '../notifications/notificationQueries';

const PURGED_COLLECTIONS: Collection[] = ['invitations', ...WORKSPACE_COLLECTIONS];

export const purgeWorkspaceJob: JobDefinition<object> = {
  type: 'workspace.purge',
  runStep(context, params) {
    const queries = PURGED_COLLECTIONS.map(collection =>
      queryByWorkspace(collection, context.workspaceId),
    );
    const notificationQuery = queryWorkspaceNotifications(context.workspaceId);
    return deletePage(context, [notificationQuery, ...queries]) ? params : null;
  },
};

/** Revokes every membership at once, leaves a tombstone, and deletes the content in a job. */
export function removeWorkspace(outerContext: WriteContext, workspace: Workspace): RemovedFiles {
  const context = { ...outerContext, workspaceId: workspace.id };
  const { transaction } = context;
  transaction.update('workspaces', workspace, {
    deleted: true,
    name: '',
    former_member_ids: [],
    former_member_names: {},
  });
  for (const member of transaction.query(queryByWorkspace('members', workspace.id))) {
    transaction.delete('members', member);
  }
  enqueueJob(context, purgeWorkspaceJob, {});
  return listRemovedFiles(context, queryByWorkspace('attachments', workspace.id));
}
