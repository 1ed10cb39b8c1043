import moment from 'moment';
import type { Day } from '../model/base';
import type { Recurrence } from '../model/recurrence';
import { FREQUENCY_LABELS } from './frequencyLabels';
import { alignAnchor } from './getNextSchedule';

/** Returns, for example, "Weekly on Friday". `day` is undefined for a task without dates. */
export function describeRecurrence(recurrence: Recurrence, day: Day | undefined): string {
  const { frequency } = recurrence;
  const label = FREQUENCY_LABELS[frequency];
  if (!day || frequency === 'daily' || frequency === 'weekdays') return label;
  return frequency === 'monthly'
    ? `${label} on the ${moment.utc(alignAnchor(recurrence, day).anchor_date).format('Do')}`
    : `${label} on ${moment.utc(day).format('dddd')}`;
}
