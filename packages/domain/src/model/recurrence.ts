import type { Day } from './base';

export const FREQUENCIES = ['daily', 'weekdays', 'weekly', 'biweekly', 'monthly'] as const;

export type Frequency = (typeof FREQUENCIES)[number];

export interface Recurrence {
  frequency: Frequency;
  /** The day from which months are counted, so that a series returns to the 31st after February. */
  anchor_date: Day;
}
