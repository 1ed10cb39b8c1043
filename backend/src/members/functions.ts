import { onSchedule } from 'firebase-functions/scheduler';
import { expireInvitationsUntil } from './markExpiredInvitations';

/** Longer than the schedule's interval, so that a run which starts late leaves no gap. */
const LOOKAHEAD_MS = 7 * 60 * 1000;

export const expireInvitations = onSchedule(
  { schedule: 'every 5 minutes', timeoutSeconds: 540 },
  () => expireInvitationsUntil(Date.now() + LOOKAHEAD_MS),
);
