import type { BrowserContext } from '@playwright/test';

/** Long enough for the Firestore SDK to send its requests. */
const UNSUBSCRIBE_DELAY_MS = 250;

/** The emulator keeps evaluating the listeners of a page that just closes, at every later write. */
export async function unmountApps(context: BrowserContext): Promise<void> {
  await Promise.allSettled(
    context.pages().map(async page => {
      await page.evaluate(() => dispatchEvent(new Event('pagehide')));
      await page.waitForTimeout(UNSUBSCRIBE_DELAY_MS);
    }),
  );
}
