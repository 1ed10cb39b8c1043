import type { Task } from '@tidelane/domain/model/task';
import type { TimeEntry } from '@tidelane/domain/model/timeEntry';
import { sortBy, uniq } from 'es-toolkit';

/** Returns those of `tasks` that have one of `entries`, in the order of the entries. */
export function listEntryTasks(entries: readonly TimeEntry[], tasks: readonly Task[]): Task[] {
  const indexesById = new Map(
    uniq(entries.map(entry => entry.task_id)).map((id, index) => [id, index]),
  );
  return sortBy(
    tasks.filter(task => indexesById.has(task.id)),
    [task => indexesById.get(task.id)],
  );
}
