import type { LabelFields } from '../importLabels';
import type { TaskRecord } from '../importSchemas';
import type { ImportNote, SourceColumn, SourceComment, SourceSubtask } from '../SourceBoard';

export interface DraftTask extends Omit<TaskRecord, 'kind' | 'position'> {
  subtasks: SourceSubtask[];
  comments: SourceComment[];
}

/** Exactly what an import will create. Every value is within `LIMITS`. */
export interface ImportDraft {
  columns: SourceColumn[];
  /** Those that the tasks use, whether or not the workspace has them yet. */
  labels: LabelFields[];
  categories: LabelFields[];
  tasks: DraftTask[];
  notes: ImportNote[];
}
