import {
  test as baseTest,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import { unmountApps } from './unmountApps';

/** What Chromium and the Firestore SDK log for a refused request or while offline. */
const NETWORK_FAILURE_PATTERNS = [
  /^Failed to load resource: /,
  /Could not reach Cloud Firestore backend/,
  /RPC_ERROR HTTP error has no status/,
];

interface Fixtures {
  /** Console errors and uncaught exceptions of every device. Any entry fails the test. */
  browserErrors: string[];
  /** Returns a blank page in a new browser context, with its own storage and network state. */
  openDevice(options?: BrowserContextOptions): Promise<Page>;
}

function collectErrors(context: BrowserContext, errors: string[]): void {
  context.on('weberror', webError =>
    errors.push(webError.error().stack || String(webError.error())),
  );
  context.on('console', message => {
    const isNetworkFailure = NETWORK_FAILURE_PATTERNS.some(pattern => pattern.test(message.text()));
    if (message.type() === 'error' && !isNetworkFailure) errors.push(message.text());
  });
}

export const test = baseTest.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
  browserErrors: async ({}, use) => {
    const errors: string[] = [];
    await use(errors);
    expect(errors, 'console errors and uncaught exceptions').toEqual([]);
  },

  context: async ({ context, browserErrors }, use) => {
    collectErrors(context, browserErrors);
    await use(context);
    await unmountApps(context);
  },

  openDevice: async ({ browser, browserErrors }, use) => {
    const cleanups: (() => Promise<void>)[] = [];
    await use(async options => {
      const context = await browser.newContext(options);
      cleanups.push(() => unmountApps(context).then(() => context.close()));
      collectErrors(context, browserErrors);
      return context.newPage();
    });
    await Promise.all(cleanups.map(cleanUp => cleanUp()));
  },
});

export { expect };
