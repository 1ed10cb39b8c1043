import { setTimeout } from 'node:timers/promises';

const POLL_INTERVAL_MS = 250;

/** Resolves once `predicate` is true. It has no timeout: race it against the server's exit. */
export async function pollUntil(predicate: () => boolean | Promise<boolean>): Promise<void> {
  while (!(await predicate())) await setTimeout(POLL_INTERVAL_MS);
}
