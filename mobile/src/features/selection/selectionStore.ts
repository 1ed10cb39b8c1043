import { xor } from 'es-toolkit';
import { create } from 'zustand';

/** `taskIds` is null outside selection mode. */
export const useSelectionStore = create<{ taskIds: string[] | null }>(() => ({ taskIds: null }));

export function startSelection(): void {
  useSelectionStore.setState({ taskIds: [] });
}

export function toggleTaskSelection(taskId: string): void {
  useSelectionStore.setState(({ taskIds }) => ({ taskIds: xor(taskIds ?? [], [taskId]) }));
}

export function useIsSelecting(): boolean {
  return useSelectionStore(state => state.taskIds !== null);
}
