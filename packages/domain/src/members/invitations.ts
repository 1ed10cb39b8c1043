import { sumBy } from 'es-toolkit';
import type { WriteContext } from '../commands/context';
import { deriveId } from '../commands/deriveId';
import { Refusal } from '../commands/Refusal';
import type { NewDocument } from '../data/Transaction';
import { DAY_MS } from '../days';
import { LIMITS } from '../limits';
import type { Instant } from '../model/base';
import type { Invitation, Role } from '../model/member';
import { requireWorkspace } from '../workspaces/requireWorkspace';
import { querySentInvitations } from './memberQueries';

export const INVITATION_LIFETIME_DAYS = 7;

export const DAILY_LIMIT_MESSAGE = `You can send at most ${LIMITS.invitationsPerDay} invitations a day`;

export function getInvitationId(workspaceId: string, email: string): string {
  return deriveId(workspaceId, `invitation/${email}`);
}

/** Whether the invitee can still accept or decline `invitation`. */
export function isInvitationOpen(invitation: Invitation, now: Instant): boolean {
  return invitation.status === 'pending' && now < invitation.expires_at;
}

/** Creates or overwrites the invitation of each of `emails`, within the actor's daily limit. */
export function sendInvitations(context: WriteContext, emails: string[], role: Role): void {
  const { transaction, workspaceId, actorId, now } = context;
  const utcDayStart = now - (now % DAY_MS);
  const recentInvitations = transaction.query(querySentInvitations(actorId, utcDayStart));
  const recentSendCount = sumBy(recentInvitations, invitation => invitation.send_count);
  if (recentSendCount + emails.length > LIMITS.invitationsPerDay) {
    throw new Refusal('limit', DAILY_LIMIT_MESSAGE);
  }

  const workspace = requireWorkspace(context);
  const sendCountsById = new Map(recentInvitations.map(({ id, send_count }) => [id, send_count]));
  const invitations = emails.map((email): NewDocument<'invitations'> => {
    const id = getInvitationId(workspaceId, email);
    return {
      id,
      workspace_id: workspaceId,
      workspace_name: workspace.name,
      email,
      role,
      status: 'pending',
      invited_by: actorId,
      sent_at: now,
      send_count: (sendCountsById.get(id) ?? 0) + 1,
      expires_at: now + INVITATION_LIFETIME_DAYS * DAY_MS,
    };
  });

  const storedInvitations = transaction.getMany('invitations', invitations);
  invitations.forEach((invitation, index) => {
    const stored = storedInvitations[index];
    if (stored) transaction.update('invitations', stored, invitation);
    else transaction.create('invitations', invitation);
  });
}
