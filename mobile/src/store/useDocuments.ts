import type { User } from '@tidelane/domain/model/user';
import type { Tables } from '@tidelane/sync/DocumentStore';
import { useStore } from 'zustand';
import { useSession, useUserId } from './useSession';

/**
 * Selects from the local copy, pending changes included. `selector` must return the same reference
 * for the same tables: a document, a primitive or the result of a memoized selector.
 */
export function useDocuments<Selected>(selector: (tables: Tables) => Selected): Selected {
  return useStore(useSession().documents.tables, selector);
}

export function useProfile(): User | undefined {
  const userId = useUserId();
  return useDocuments(tables => tables.users.get(userId));
}
