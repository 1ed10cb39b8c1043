import { z } from 'zod';
import type { WriteContext } from '../commands/context';
import { defineCommand } from '../commands/definitions';
import { enqueueJob } from '../commands/jobs';
import { Refusal } from '../commands/Refusal';
import { ROLES, type Member } from '../model/member';
import { hasPermission } from '../permissions';
import { userIdSchema } from '../schemas';
import { releaseAdminRole } from './releaseAdminRole';
import { removeMember } from './removeMember';
import { unassignMemberJob } from './unassignMember';

export const setRoleCommand = defineCommand({
  schema: z.strictObject({ user_id: userIdSchema, role: z.enum(ROLES) }),
  permission: 'manage_members',
  summary: 'Change a role',
  apply(context, { user_id, role }): void {
    const member = requireMember(context, user_id);
    if (member.role === role) return;
    if (member.role === 'admin') releaseAdminRole(context, member);
    context.transaction.update('members', member, { role });
    if (!hasPermission(role, 'edit_tasks')) enqueueJob(context, unassignMemberJob, { user_id });
  },
});

export const removeMemberCommand = defineCommand({
  schema: z.strictObject({ user_id: userIdSchema }),
  permission: 'manage_members',
  summary: 'Remove a member',
  apply(context, { user_id }): void {
    removeMember(context, requireMember(context, user_id));
  },
});

export const leaveWorkspaceCommand = defineCommand({
  schema: z.strictObject({}),
  permission: 'read',
  summary: 'Leave a workspace',
  apply(context): void {
    removeMember(context, requireMember(context, context.actorId));
  },
});

function requireMember({ transaction, workspaceId }: WriteContext, userId: string): Member {
  const member = transaction.get('members', { workspace_id: workspaceId, id: userId });
  if (!member) throw new Refusal('not_found', 'This person is no longer a member');
  return member;
}
