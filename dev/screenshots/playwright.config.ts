import { defineConfig } from '@playwright/test';
import baseConfig from '../../playwright.config';
import { PHONE_VIEWPORT, TABLET_VIEWPORT } from '../../test/e2e/support/viewports';

const DEVICES = [
  { name: 'phone', viewport: PHONE_VIEWPORT, deviceScaleFactor: 2 },
  { name: 'tablet', viewport: TABLET_VIEWPORT, deviceScaleFactor: 1 },
];
const COLOR_SCHEMES = ['light', 'dark'] as const;

export default defineConfig({
  ...baseConfig,
  testDir: __dirname,
  testMatch: '*.screens.ts',
  projects: DEVICES.flatMap(({ name, ...display }) =>
    COLOR_SCHEMES.map(colorScheme => ({
      name: `${name}-${colorScheme}`,
      use: { ...display, colorScheme },
    })),
  ),
});
