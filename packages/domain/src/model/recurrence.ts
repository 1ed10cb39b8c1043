import type { Day } from './base';

export interface Recurrence {
  frequency: 'daily' | 'weekdays' | 'weekly' | 'biweekly' | 'monthly';
  /** The day from which occurrences are counted. */
  anchor_date: Day;
}
