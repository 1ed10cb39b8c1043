const BASE_DELAY_MS = 500;
const MAX_DELAY_MS = 15_000;

/** Returns the jittered exponential delay after `failureCount` consecutive failures. */
export function getRetryDelay(failureCount: number): number {
  const delay = Math.min(MAX_DELAY_MS, BASE_DELAY_MS * 2 ** (failureCount - 1));
  return delay * (0.5 + Math.random() / 2);
}
