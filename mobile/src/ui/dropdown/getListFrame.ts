import { clamp } from 'es-toolkit';

/** A rectangle by the window coordinates of its edges. */
export interface Bounds {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** An absolute position. As in a style, `bottom` is measured from the window's bottom edge. */
type ListFrame = { left: number; width: number; maxHeight: number } & (
  { top: number } | { bottom: number }
);

const MIN_WIDTH = 280;
const MAX_WIDTH = 528;
const MAX_HEIGHT = 400;
const TRIGGER_GAP = 6;

/** Positions a dropdown list inside `viewport`: below `trigger`, or above it if that fits more. */
export function getListFrame(trigger: Bounds, viewport: Bounds, windowHeight: number): ListFrame {
  const preferredWidth = clamp(trigger.right - trigger.left, MIN_WIDTH, MAX_WIDTH);
  const width = Math.min(preferredWidth, viewport.right - viewport.left);
  const left = clamp(trigger.left, viewport.left, viewport.right - width);

  const topWhenBelow = clamp(trigger.bottom + TRIGGER_GAP, viewport.top, viewport.bottom);
  const bottomWhenAbove = clamp(trigger.top - TRIGGER_GAP, viewport.top, viewport.bottom);
  const heightBelow = Math.min(MAX_HEIGHT, viewport.bottom - topWhenBelow);
  const heightAbove = Math.min(MAX_HEIGHT, bottomWhenAbove - viewport.top);

  return heightBelow >= heightAbove
    ? { left, width, top: topWhenBelow, maxHeight: heightBelow }
    : { left, width, bottom: windowHeight - bottomWhenAbove, maxHeight: heightAbove };
}
