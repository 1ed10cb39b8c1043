import { test, type Page } from '@playwright/test';
import path from 'node:path';
import { OUTPUT_DIRECTORY } from '../paths';

/** Playwright cannot fast-forward the animations that JavaScript drives. */
const ANIMATION_DURATION_MS = 400;

/** Writes dev/out/screens/<name>.<device>-<scheme>.png. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  await page.evaluate(() => document.fonts.ready);
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  const fileName = `${name}.${test.info().project.name}.png`;
  await page.screenshot({
    path: path.join(OUTPUT_DIRECTORY, 'screens', fileName),
    animations: 'disabled',
  });
}
