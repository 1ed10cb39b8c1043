import { countDaysBetween, type DayRange } from '@tidelane/domain/days';
import type { Day } from '@tidelane/domain/model/base';
import type { RangePart } from '@tidelane/domain/scheduling/taskRange';
import { sizes, spacing } from '@tidelane/theme';

/** The space between the chart's edges and its first and last day. */
export const CHART_PADDING = spacing.md;
export const BAR_HEIGHT = 34;
/** How far the touch target of an end reaches into its bar. */
const HANDLE_INSET = 18;
/** The middle of even the shortest bar moves both dates. */
const MIN_BODY_WIDTH = 28;
/** How far a bar that continues beyond the chart is drawn, which hides its rounded corners. */
const OVERFLOW_WIDTH = 2 * CHART_PADDING;

/** The days that the chart shows. */
export interface Axis {
  range: DayRange;
  width: number;
  dayWidth: number;
}

/** A bar's edges, in points from the start of the axis. */
export interface BarEdges {
  left: number;
  right: number;
}

export function createAxis(range: DayRange, chartWidth: number): Axis {
  const width = chartWidth - 2 * CHART_PADDING;
  return { range, width, dayWidth: width / (countDaysBetween(range.from, range.to) + 1) };
}

/** Returns the middle of `day`, in points from the chart's left edge. */
export function getDayCenter(day: Day, { range, dayWidth }: Axis): number {
  return CHART_PADDING + (countDaysBetween(range.from, day) + 0.5) * dayWidth;
}

export function getBarEdges({ from, to }: DayRange, { range, dayWidth }: Axis): BarEdges {
  return {
    left: countDaysBetween(range.from, from) * dayWidth,
    right: (countDaysBetween(range.from, to) + 1) * dayWidth,
  };
}

/** Moves `part` by `distance` points. A bar stays at least one day wide. */
export function moveBarEdges(
  { left, right }: BarEdges,
  part: RangePart,
  distance: number,
  { dayWidth }: Axis,
): BarEdges {
  'worklet';
  if (part === 'start') return { left: Math.min(left + distance, right - dayWidth), right };
  if (part === 'end') return { left, right: Math.max(right + distance, left + dayWidth) };
  return { left: left + distance, right: right + distance };
}

/** Returns the style that positions a bar, cut off just outside the chart. */
export function getBarFrame(edges: BarEdges, axis: Axis): { left: number; width: number } {
  'worklet';
  const left = Math.max(edges.left, -OVERFLOW_WIDTH);
  const right = Math.min(edges.right, axis.width + OVERFLOW_WIDTH);
  return { left, width: Math.max(0, right - left) };
}

/** Returns the part that a press at `x` drags. A press far from the bar moves both dates. */
export function findBarPart({ left, right }: BarEdges, x: number): RangePart {
  const offset = x - (left + right) / 2;
  const bodyRadius = Math.max(MIN_BODY_WIDTH / 2, (right - left) / 2 - HANDLE_INSET);
  const distanceFromBody = Math.abs(offset) - bodyRadius;
  if (distanceFromBody <= 0 || distanceFromBody > sizes.touchTarget) return 'both';
  return offset < 0 ? 'start' : 'end';
}
