import type { ReactElement } from 'react';
import { useIsSelecting } from './selectionStore';
import { SelectionToolbar } from './SelectionToolbar';
import { useSelectionExit } from './useSelectionExit';

interface SelectionBarProps {
  projectId: string;
}

/** The bulk actions, at the bottom of the Board screen while cards are being selected. */
export function SelectionBar({ projectId }: SelectionBarProps): ReactElement | null {
  useSelectionExit(projectId);
  return useIsSelecting() ? <SelectionToolbar projectId={projectId} /> : null;
}
