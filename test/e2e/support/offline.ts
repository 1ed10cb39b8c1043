import type { Locator, Page } from '@playwright/test';
import { WEB_URL } from '../../../dev/emulators/environment';
import { getButtonByPrefix } from './navigation';

/** Longer than the interval at which the app saves its copy to the device. */
const SAVE_DELAY_MS = 1_000;

export function getOfflineBanner(page: Page): Locator {
  return getButtonByPrefix(page, 'Offline – changes will sync');
}

/** Restarts an offline app. The test serves its bundle, which a phone has installed. */
export async function restartOffline(page: Page): Promise<void> {
  await page.evaluate(
    delayMs => new Promise(resolve => setTimeout(resolve, delayMs)),
    SAVE_DELAY_MS,
  );
  await page.route(`${WEB_URL}/**`, async route =>
    route.fulfill({ response: await route.fetch() }),
  );
  // Chromium does not count a page that the test serves as local, unlike the emulators it calls.
  await page.context().grantPermissions(['local-network-access'], { origin: WEB_URL });
  await page.reload();
}
