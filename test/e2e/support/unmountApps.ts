import type { BrowserContext, Page } from '@playwright/test';

/** Long enough for the Firestore SDK to send its requests. */
const UNSUBSCRIBE_DELAY_MS = 250;

/** Call it before `page` closes or reloads. Otherwise the emulator keeps evaluating its listeners. */
export async function unmountApp(page: Page): Promise<void> {
  await page.evaluate(() => dispatchEvent(new Event('pagehide')));
  await page.waitForTimeout(UNSUBSCRIBE_DELAY_MS);
}

export async function unmountApps(context: BrowserContext): Promise<void> {
  await Promise.allSettled(context.pages().map(unmountApp));
}
