import { create } from 'zustand';

/** `taskIds` is null outside selection mode. */
export const useSelectionStore = create<{ taskIds: ReadonlySet<string> | null }>(() => ({
  taskIds: null,
}));

export function startSelection(): void {
  selectTasks([]);
}

/** Adds `addedIds` to the selection, and starts selection mode if necessary. */
export function selectTasks(addedIds: string[]): void {
  useSelectionStore.setState(({ taskIds }) => ({
    taskIds: new Set([...(taskIds ?? []), ...addedIds]),
  }));
}

export function toggleTaskSelection(taskId: string): void {
  const taskIds = new Set(useSelectionStore.getState().taskIds);
  if (taskIds.has(taskId)) taskIds.delete(taskId);
  else taskIds.add(taskId);
  useSelectionStore.setState({ taskIds });
}

export function endSelection(): void {
  useSelectionStore.setState({ taskIds: null });
}

export function useIsSelecting(): boolean {
  return useSelectionStore(state => state.taskIds !== null);
}
