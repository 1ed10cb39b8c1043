import type { Task } from '@tidelane/domain/model/task';
import { differenceBy } from 'es-toolkit';
import { useMemo, useState } from 'react';
import { useDerivedValue } from 'react-native-reanimated';
import { useCardDrag, type CardRows, type CardSlot } from './cardContexts';

/** Builds the value of one list's `CardRowsContext`. */
export function useCardRowsValue(
  tasks: readonly Task[],
  { lifted, slotIndex }: CardSlot,
): CardRows {
  const boardLift = useCardDrag().drag.lift;
  const lift = boardLift && tasks.some(task => task.id === boardLift.item.id) ? boardLift : null;
  const addedIds = useAddedIds(tasks, lift?.item.id);
  const liftedSpan = useDerivedValue(() => lifted);
  return useMemo(
    () => ({ tasks, addedIds, lift, liftedSpan, slotIndex }),
    [tasks, addedIds, lift, liftedSpan, slotIndex],
  );
}

/** Returns the ids that the last change of `items` added, other than `ignoredId` at that time. */
function useAddedIds(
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
