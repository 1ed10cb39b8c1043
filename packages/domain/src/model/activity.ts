import type { Instant, TaskDocument } from './base';

/** Null stands for no value. Columns and categories are named as they were at the time. */
export interface ValueChange {
  field:
    | 'title'
    | 'description'
    | 'priority'
    | 'category'
    | 'start_date'
    | 'due_date'
    | 'recurrence'
    | 'column';
  from: string | null;
  to: string | null;
}

/** Holds the names of labels, and the user ids of assignees. */
export interface ListChange {
  field: 'labels' | 'assignees';
  added: string[];
  removed: string[];
}

/** `completed` is recorded only without a move, as when the task's column is marked done. */
interface CompletionChange {
  field: 'completed';
  to: boolean;
}

export type ActivityChange =
  ValueChange | ListChange | CompletionChange | { field: 'archived'; to: boolean };

/** What one command or job step changed in one task. */
export interface Activity extends TaskDocument {
  actor_id: string;
  created_at: Instant;
  changes: ActivityChange[];
}
