import type { TimeEntry } from '@tidelane/domain/model/timeEntry';
import { create } from 'zustand';

/** The entry that `CorrectionSheet` edits. */
export const useCorrectionStore = create<{ entry: TimeEntry | null }>(() => ({ entry: null }));

export function openCorrection(entry: TimeEntry): void {
  useCorrectionStore.setState({ entry });
}

export function closeCorrection(): void {
  useCorrectionStore.setState({ entry: null });
}
