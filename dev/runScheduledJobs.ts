import './data/loadEmulatorEnvironment';
import { setTimeout } from 'node:timers/promises';
import { resumeStalledJobs } from '../backend/src/jobs/runJob';
import { markExpiredInvitations } from '../backend/src/members/markExpiredInvitations';
import { sendDueReminders } from '../backend/src/notifications/sendDueReminders';

const INTERVAL_MS = 60_000;

/** Runs the scheduled functions, which the emulators do not trigger, until the process exits. */
export async function runScheduledJobs(): Promise<never> {
  for (;;) {
    await Promise.all([
      sendDueReminders(Date.now()),
      markExpiredInvitations(),
      resumeStalledJobs(Date.now() - INTERVAL_MS),
    ]).catch(error => console.error('A scheduled job failed:', error));
    await setTimeout(INTERVAL_MS);
  }
}
