import type { BrowserContext } from '@playwright/test';
import { PORTS } from '../../../dev/emulators/environment';
import { LOOPBACK_HOST } from '../../../dev/ports';

const CHANNEL_URL = `http://${LOOPBACK_HOST}:${PORTS.firestore}/google.firestore.v1.Firestore/Listen/channel`;

/**
 * Records the Firestore channels that `context` opens, and returns the function that ends them. The
 * emulator keeps evaluating the listeners of a closed page, which would slow every later test.
 */
export function trackListenChannels(context: BrowserContext): () => Promise<void> {
  const sessionIds = new Set<string>();
  context.on('request', request => {
    const sessionId =
      request.url().startsWith(CHANNEL_URL) && new URL(request.url()).searchParams.get('SID');
    if (sessionId) sessionIds.add(sessionId);
  });
  return async () => {
    // An online page would open a new channel at once.
    await context.setOffline(true);
    await Promise.allSettled(
      [...sessionIds].map(SID =>
        fetch(
          `${CHANNEL_URL}?${new URLSearchParams({ VER: '8', RID: '1', TYPE: 'terminate', SID })}`,
          { signal: AbortSignal.timeout(2_000) },
        ),
      ),
    );
  };
}
