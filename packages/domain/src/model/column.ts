import type { ProjectDocument } from './base';

export interface Column extends ProjectDocument {
  name: string;
  position: number;
  is_done: boolean;
  wip_limit: number | null;
  /** Marks the tombstone of a deleted column, and names the column that receives its tasks. */
  merge_target_id: string | null;
}
