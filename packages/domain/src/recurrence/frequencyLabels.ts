import type { Frequency } from '../model/recurrence';

export const FREQUENCY_LABELS: Record<Frequency, string> = {
  daily: 'Daily',
  weekdays: 'Weekdays',
  weekly: 'Weekly',
  biweekly: 'Every two weeks',
  monthly: 'Monthly',
};
