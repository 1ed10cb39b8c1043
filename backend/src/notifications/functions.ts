import { onDocumentWritten } from 'firebase-functions/firestore';
import { onSchedule } from 'firebase-functions/scheduler';
import { notifyInvitee } from './notifyInvitee';
import { removeOlderRegistrations } from './removeOlderRegistrations';
import { sendDueReminders } from './sendDueReminders';

/** The command that accepts or declines an invitation updates its notification itself. */
const UNANSWERED_STATUSES = ['pending', 'expired', 'revoked'];

/** Every UTC offset is a multiple of 15 minutes, so one run starts at 09:00 in each time zone. */
export const sendReminders = onSchedule({ schedule: '*/15 * * * *', timeoutSeconds: 540 }, () =>
  sendDueReminders(Date.now()),
);

export const notifyOfInvitation = onDocumentWritten(
  { document: 'invitations/{invitationId}', retry: true },
  async ({ data, params }) => {
    const status = data?.after.get('status') as string;
    if (UNANSWERED_STATUSES.includes(status)) await notifyInvitee(params.invitationId);
  },
);

export const claimPushToken = onDocumentWritten(
  { document: 'users/{userId}/push_tokens/{pushTokenId}', retry: true },
  async ({ data }) => {
    if (data?.after.exists) await removeOlderRegistrations(data.after.get('token') as string);
  },
);
