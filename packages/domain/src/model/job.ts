import type { BaseDocument } from './base';

/** Work on more documents than one transaction holds. The document is deleted when it is done. */
export interface Job extends BaseDocument {
  type: string;
  workspace_id: string;
  actor_id: string;
  /** The user action that started it, so that both add to one notification. */
  action_id?: string;
  params: unknown;
  step_count: number;
}
