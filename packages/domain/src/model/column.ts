import type { ProjectDocument } from './base';

export interface Column extends ProjectDocument {
  name: string;
  position: number;
  is_done: boolean;
  wip_limit: number | null;
  /** Set while the column is being deleted: the column that receives its tasks. */
  merge_target_id: string | null;
}
