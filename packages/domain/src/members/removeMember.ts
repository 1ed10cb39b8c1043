import type { WriteContext } from '../commands/context';
import { enqueueJob, startJob } from '../commands/jobs';
import type { Member } from '../model/member';
import { purgeMemberNotificationsJob } from '../notifications/purgeNotifications';
import { requireWorkspace } from '../workspaces/requireWorkspace';
import { addFormerMember } from './formerMembers';
import { releaseAdminRole } from './releaseAdminRole';
import { unassignMemberJob } from './unassignMember';

/** Ends a membership of any workspace, under the last-admin rule. A job unassigns the open tasks. */
export function removeMember(outerContext: WriteContext, member: Member): void {
  const context = { ...outerContext, workspaceId: member.workspace_id };
  if (member.role === 'admin') releaseAdminRole(context, member);
  addFormerMember(context, requireWorkspace(context), member);
  context.transaction.delete('members', member);
  enqueueJob(context, unassignMemberJob, { user_id: member.id });
  startJob(context, purgeMemberNotificationsJob, { user_id: member.id, removed_at: context.now });
}
