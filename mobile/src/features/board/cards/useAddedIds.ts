import { differenceBy } from 'es-toolkit';
import { useState } from 'react';

/** Returns the ids that the last change of `items` added, other than `ignoredId` at that time. */
export function useAddedIds(
  items: readonly { id: string }[],
  ignoredId: string | undefined,
): ReadonlySet<string> {
  const [change, setChange] = useState({ items, addedIds: new Set<string>() });
  if (change.items !== items) {
    const addedItems = differenceBy(items, change.items, item => item.id).filter(
      item => item.id !== ignoredId,
    );
    setChange({ items, addedIds: new Set(addedItems.map(item => item.id)) });
  }
  return change.addedIds;
}
