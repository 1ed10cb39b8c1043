import type { Day, Instant, ProjectDocument } from './base';
import type { Recurrence } from './recurrence';

/** From the most to the least pressing. */
export const PRIORITIES = ['urgent', 'high', 'medium', 'low'] as const;

export type Priority = (typeof PRIORITIES)[number];

/** The fields of Task detail. A change to any of them raises `version`. */
export interface TaskFields {
  title: string;
  description: string;
  priority: Priority;
  category_id: string | null;
  start_date: Day | null;
  due_date: Day | null;
  assignee_ids: string[];
  label_ids: string[];
  recurrence: Recurrence | null;
}

export interface Task extends ProjectDocument, TaskFields {
  column_id: string;
  position: number;
  completed_at: Instant | null;
  /** The users credited with the completion. Empty while the task is open. */
  completed_by_ids: string[];
  archived: boolean;
  /** Marks a tombstone, which is also `archived` and is removed at `expires_at`. */
  deleted: boolean;
  expires_at: Instant | null;
  created_by: string;
  created_at: Instant;
  version: number;
  /** The id of the command that produced `version`. */
  edit_id: string;
  subtask_count: number;
  subtask_done_count: number;
  attachment_count: number;
  /** The task of the same project that this one was duplicated or repeated from. */
  source_task_id: string | null;
  /** The occurrence that completing this repeating task created. */
  next_task_id: string | null;
  /** True on an occurrence of a repeating task until the task or its content first changes. */
  is_untouched?: boolean;
}
