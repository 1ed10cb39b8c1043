import { sortBy } from 'es-toolkit';
import type { DayRange } from '../days';
import type { Task } from '../model/task';
import { getTaskRange } from './taskRange';

export interface TimelineGroup {
  id: string;
  name: string;
  tasks: readonly Task[];
}

export type TimelineItem =
  { kind: 'group'; key: string; name: string } | { kind: 'task'; key: string; task: Task };

export function overlapsRange(task: Task, range: DayRange): boolean {
  const taskRange = getTaskRange(task);
  return taskRange !== null && taskRange.from <= range.to && taskRange.to >= range.from;
}

/** Lists each group that has tasks, followed by its tasks in the order of their dates. */
export function listTimelineItems(groups: readonly TimelineGroup[]): TimelineItem[] {
  return groups
    .filter(group => group.tasks.length > 0)
    .flatMap(({ id, name, tasks }): TimelineItem[] => [
      { kind: 'group', key: id, name },
      ...sortBy(tasks, [task => getTaskRange(task)?.from, 'title']).map((task): TimelineItem => ({
        kind: 'task',
        key: `${id}/${task.id}`,
        task,
      })),
    ]);
}
