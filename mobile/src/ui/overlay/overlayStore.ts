import type { ReactNode } from 'react';
import { create } from 'zustand';

export interface OverlayEntry {
  id: string;
  /** False during the exit animation. */
  isOpen: boolean;
  content: ReactNode;
  onClose(): void;
}

/** The mounted sheets and dialogs, from the bottom of the stack to its top. */
export const useOverlayStore = create<{ entries: OverlayEntry[] }>(() => ({ entries: [] }));

/** Replaces the entry with the same id, or pushes `entry` onto the stack. */
export function upsertOverlay(entry: OverlayEntry): void {
  useOverlayStore.setState(({ entries }) => ({
    entries: entries.some(({ id }) => id === entry.id)
      ? entries.map(existing => (existing.id === entry.id ? entry : existing))
      : [...entries, entry],
  }));
}

export function closeOverlay(id: string): void {
  useOverlayStore.setState(({ entries }) => ({
    entries: entries.map(entry => (entry.id === id ? { ...entry, isOpen: false } : entry)),
  }));
}

export function removeOverlay(id: string): void {
  useOverlayStore.setState(({ entries }) => ({
    entries: entries.filter(entry => entry.id !== id),
  }));
}

/** Returns the id of the topmost open overlay, if there is one. */
export function useTopOverlayId(): string | undefined {
  return useOverlayStore(({ entries }) => entries.filter(entry => entry.isOpen).at(-1)?.id);
}
