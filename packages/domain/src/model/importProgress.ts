/** How much of an imported project is written. A record is a task, a subtask or a comment. */
export interface ImportProgress {
  /** A hash of the imported content, by which a retry finds the project. */
  fingerprint: string;
  record_count: number;
  imported_count: number;
}
