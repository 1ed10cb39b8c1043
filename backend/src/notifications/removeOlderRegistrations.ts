import { queryTokenRegistrations } from '@tidelane/domain/notifications/notificationQueries';
import { initial, sortBy } from 'es-toolkit';
import { runDomainTransaction } from '../firestore/runDomainTransaction';

/** Deletes every registration of `token` except the latest. */
export function removeOlderRegistrations(token: string): Promise<void> {
  return runDomainTransaction(transaction => {
    const registrations = transaction.query(queryTokenRegistrations(token));
    for (const registration of initial(sortBy(registrations, ['updated_at']))) {
      transaction.delete('push_tokens', registration);
    }
  });
}
