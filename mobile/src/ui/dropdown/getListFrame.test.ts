import { getListFrame } from './getListFrame';

const WINDOW_HEIGHT = 800;
const VIEWPORT = { left: 0, top: 0, right: 390, bottom: WINDOW_HEIGHT };

function createTrigger(left: number, top: number) {
  return { left, top, right: left + 44, bottom: top + 44 };
}

test('opens below a trigger near the top of the window', () => {
  const frame = getListFrame(createTrigger(16, 100), VIEWPORT, WINDOW_HEIGHT);
  expect(frame).toEqual({ left: 16, width: 280, top: 150, maxHeight: 400 });
});

test('opens above a trigger near the bottom of the window', () => {
  const frame = getListFrame(createTrigger(16, 700), VIEWPORT, WINDOW_HEIGHT);
  expect(frame).toEqual({ left: 16, width: 280, bottom: 106, maxHeight: 400 });
});

test('stays inside the right edge of the viewport', () => {
  const frame = getListFrame(createTrigger(340, 100), VIEWPORT, WINDOW_HEIGHT);
  expect(frame.left + frame.width).toBe(VIEWPORT.right);
});

test('stays above a keyboard that covers the trigger', () => {
  const frame = getListFrame(createTrigger(16, 700), { ...VIEWPORT, bottom: 350 }, WINDOW_HEIGHT);
  expect(frame).toMatchObject({ bottom: 450, maxHeight: 350 });
});
