import type { Instant } from '../model/base';
import { EMPTY_ANSWERS, type PlanAnswers } from '../plans/planAnswers';
import type { TaskRecord } from './importSchemas';

/** Something that was not understood or did not fit, in the user's words. */
export interface ImportNote {
  /** Such as "Row 4" or "Card “Write brief”". */
  location: string;
  message: string;
}

export interface SourceColumn {
  /** Unique within the board. */
  key: string;
  name: string;
  is_done: boolean;
}

export interface SourceLabel {
  name: string;
  color?: string;
}

export interface SourceSubtask {
  title: string;
  done: boolean;
  items: { text: string; done: boolean }[];
}

export interface SourceComment {
  body: string;
  created_at: Instant | null;
}

/** A value that fits no field. It is appended to the description as `name: value`. */
export interface ExtraValue {
  name: string;
  value: string;
  /** Why the value was not used. It becomes a note. */
  problem?: string;
}

type ReadyField =
  | 'title'
  | 'description'
  | 'priority'
  | 'start_date'
  | 'due_date'
  | 'archived'
  | 'frequency'
  | 'completed_at';

/** A task as its source states it, before it is matched to the workspace and fitted to `LIMITS`. */
export interface SourceTask extends Pick<TaskRecord, ReadyField> {
  location: string;
  /** Null selects the first open column. */
  columnKey: string | null;
  /** Each is a name, an email address, or `Name <address>`. */
  people: string[];
  labels: SourceLabel[];
  category: string;
  plan: Omit<PlanAnswers, 'who_id'>;
  planOwner: string;
  subtasks: SourceSubtask[];
  comments: SourceComment[];
  extras: ExtraValue[];
}

/** What every kind of source is converted to. */
export interface SourceBoard {
  columns: SourceColumn[];
  tasks: SourceTask[];
  notes: ImportNote[];
}

export const SOURCE_TASK_DEFAULTS = {
  priority: 'medium',
  frequency: null,
  category: '',
  plan: EMPTY_ANSWERS,
  planOwner: '',
} satisfies Partial<SourceTask>;
