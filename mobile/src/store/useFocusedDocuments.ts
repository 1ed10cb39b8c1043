import { useIsFocused } from '@react-navigation/native';
import type { Tables } from '@tidelane/sync/DocumentStore';
import { noop } from 'es-toolkit';
import { useSyncExternalStore } from 'react';
import { useSession } from './useSession';

const skipSubscription = (): (() => void) => noop;

/** `useDocuments` for a screen that stays mounted: changes do not render it while it is hidden. */
export function useFocusedDocuments<Selected>(selector: (tables: Tables) => Selected): Selected {
  const { tables } = useSession().documents;
  const subscribe = useIsFocused() ? tables.subscribe : skipSubscription;
  return useSyncExternalStore(subscribe, () => selector(tables.getState()));
}
