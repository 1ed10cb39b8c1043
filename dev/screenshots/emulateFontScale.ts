import type { Page } from '@playwright/test';

interface ReactFiber {
  return: ReactFiber | null;
  memoizedProps: { maxFontSizeMultiplier?: number } | null;
}

/** Runs in the page, so it can use nothing from this module's scope. */
function scaleMountedText(fontScale: number): void {
  const scaledElements = new WeakSet<Element>();

  // react-native-web drops `maxFontSizeMultiplier`, so it is read from the React tree.
  function getMaxFontScale(fiber: ReactFiber | null | undefined): number {
    if (!fiber) return Infinity;
    return fiber.memoizedProps?.maxFontSizeMultiplier ?? getMaxFontScale(fiber.return);
  }

  function getScaledStyle(element: Element): { fontSize: string; lineHeight: string } {
    const fiber = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'))?.[1];
    const scale = Math.min(fontScale, getMaxFontScale(fiber));
    const { fontSize, lineHeight } = getComputedStyle(element);
    return {
      fontSize: `calc(${fontSize} * ${scale})`,
      lineHeight: lineHeight === 'normal' ? lineHeight : `calc(${lineHeight} * ${scale})`,
    };
  }

  new MutationObserver(() => {
    const elements = [
      ...document.querySelectorAll<HTMLElement>('[dir=auto], [dir=auto] span'),
    ].filter(element => !scaledElements.has(element));
    // All styles are read first, because nested text may inherit its parent's.
    const styles = elements.map(getScaledStyle);
    elements.forEach((element, index) => {
      Object.assign(element.style, styles[index]);
      scaledElements.add(element);
    });
  }).observe(document, { childList: true, subtree: true });
}

/** Multiplies font sizes and line heights as a phone's text size setting does. Call before `goto`. */
export async function emulateFontScale(page: Page, fontScale: number): Promise<void> {
  await page.addInitScript(scaleMountedText, fontScale);
  // react-native-web hard-codes the `fontScale` that `useWindowDimensions` returns.
  await page.route('**/assets/*.js', async route => {
    const response = await route.fetch();
    const body = (await response.text()).replaceAll('fontScale:1,', `fontScale:${fontScale},`);
    await route.fulfill({ response, body });
  });
}
