import { compact, partition, uniq } from 'es-toolkit';
import type { Label } from '../model/label';
import type { Task } from '../model/task';
import { normalizeText } from '../normalizeText';
import { comparePositions } from '../ordering';
import { isOpen } from '../tasks/progress';

/** A task's searchable text, normalized. */
interface IndexedTask {
  task: Task;
  title: string;
  description: string;
}

export interface SearchIndex {
  /** Open tasks first, then the newest first. */
  tasks: IndexedTask[];
  labelNamesById: Map<string, string>;
}

/** An unchanged task keeps its identity, so each version of a task is normalized once. */
const indexedTaskCache = new WeakMap<Task, IndexedTask>();

export function buildSearchIndex(tasks: readonly Task[], labels: readonly Label[]): SearchIndex {
  return {
    tasks: [...tasks].sort(compareTasks).map(indexTask),
    labelNamesById: new Map(labels.map(label => [label.id, normalizeText(label.name)])),
  };
}

/** Splits `query` into distinct normalized words. */
export function parseSearchTerms(query: string): string[] {
  return uniq(compact(normalizeText(query).split(/\s+/)));
}

/**
 * Returns the tasks that contain each of `terms` in the title, the description or a label's name.
 * Those with all terms in the title come first.
 */
export function searchTasks({ tasks, labelNamesById }: SearchIndex, terms: string[]): Task[] {
  if (terms.length === 0) return [];
  const containsTerm = ({ task, title, description }: IndexedTask, term: string): boolean =>
    title.includes(term) ||
    description.includes(term) ||
    task.label_ids.some(id => labelNamesById.get(id)?.includes(term));

  const matches = tasks.filter(entry => terms.every(term => containsTerm(entry, term)));
  const [titleMatches, otherMatches] = partition(matches, ({ title }) =>
    terms.every(term => title.includes(term)),
  );
  return [...titleMatches, ...otherMatches].map(({ task }) => task);
}

function compareTasks(a: Task, b: Task): number {
  return (
    Number(isOpen(b)) - Number(isOpen(a)) || b.created_at - a.created_at || comparePositions(a, b)
  );
}

function indexTask(task: Task): IndexedTask {
  const indexedTask = indexedTaskCache.get(task) ?? {
    task,
    title: normalizeText(task.title),
    description: normalizeText(task.description),
  };
  indexedTaskCache.set(task, indexedTask);
  return indexedTask;
}
