import type { Instant } from '@tidelane/domain/model/base';
import type { Session } from '@tidelane/sync/Session';
import { noop } from 'es-toolkit';
import { z } from 'zod';
import { setSavedValue, useSavedValue } from '../../store/savedValues';

const READ_UNTIL_NAME = 'notifications_read_until';

const readUntilSchema = z.number();

/** The screen changes at once. The marks are sent when there is a connection. */
export function markRead({ account, ownerWrites }: Session, notificationIds: string[]): void {
  ownerWrites
    .addWrites(
      notificationIds.map(id => ({
        kind: 'update',
        collection: 'notifications',
        key: { user_id: account.id, id },
        fields: { read: true },
      })),
    )
    // The server refuses the mark of a notification that has been deleted since.
    .catch(noop);
}

/** Covers the notifications up to the newest loaded one. `useReadUntilSync` sends the marks. */
export function markAllRead({ documents }: Session): void {
  const loaded = [...documents.getConfirmed('notifications').values()];
  setSavedValue(READ_UNTIL_NAME, Math.max(...loaded.map(({ created_at }) => created_at)));
}

/** Returns the instant of a "Mark all read" that the server does not have yet. */
export function useReadUntil(): Instant | undefined {
  return useSavedValue(READ_UNTIL_NAME, readUntilSchema);
}

export function clearReadUntil(): void {
  setSavedValue(READ_UNTIL_NAME, undefined);
}
