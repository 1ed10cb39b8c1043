import type { OutboxState } from '@tidelane/sync/outbox/Outbox';
import { useStore } from 'zustand';
import { useSession } from './useSession';

/** Selects from the commands that are waiting, refused or set aside. */
export function useOutbox<Selected>(selector: (state: OutboxState) => Selected): Selected {
  return useStore(useSession().outbox.store, selector);
}
