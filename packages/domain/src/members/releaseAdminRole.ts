import { minBy } from 'es-toolkit';
import type { WriteContext } from '../commands/context';
import { Refusal } from '../commands/Refusal';
import type { Member } from '../model/member';
import { requireWorkspace } from '../workspaces/requireWorkspace';
import { queryAdmins } from './memberQueries';

export const LAST_ADMIN_MESSAGE = 'Workspace needs an admin';

/** Refuses when `admin` is the last one. Ownership passes to the longest-standing other admin. */
export function releaseAdminRole(context: WriteContext, admin: Member): void {
  const { transaction, workspaceId } = context;
  const otherAdmins = transaction
    .query(queryAdmins(workspaceId))
    .filter(({ id }) => id !== admin.id);
  const successor = minBy(otherAdmins, member => member.joined_at);
  if (!successor) throw new Refusal('invalid', LAST_ADMIN_MESSAGE);

  const workspace = requireWorkspace(context);
  if (workspace.owner_id === admin.id) {
    transaction.update('workspaces', workspace, { owner_id: successor.id });
  }
}
