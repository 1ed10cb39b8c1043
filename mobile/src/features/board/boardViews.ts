import { z } from 'zod';
import { setSavedValue, useSavedValue } from '../../store/savedValues';

const boardViewSchema = z.enum(['columns', 'people', 'calendar', 'timeline']);

export type BoardView = z.infer<typeof boardViewSchema>;

export const BOARD_VIEW_OPTIONS: { value: BoardView; label: string }[] = [
  { value: 'columns', label: 'Board' },
  { value: 'people', label: 'People' },
  { value: 'calendar', label: 'Calendar' },
  { value: 'timeline', label: 'Timeline' },
];

/** Returns the view that the user last chose for the project on this device, and its setter. */
export function useBoardView(projectId: string): [BoardView, (view: BoardView) => void] {
  const name = `board/${projectId}/view`;
  return [useSavedValue(name, boardViewSchema) ?? 'columns', view => setSavedValue(name, view)];
}
