import type { Instant } from '@tidelane/domain/model/base';
import { getElapsedSeconds } from '@tidelane/domain/time/stopTimer';
import { useSyncExternalStore } from 'react';

/** Below a second, so that timer drift never skips a displayed second. */
const TICK_INTERVAL_MS = 500;

function subscribeToClock(handleTick: () => void): () => void {
  const interval = setInterval(handleTick, TICK_INTERVAL_MS);
  return () => clearInterval(interval);
}

/** Returns the time since `startedAt` as text, and renders again only when that text changes. */
export function useElapsedText(
  startedAt: Instant,
  formatSeconds: (seconds: number) => string,
): string {
  return useSyncExternalStore(subscribeToClock, () =>
    formatSeconds(getElapsedSeconds(startedAt, Date.now())),
  );
}
