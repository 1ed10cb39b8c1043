/** Milliseconds since the Unix epoch. Fields named `*_at` are Firestore timestamps when stored. */
export type Instant = number;

/** A calendar day as `YYYY-MM-DD`. Lexical order is chronological order. */
export type Day = string;

export interface BaseDocument {
  id: string;
  updated_at: Instant;
  /** Increases with every server write to the document, also across a deletion of its id. */
  revision: number;
}

export interface UserDocument extends BaseDocument {
  user_id: string;
}

export interface WorkspaceDocument extends BaseDocument {
  workspace_id: string;
}

export interface ProjectDocument extends WorkspaceDocument {
  project_id: string;
}

export interface TaskDocument extends ProjectDocument {
  task_id: string;
}
