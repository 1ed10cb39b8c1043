import { onSchedule } from 'firebase-functions/scheduler';
import { markExpiredInvitations } from './markExpiredInvitations';

export const expireInvitations = onSchedule('every 30 minutes', markExpiredInvitations);
