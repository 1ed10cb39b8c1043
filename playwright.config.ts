import { defineConfig } from '@playwright/test';
import path from 'node:path';
import { WEB_URL } from './dev/emulators/environment';
import { OUTPUT_DIRECTORY, ROOT_DIRECTORY } from './dev/paths';
import { findChromium } from './test/e2e/support/findChromium';
import { PHONE_VIEWPORT } from './test/e2e/support/viewports';

export default defineConfig({
  testDir: 'test/e2e',
  testMatch: '*.spec.ts',
  outputDir: path.join(OUTPUT_DIRECTORY, 'test-results'),
  forbidOnly: Boolean(process.env.CI),
  // The emulator occasionally drops a stream. A test that needed its retry is reported as flaky.
  retries: process.env.CI ? 2 : 0,
  reporter: 'list',
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: WEB_URL,
    viewport: PHONE_VIEWPORT,
    hasTouch: true,
    locale: 'en-GB',
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 30_000,
    navigationTimeout: 90_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-gpu',
        '--disable-quic',
        '--disable-sync',
      ],
    },
  },
  webServer: {
    command: 'npm run dev:web -- --production',
    cwd: ROOT_DIRECTORY,
    url: WEB_URL,
    reuseExistingServer: true,
    timeout: 300_000,
  },
});
