const MEGABYTE = 1024 * 1024;

/** Every product limit. The server enforces each one and names it in the refusal. */
export const LIMITS = {
  nameLength: 60,
  titleLength: 500,
  descriptionLength: 20_000,
  /** Comments, 5W2H answers and time notes. */
  textLength: 5_000,
  assigneesPerTask: 20,
  labelsPerTask: 30,
  subtasksPerTask: 200,
  itemsPerSubtask: 200,
  attachmentsPerTask: 100,
  attachmentBytes: 25 * MEGABYTE,
  columnsPerProject: 50,
  membersPerWorkspace: 500,
  projectsPerWorkspace: 500,
  labelsPerWorkspace: 500,
  categoriesPerWorkspace: 500,
  invitationsPerDay: 200,
  importBytes: 25 * MEGABYTE,
  importTasks: 10_000,
  /** Tasks that one bulk command names. */
  tasksPerCommand: 500,
  commandsPerBatch: 50,
  /** Length of a command's JSON, and of a batch that holds several commands. */
  batchLength: 500_000,
} as const;

/** How long receipts, task tombstones and notifications are kept: 90 days. */
export const RETENTION_MS = 90 * 24 * 60 * 60 * 1000;
