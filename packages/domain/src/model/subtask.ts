import type { TaskDocument } from './base';

export interface Subtask extends TaskDocument {
  title: string;
  position: number;
  done: boolean;
}

export interface ChecklistItem extends TaskDocument {
  subtask_id: string;
  text: string;
  position: number;
  done: boolean;
}
