import type { Page } from '@playwright/test';

/**
 * NetInfo listens to `navigator.connection`, which Chromium's headless shell does not notify of
 * `setOffline`. Call this before the page loads.
 */
export async function forwardNetworkEvents(page: Page): Promise<void> {
  await page.addInitScript(() => {
    const { connection } = navigator as Navigator & { connection?: EventTarget };
    for (const eventType of ['online', 'offline']) {
      addEventListener(eventType, () => connection?.dispatchEvent(new Event('change')));
    }
  });
}
