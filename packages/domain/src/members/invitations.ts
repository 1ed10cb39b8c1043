import type { WriteContext } from '../commands/context';
import { deriveId } from '../commands/deriveId';
import { Refusal } from '../commands/Refusal';
import type { NewDocument } from '../data/Transaction';
import { DAY_MS, getDayInTimeZone } from '../days';
import { LIMITS } from '../limits';
import type { Instant } from '../model/base';
import type { Invitation, Role } from '../model/member';
import { requireWorkspace } from '../workspaces/requireWorkspace';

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
  addToDailyCount(context, emails.length);

  const workspace = requireWorkspace(context);
  const invitations = emails.map((email): NewDocument<'invitations'> => ({
    id: getInvitationId(workspaceId, email),
    workspace_id: workspaceId,
    workspace_name: workspace.name,
    email,
    role,
    status: 'pending',
    invited_by: actorId,
    sent_at: now,
    expires_at: now + INVITATION_LIFETIME_DAYS * DAY_MS,
  }));

  const storedInvitations = transaction.getMany('invitations', invitations);
  invitations.forEach((invitation, index) => {
    const stored = storedInvitations[index];
    if (stored) transaction.update('invitations', stored, invitation);
    else transaction.create('invitations', invitation);
  });
}

/** The count is on the profile, because an invitation can be overwritten or go with its workspace. */
function addToDailyCount({ transaction, actorId, now }: WriteContext, addedCount: number): void {
  const user = transaction.get('users', { id: actorId });
  if (!user) throw new Refusal('forbidden', 'This account was deleted');
  const day = getDayInTimeZone(now, 'UTC');
  const earlierCount = user.sent_invitations?.day === day ? user.sent_invitations.count : 0;
  const count = earlierCount + addedCount;
  if (count > LIMITS.invitationsPerDay) throw new Refusal('limit', DAILY_LIMIT_MESSAGE);
  transaction.update('users', user, { sent_invitations: { day, count } });
}
