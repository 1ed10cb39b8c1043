import type { Locator, Page } from '@playwright/test';
import { createPointerDriver, type Point, type PointerType } from './pointerDriver';

const LONG_PRESS_MS = 600;
const MOVE_STEP_COUNT = 12;

/** A viewport coordinate, or a locator that stands for its element's center. */
type GestureTarget = Point | Locator;

interface PressOptions {
  pointerType?: PointerType;
  holdMs?: number;
}

export interface PressedPointer {
  /** Moves in a straight line, about one step per frame. */
  moveTo(target: GestureTarget, stepCount?: number): Promise<void>;
  release(): Promise<void>;
}

export async function getCenter(locator: Locator): Promise<Point> {
  await locator.waitFor();
  const box = await locator.boundingBox();
  if (!box) throw new Error(`${locator} has no bounding box`);
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

async function resolvePoint(target: GestureTarget): Promise<Point> {
  return 'x' in target ? target : getCenter(target);
}

/** Presses `target` and holds it. The pointer stays down until `release` is called. */
export async function longPress(
  page: Page,
  target: GestureTarget,
  { pointerType = 'touch', holdMs = LONG_PRESS_MS }: PressOptions = {},
): Promise<PressedPointer> {
  const driver = await createPointerDriver(page, pointerType);
  let position = await resolvePoint(target);
  await driver.pressAt(position);
  // A timer in the page fires after the app's long-press timer, however busy the main thread is.
  await page.evaluate(delayMs => new Promise(resolve => setTimeout(resolve, delayMs)), holdMs);

  return {
    async moveTo(destination, stepCount = MOVE_STEP_COUNT) {
      const start = position;
      const end = await resolvePoint(destination);
      for (let step = 1; step <= stepCount; step++) {
        const fraction = step / stepCount;
        position = {
          x: start.x + (end.x - start.x) * fraction,
          y: start.y + (end.y - start.y) * fraction,
        };
        await driver.moveTo(position);
      }
    },
    release: driver.release,
  };
}

/** Long-presses `source`, moves to `destination` and releases. */
export async function dragAndDrop(
  page: Page,
  source: GestureTarget,
  destination: GestureTarget,
  options?: PressOptions,
): Promise<void> {
  const pointer = await longPress(page, source, options);
  await pointer.moveTo(destination);
  await pointer.release();
}

/** Moves a finger from `start` to `end` without holding first. */
export async function swipe(page: Page, start: GestureTarget, end: GestureTarget): Promise<void> {
  await dragAndDrop(page, start, await resolvePoint(end), { holdMs: 0 });
}
