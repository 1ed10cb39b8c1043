import type { Page } from '@playwright/test';

export type PointerType = 'touch' | 'mouse';

export interface Point {
  x: number;
  y: number;
}

interface PointerDriver {
  pressAt(point: Point): Promise<void>;
  moveTo(point: Point): Promise<void>;
  release(): Promise<void>;
}

interface TouchDriver extends PointerDriver {
  /** Puts a second finger down at `point` while the first stays at `firstPoint`. */
  addFinger(firstPoint: Point, point: Point): Promise<void>;
  /** Ends the touch as the system does for an incoming call. */
  cancel(): Promise<void>;
}

/** Playwright's touchscreen only taps, so touch input goes through the DevTools protocol. */
export async function createTouchDriver(page: Page): Promise<TouchDriver> {
  const session = await page.context().newCDPSession(page);
  return {
    async pressAt(point) {
      await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [point] });
    },
    async moveTo(point) {
      await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [point] });
    },
    async release() {
      await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    },
    async addFinger(firstPoint, point) {
      await session.send('Input.dispatchTouchEvent', {
        type: 'touchStart',
        touchPoints: [firstPoint, point],
      });
    },
    async cancel() {
      await session.send('Input.dispatchTouchEvent', { type: 'touchCancel', touchPoints: [] });
    },
  };
}

function createMouseDriver({ mouse }: Page): PointerDriver {
  return {
    async pressAt({ x, y }) {
      await mouse.move(x, y);
      await mouse.down();
    },
    moveTo: ({ x, y }) => mouse.move(x, y),
    release: () => mouse.up(),
  };
}

export async function createPointerDriver(
  page: Page,
  pointerType: PointerType,
): Promise<PointerDriver> {
  return pointerType === 'touch' ? createTouchDriver(page) : createMouseDriver(page);
}
