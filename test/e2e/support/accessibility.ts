import type { Page } from '@playwright/test';
import { sizes } from '@tidelane/theme';
import axe from 'axe-core';

declare global {
  interface Window {
    axe: typeof axe;
  }
}

const CONTROL_ROLES = ['button', 'checkbox', 'combobox', 'menuitem', 'radio', 'switch', 'tab'];

/** Excludes links within a sentence, which WCAG exempts from the minimum target size. */
const CONTROL_SELECTOR = [
  'button',
  'input',
  'textarea',
  ...CONTROL_ROLES.map(role => `[role=${role}]`),
].join();

/** react-native-web sets this attribute on each outermost `Text`. */
const TEXT_SELECTOR = '[dir=auto]';

const ROUNDING_TOLERANCE = 0.5;

interface ElementMetrics {
  name: string;
  html: string;
  isControl: boolean;
  width: number;
  height: number;
  /** The distance past the window's left or right edge. It is 0 inside a horizontal scroll view. */
  overflowWidth: number;
}

function measureVisibleElements(page: Page): Promise<ElementMetrics[]> {
  const elements = page.locator(`${CONTROL_SELECTOR},${TEXT_SELECTOR}`).filter({ visible: true });
  return elements.evaluateAll((matches, controlSelector) => {
    function isInHorizontalScrollView({ parentElement }: Element): boolean {
      if (!parentElement) return false;
      const isScrollView = ['auto', 'scroll'].includes(getComputedStyle(parentElement).overflowX);
      return isScrollView || isInHorizontalScrollView(parentElement);
    }

    return matches
      .filter(element => !element.closest('[aria-hidden=true]'))
      .map(element => {
        const { left, right, width, height } = element.getBoundingClientRect();
        const overflowWidth = Math.max(0, -left, right - window.innerWidth);
        return {
          name: (element.ariaLabel ?? element.textContent ?? '').trim(),
          html: element.outerHTML.slice(0, 200),
          isControl: element.matches(controlSelector),
          width,
          height,
          overflowWidth: overflowWidth > 0 && isInHorizontalScrollView(element) ? 0 : overflowWidth,
        };
      });
  }, CONTROL_SELECTOR);
}

async function listSeriousAxeViolations(page: Page): Promise<string[]> {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  return page.evaluate(async () => {
    const { violations } = await window.axe.run({ reporter: 'no-passes' });
    return violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  });
}

/** Describes each axe violation, unnamed control, small target and horizontal overflow. */
export async function listAccessibilityDefects(page: Page): Promise<string[]> {
  const elements = await measureVisibleElements(page);
  const controls = elements.filter(({ isControl }) => isControl);
  const minTargetSize = sizes.touchTarget - ROUNDING_TOLERANCE;
  return [
    ...(await listSeriousAxeViolations(page)),
    ...controls.filter(({ name }) => name === '').map(({ html }) => `no name: ${html}`),
    ...controls
      .filter(({ width, height }) => Math.min(width, height) < minTargetSize)
      .map(({ name, width, height }) => `target of ${width} × ${height} pt: ${name}`),
    ...elements
      .filter(({ overflowWidth }) => overflowWidth > ROUNDING_TOLERANCE)
      .map(({ name, overflowWidth }) => `overflow of ${overflowWidth} pt: ${name}`),
  ];
}
