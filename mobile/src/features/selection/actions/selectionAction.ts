import type { Task } from '@tidelane/domain/model/task';

/** The props of an action of the selection bar. */
export interface SelectionActionProps {
  projectId: string;
  /** The selected tasks. The action is disabled while there are none. */
  tasks: Task[];
}

/** Returns the value of `field` that all `tasks` have, or undefined when they differ. */
export function getCommonValue<Field extends 'priority' | 'category_id' | 'due_date' | 'column_id'>(
  tasks: Task[],
  field: Field,
): Task[Field] | undefined {
  const value = tasks[0]?.[field];
  return tasks.every(task => task[field] === value) ? value : undefined;
}
