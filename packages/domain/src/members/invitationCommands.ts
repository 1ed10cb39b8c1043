import { partition, uniq } from 'es-toolkit';
import { z } from 'zod';
import type { CommandContext, WriteContext } from '../commands/context';
import { defineCommand } from '../commands/definitions';
import { requireWithinLimit } from '../commands/guards';
import { Refusal } from '../commands/Refusal';
import { matchesQuery } from '../data/query';
import { queryByWorkspace } from '../data/scopeQueries';
import { LIMITS } from '../limits';
import { ROLES, type Invitation } from '../model/member';
import { markInvitationRead } from '../notifications/markInvitationRead';
import { emailSchema, idSchema } from '../schemas';
import { requireWorkspace } from '../workspaces/requireWorkspace';
import { addMember } from './addMember';
import {
  DAILY_LIMIT_MESSAGE,
  getInvitationId,
  isInvitationOpen,
  sendInvitations,
} from './invitations';
import { queryUnansweredInvitations } from './memberQueries';

const UNAVAILABLE_MESSAGE = 'This invitation is no longer available';

const invitationReferenceSchema = z.strictObject({ invitation_id: idSchema });

export interface SentInvitations {
  /** Ids and not addresses, because a receipt stores the result and outlives a deleted account. */
  invitation_ids: string[];
  /** The number of addresses that were skipped because they belong to members. */
  skipped_count: number;
}

export const sendInvitationsCommand = defineCommand({
  schema: z.strictObject({
    emails: z.array(emailSchema).min(1).max(LIMITS.invitationsPerDay, DAILY_LIMIT_MESSAGE),
    role: z.enum(ROLES),
  }),
  permission: 'manage_members',
  summary: 'Invite people',
  apply(context, { emails, role }): SentInvitations {
    const members = context.transaction.query(queryByWorkspace('members', context.workspaceId));
    const knownEmails = new Set(members.map(member => member.email));
    const [memberEmails, invitedEmails] = partition(uniq(emails), email => knownEmails.has(email));
    if (invitedEmails.length === 0) {
      const subject = memberEmails.length === 1 ? 'This person is' : 'These people are';
      throw new Refusal('invalid', `${subject} already in the workspace`);
    }
    requireWithinMemberLimit(members.length + invitedEmails.length);
    sendInvitations(context, invitedEmails, role);
    return {
      invitation_ids: invitedEmails.map(email => getInvitationId(context.workspaceId, email)),
      skipped_count: memberEmails.length,
    };
  },
});

export const renewInvitationCommand = defineCommand({
  schema: invitationReferenceSchema,
  permission: 'manage_members',
  summary: 'Renew an invitation',
  apply(context, { invitation_id }): void {
    const { email, role } = requireUnansweredInvitation(context, invitation_id);
    sendInvitations(context, [email], role);
  },
});

export const revokeInvitationCommand = defineCommand({
  schema: invitationReferenceSchema,
  permission: 'manage_members',
  summary: 'Revoke an invitation',
  apply(context, { invitation_id }): void {
    const invitation = requireUnansweredInvitation(context, invitation_id);
    context.transaction.update('invitations', invitation, { status: 'revoked' });
  },
});

/** The command's `workspace_id` must be that of the invitation. */
export const acceptInvitationCommand = defineCommand({
  schema: invitationReferenceSchema,
  permission: null,
  summary: 'Accept an invitation',
  apply(context, { invitation_id }): void {
    const { transaction, workspaceId, actorId } = context;
    const invitation = requireReceivedInvitation(context, invitation_id);
    transaction.update('invitations', invitation, { status: 'accepted' });
    markInvitationRead(transaction, invitation, actorId);

    const members = transaction.query(queryByWorkspace('members', workspaceId));
    if (members.some(member => member.id === actorId)) return;
    requireWithinMemberLimit(members.length + 1);
    addMember(context, requireWorkspace(context), invitation.role);
  },
});

export const declineInvitationCommand = defineCommand({
  schema: invitationReferenceSchema,
  permission: null,
  summary: 'Decline an invitation',
  apply(context, { invitation_id }): void {
    const invitation = requireReceivedInvitation(context, invitation_id);
    context.transaction.update('invitations', invitation, { status: 'declined' });
    markInvitationRead(context.transaction, invitation, context.actorId);
  },
});

function requireWithinMemberLimit(memberCount: number): void {
  requireWithinLimit(memberCount, LIMITS.membersPerWorkspace, 'A workspace', 'members');
}

function requireUnansweredInvitation(context: WriteContext, id: string): Invitation {
  const invitation = context.transaction.get('invitations', { id });
  if (!invitation || !matchesQuery(invitation, queryUnansweredInvitations(context.workspaceId))) {
    throw new Refusal('not_found', UNAVAILABLE_MESSAGE);
  }
  return invitation;
}

/** Returns the open invitation `id` if it is addressed to the actor's verified email. */
function requireReceivedInvitation(context: CommandContext, id: string): Invitation {
  const { account, now } = context;
  if (!account.isEmailVerified) throw new Refusal('forbidden', 'Verify your email address first');
  const invitation = requireUnansweredInvitation(context, id);
  // The same refusal as for an unknown id, so that it does not reveal who has been invited.
  if (invitation.email !== account.email) throw new Refusal('not_found', UNAVAILABLE_MESSAGE);
  if (!isInvitationOpen(invitation, now)) {
    throw new Refusal('invalid', 'This invitation has expired. Ask an admin to renew it.');
  }
  return invitation;
}
