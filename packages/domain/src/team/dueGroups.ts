import { countDaysBetween } from '../days';
import type { Day } from '../model/base';

/** In display order. */
export const DUE_GROUPS = ['overdue', 'today', 'upcoming', 'later', 'undated'] as const;

export type DueGroup = (typeof DUE_GROUPS)[number];

export const UPCOMING_DAY_COUNT = 7;

export function getDueGroup(dueDate: Day | null, today: Day): DueGroup {
  if (dueDate === null) return 'undated';
  if (dueDate < today) return 'overdue';
  if (dueDate === today) return 'today';
  return countDaysBetween(today, dueDate) <= UPCOMING_DAY_COUNT ? 'upcoming' : 'later';
}
