import type { Session } from '@tidelane/sync/Session';
import { noop } from 'es-toolkit';
import { setSavedValue } from '../../store/savedValues';

/** Names the saved instant up to which "Mark all read" still has to reach the server. */
export const READ_UNTIL_NAME = 'notifications_read_until';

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

/** Marks the loaded notifications. `useOlderReadMarks` marks those that the device lacks. */
export function markAllRead(session: Session): void {
  const loaded = [...session.documents.tables.getState().notifications.values()];
  const unreadIds = loaded.filter(({ read }) => !read).map(({ id }) => id);
  markRead(session, unreadIds);
  setSavedValue(READ_UNTIL_NAME, Math.max(...loaded.map(({ created_at }) => created_at)));
}
