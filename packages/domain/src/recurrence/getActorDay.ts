import type { WriteContext } from '../commands/context';
import { getDayInTimeZone } from '../days';
import type { Day } from '../model/base';

/** Returns the current day in the time zone of the actor's profile. */
export function getActorDay({ transaction, actorId, now }: WriteContext): Day {
  return getDayInTimeZone(now, transaction.get('users', { id: actorId })?.time_zone ?? 'UTC');
}
