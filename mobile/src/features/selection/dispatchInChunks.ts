import { LIMITS } from '@tidelane/domain/limits';
import { chunk } from 'es-toolkit';
import { showToast } from '../../ui/showToast';

interface BulkAction<Item> {
  /** One item per task. */
  items: Item[];
  /** The text of the toast that offers Undo. */
  message: string;
  /** Returns the command's id, or null when it is refused. */
  dispatchChunk(items: Item[]): string | null;
  undoChunk(items: Item[], commandId: string): void;
}

/**
 * Dispatches one command per `LIMITS.tasksPerCommand` items and offers Undo. When a chunk is refused,
 * undoes the earlier ones and returns false.
 */
export function dispatchInChunks<Item>(action: BulkAction<Item>): boolean {
  const appliedChunks: { items: Item[]; commandId: string }[] = [];

  function undoChunks(): void {
    appliedChunks.forEach(({ items, commandId }) => action.undoChunk(items, commandId));
  }

  for (const items of chunk(action.items, LIMITS.tasksPerCommand)) {
    const commandId = action.dispatchChunk(items);
    if (commandId === null) {
      undoChunks();
      return false;
    }
    appliedChunks.push({ items, commandId });
  }

  showToast(
    appliedChunks.length > 0
      ? { message: action.message, action: { label: 'Undo', onPress: undoChunks } }
      : { message: 'Nothing needed to change' },
  );
  return true;
}
